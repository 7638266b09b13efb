import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";

import { useAction, type Action } from "../hooks/useAction";
import { layout } from "../theme/layout";
import { useTheme } from "../theme/ThemeContext";
import { spacing } from "../theme/tokens";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: spacing.sm },
  inert: { pointerEvents: "none" },
});

interface ContentProps {
  title: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Defaults to a chevron on a row that can be pressed. */
  trailing?: ReactNode;
}

const getLabel = ({ title, description }: ContentProps) =>
  description ? `${title}, ${description}` : title;

function RowContent({
  title,
  description,
  icon,
  isDestructive,
  trailing,
}: ContentProps): ReactNode {
  const { hasLargeText } = useTheme();
  return (
    <>
      {icon && !hasLargeText && (
        <Icon
          name={icon}
          size={22}
          color={isDestructive ? "expired" : "primary"}
        />
      )}
      <View style={layout.grow}>
        <Text color={isDestructive ? "expired" : "text"}>{title}</Text>
        {!!description && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
}

export function ListRow({
  onPress,
  ...content
}: ContentProps & { onPress?: Action }): ReactNode {
  const { runAction } = useAction(() => onPress?.());
  if (!onPress) {
    return (
      <View style={[styles.row, layout.row]}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={getLabel(content)}
      onPress={runAction}
      style={[styles.row, layout.row]}
    >
      <RowContent
        trailing={<Icon name="chevron-right" size={22} color="textMuted" />}
        {...content}
      />
    </Touchable>
  );
}

const CHOICE_ICONS = {
  radio: { on: "radiobox-marked", off: "radiobox-blank" },
  checkbox: { on: "checkbox-marked", off: "checkbox-blank-outline" },
} as const;

interface ChoiceRowProps extends Omit<ContentProps, "trailing"> {
  role: "switch" | "radio" | "checkbox";
  isChecked: boolean;
  onPress: Action;
}

/** A row that is, as a whole, one switch, radio button or checkbox. */
export function ChoiceRow({
  role,
  isChecked,
  onPress,
  ...content
}: ChoiceRowProps): ReactNode {
  const { runAction } = useAction(onPress);
  const indicator =
    role === "switch" ? (
      <View aria-hidden style={styles.inert}>
        <Switch value={isChecked} />
      </View>
    ) : (
      <Icon
        name={CHOICE_ICONS[role][isChecked ? "on" : "off"]}
        color={isChecked ? "primary" : "textMuted"}
      />
    );
  return (
    <Touchable
      role={role}
      aria-label={getLabel(content)}
      aria-checked={isChecked}
      onPress={runAction}
      style={[styles.row, layout.row]}
    >
      <RowContent {...content} trailing={indicator} />
    </Touchable>
  );
}
