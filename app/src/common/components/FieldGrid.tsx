import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../theme/tokens";

import { Text } from "./Text";

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.lg,
    rowGap: spacing.md,
  },
  field: { maxWidth: "100%", gap: 2 },
});

interface Props {
  /** A field with an empty value is left out. */
  fields: { label: string; value: string; monospace?: boolean }[];
}

/** Labelled values on a GradientCard. */
export function FieldGrid({ fields }: Props): ReactNode {
  return (
    <View style={styles.grid}>
      {fields
        .filter(({ value }) => value)
        .map(({ label, value, monospace }) => (
          <View key={label} accessible style={styles.field}>
            <Text variant="overline" color="onGradientMuted">
              {label}
            </Text>
            <Text color="onGradient" monospace={monospace} selectable>
              {value}
            </Text>
          </View>
        ))}
    </View>
  );
}
