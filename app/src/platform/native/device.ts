import NetInfo from "@react-native-community/netinfo";
import Constants from "expo-constants";
import * as Haptics from "expo-haptics";
import { getLocales } from "expo-localization";
import {
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import * as SplashScreen from "expo-splash-screen";
import { AppState, Linking, Platform } from "react-native";

import { runInBackground } from "@/common/logging";

import type { Device } from "../device";

const HAPTIC_FEEDBACK_BY_KIND = {
  tap: () => Haptics.selectionAsync(),
  success: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

const MAX_BLUR_INTENSITY = 1;

export function createDevice(): Device {
  runInBackground("keepSplashScreen", SplashScreen.preventAutoHideAsync());
  // By default NetInfo polls a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    getLanguageTag: () => getLocales()[0].languageTag,
    appVersion: Constants.expoConfig?.version ?? "",
    textScale: 1,
    onLifecycleChange(listener) {
      const subscription = AppState.addEventListener("change", (state) =>
        listener(
          state === "active" || state === "background" ? state : "inactive",
        ),
      );
      return () => subscription.remove();
    },
    // An unknown state counts as online: the request itself then decides.
    onConnectivityChange: (listener) =>
      NetInfo.addEventListener(({ isConnected }) =>
        listener(isConnected !== false),
      ),
    protectScreen: () =>
      Platform.OS === "ios"
        ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : // FLAG_SECURE belongs to the activity, which Android can recreate, and the library skips a key that it has seen.
          preventScreenCaptureAsync(String(Date.now())),
    hideSplashScreen: () => SplashScreen.hide(),
    openSettings: () => Linking.openSettings(),
    playHaptic: (kind) =>
      runInBackground("playHaptic", HAPTIC_FEEDBACK_BY_KIND[kind]()),
  };
}
