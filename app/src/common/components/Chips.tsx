import type { ReactNode } from "react";
import { View } from "react-native";

import { createStylesHook } from "../theme/createStylesHook";
import { radii, spacing, TOUCH_TARGET } from "../theme/tokens";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

const useStyles = createStylesHook(({ colors, isCompact }) => ({
  group: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    marginVertical: -6,
  },
  target: {
    maxWidth: "100%",
    minHeight: TOUCH_TARGET,
    justifyContent: "center",
    paddingVertical: spacing.xs,
  },
  chip: {
    paddingHorizontal: isCompact ? 10 : 14,
    paddingVertical: 7,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selectedChip: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
}));

interface Props<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row of filter chips of which one is selected. */
export function Chips<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <Text
                variant="captionStrong"
                color={isSelected ? "onPrimary" : "text"}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
