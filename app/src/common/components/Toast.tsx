import type { ReactNode } from "react";
import { AccessibilityInfo } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";

import { createStylesHook } from "../theme/createStylesHook";
import { layout } from "../theme/layout";
import { radii, spacing } from "../theme/tokens";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ToastType = "success" | "error";

const useStyles = createStylesHook(({ colors }) => ({
  toast: {
    width: "92%",
    maxWidth: 500,
    padding: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.text,
  },
}));

function ToastMessage({
  type,
  message,
}: {
  type: ToastType;
  message?: string;
}): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="alert"
      onPress={() => Toast.hide()}
      style={[styles.toast, layout.row]}
    >
      <Icon
        name={type === "success" ? "check-circle" : "alert-circle"}
        color="background"
        size={20}
      />
      <Text color="background" style={layout.grow}>
        {message}
      </Text>
    </Touchable>
  );
}

const toastConfig: ToastConfig = {
  success: ({ text1 }) => <ToastMessage type="success" message={text1} />,
  error: ({ text1 }) => <ToastMessage type="error" message={text1} />,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={toastConfig} topOffset={insets.top + spacing.sm} />;
}

/** `message` can outlast a lock, so it holds no record content. */
export function showToast(message: string, type: ToastType = "success"): void {
  Toast.show({
    type,
    text1: message,
    visibilityTime: type === "error" ? 5000 : 2500,
  });
  AccessibilityInfo.announceForAccessibility(message);
}
