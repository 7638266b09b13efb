import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAction, type Action } from "../hooks/useAction";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { createStylesHook } from "../theme/createStylesHook";
import { layout } from "../theme/layout";
import { useTheme } from "../theme/ThemeContext";
import {
  radii,
  spacing,
  toneColors,
  TOUCH_TARGET,
  type Tone,
} from "../theme/tokens";

import { Icon, type IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const useStyles = createStylesHook(({ isCompact }) => ({
  banner: {
    flexDirection: isCompact ? "column" : "row",
    alignItems: isCompact ? "stretch" : "center",
    borderRadius: radii.input,
  },
  message: { flexGrow: 1, flexShrink: 1, padding: spacing.md },
  actions: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    marginTop: isCompact ? -spacing.lg : 0,
  },
  action: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingRight: spacing.md,
  },
}));

interface BannerAction {
  label: string;
  onPress: Action;
}

interface Props {
  message: string;
  icon: IconName;
  tone?: Tone;
  action?: BannerAction;
  onDismiss?: Action;
}

function ActionLink({
  label,
  onPress,
  tone,
}: BannerAction & { tone: Tone }): ReactNode {
  const styles = useStyles();
  const { runAction } = useAction(onPress);
  return (
    <Touchable onPress={runAction} style={[styles.action, layout.centered]}>
      <Text variant="captionStrong" color={toneColors[tone].foreground}>
        {label}
      </Text>
    </Touchable>
  );
}

export function Banner({
  message,
  icon,
  tone = "primary",
  action,
  onDismiss,
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors, hasLargeText } = useTheme();
  useAnnouncement(tone === "expired" ? message : undefined);
  const { foreground, background } = toneColors[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <View style={[styles.message, layout.row]}>
        {!hasLargeText && <Icon name={icon} size={20} color={foreground} />}
        <Text variant="caption" aria-live="polite" style={layout.grow}>
          {message}
        </Text>
      </View>
      {(action ?? onDismiss) && (
        <View style={styles.actions}>
          {action && <ActionLink {...action} tone={tone} />}
          {onDismiss && (
            <IconButton
              icon="close"
              label={t("common.dismiss")}
              color="textMuted"
              onPress={onDismiss}
            />
          )}
        </View>
      )}
    </View>
  );
}
