import { Children, Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { spacing } from "../theme/tokens";

import { Card } from "./Card";
import { Text } from "./Text";

const styles = StyleSheet.create({
  title: { marginTop: spacing.xs },
  section: { gap: spacing.sm },
  rows: { gap: 0, paddingVertical: 0 },
});

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <Text variant="subheading" role="heading" style={styles.title}>
      {title}
    </Text>
  );
}

/** A card of ListRows with dividers between them. */
export function Section({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={styles.section}>
      {!!title && <SectionTitle title={title} />}
      <Card style={styles.rows}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}
