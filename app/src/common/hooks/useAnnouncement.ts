import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Reads `message` aloud when it appears. Only iOS needs this: it ignores `aria-live`. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === "ios")
      AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
