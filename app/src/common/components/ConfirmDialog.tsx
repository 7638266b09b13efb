import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Dialog, Portal } from "react-native-paper";

import type { Action } from "../hooks/useAction";
import { useTheme } from "../theme/ThemeContext";
import { radii, spacing } from "../theme/tokens";

import { Button } from "./Button";
import { Text } from "./Text";

const styles = StyleSheet.create({
  dialog: {
    maxHeight: "90%",
    marginHorizontal: spacing.xl,
    borderRadius: radii.summary,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xs,
  },
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: spacing.sm,
    padding: spacing.lg,
  },
  stackedButtons: { flexDirection: "column-reverse", flexWrap: "nowrap" },
});

interface Props {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: Action;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  return (
    <Portal>
      <Dialog visible={isVisible} onDismiss={onCancel} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text color="textMuted">{message}</Text>
          {children}
        </ScrollView>
        <View style={[styles.buttons, isCompact && styles.stackedButtons]}>
          <Button
            variant="text"
            label={cancelLabel ?? t("common.cancel")}
            onPress={onCancel}
          />
          <Button
            variant={isDestructive ? "danger" : "contained"}
            label={confirmLabel}
            onPress={onConfirm}
          />
        </View>
      </Dialog>
    </Portal>
  );
}
