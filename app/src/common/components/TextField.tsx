import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TextInput } from "react-native-paper";

import { useAnnouncement } from "../hooks/useAnnouncement";
import { createStylesHook } from "../theme/createStylesHook";
import { useTheme } from "../theme/ThemeContext";
import { radii, spacing } from "../theme/tokens";

import { Icon, type IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

/** Paper's floating label has room for no more. */
const MAX_FIELD_SCALE = 1.5;

const useStyles = createStylesHook(({ colors, textScale }) => ({
  input: {
    fontSize: 16 * Math.min(textScale, MAX_FIELD_SCALE),
    backgroundColor: colors.background,
  },
  multiline: { minHeight: 88 },
  // A margin, because Paper sets the padding itself.
  clearOfIcons: { marginEnd: 32 },
  outline: { borderRadius: radii.input },
  highlightedOutline: {
    borderWidth: 2,
    backgroundColor: colors.primaryContainer,
  },
  icons: {
    position: "absolute",
    top: 6,
    right: 0,
    bottom: 0,
    flexDirection: "row",
    alignItems: "center",
    pointerEvents: "box-none",
  },
  decoration: { paddingRight: spacing.md, pointerEvents: "none" },
  note: { marginTop: spacing.xs, marginHorizontal: spacing.md },
}));

export interface TextFieldProps extends Omit<
  ComponentProps<typeof TextInput>,
  "error" | "label"
> {
  label: string;
  error?: string;
  hint?: string;
  /** Marks a value that was read from a file and awaits review. */
  isHighlighted?: boolean;
  icon?: IconName;
  action?: { icon: IconName; label: string; onPress: () => void };
}

export function TextField({
  label,
  error,
  hint,
  isHighlighted,
  icon,
  action,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const decoration = isHighlighted ? "auto-fix" : icon;
  return (
    <View>
      <View>
        <TextInput
          mode="outlined"
          label={label}
          accessibilityLabel={label}
          accessibilityHint={
            error ?? (isHighlighted ? t("common.filledFromFile") : hint)
          }
          error={!!error}
          maxFontSizeMultiplier={MAX_FIELD_SCALE}
          outlineColor={isHighlighted ? colors.primary : undefined}
          outlineStyle={[
            styles.outline,
            isHighlighted && styles.highlightedOutline,
          ]}
          contentStyle={(decoration ?? action) && styles.clearOfIcons}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        <View style={styles.icons}>
          {decoration && (
            <View style={!action && styles.decoration}>
              <Icon
                name={decoration}
                size={20}
                color={isHighlighted ? "primary" : "textMuted"}
              />
            </View>
          )}
          {action && <IconButton {...action} color="textMuted" />}
        </View>
      </View>
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

export function FieldNote({
  error,
  hint,
}: Pick<TextFieldProps, "error" | "hint">): ReactNode {
  const styles = useStyles();
  const note = error ?? hint;
  useAnnouncement(error);
  return (
    !!note && (
      <Text
        variant="caption"
        color={error ? "expired" : "textMuted"}
        aria-live="polite"
        style={styles.note}
      >
        {note}
      </Text>
    )
  );
}
