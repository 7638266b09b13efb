import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { ToastHost } from "@/common/components/Toast";
import { runInBackground } from "@/common/logging";
import { layout } from "@/common/theme/layout";
import { ThemeProvider } from "@/common/theme/ThemeProvider";
import { LockGate } from "@/features/lock/components/LockGate";
import { RecoveryScreen } from "@/features/lock/screens/RecoveryScreen";
import type { Platform } from "@/platform/platform";

import { eraseStorage } from "./eraseStorage";
import { launchApp, type Launch } from "./launchApp";
import { RootNavigator } from "./RootNavigator";
import { ServicesContext } from "./ServicesContext";

export function App({ platform }: { platform: Platform }): ReactNode {
  const [launchCount, setLaunchCount] = useState(0);
  const [launch, setLaunch] = useState<Launch | null>(null);

  useEffect(() => {
    runInBackground("protectScreen", platform.device.protectScreen());
    const pendingLaunch = launchApp(platform);
    runInBackground(
      "launchApp",
      pendingLaunch
        .then(setLaunch)
        .finally(() => platform.device.hideSplashScreen()),
    );
    return () =>
      runInBackground(
        "stopApp",
        pendingLaunch.then(({ stop }) => stop()),
      );
  }, [platform, launchCount]);

  function relaunch(): void {
    setLaunch(null);
    setLaunchCount((count) => count + 1);
  }

  async function eraseAndRelaunch(): Promise<void> {
    launch?.stop();
    await eraseStorage(platform).finally(relaunch);
  }

  return (
    <GestureHandlerRootView style={layout.fill}>
      <SafeAreaProvider>
        <KeyboardProvider>
          {launch && (
            <LaunchedApp
              platform={platform}
              launch={launch}
              onRetry={relaunch}
              onErase={eraseAndRelaunch}
            />
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

interface LaunchedAppProps {
  platform: Platform;
  launch: Launch;
  onRetry: () => void;
  onErase: () => Promise<void>;
}

function LaunchedApp({
  platform,
  launch,
  onRetry,
  onErase,
}: LaunchedAppProps): ReactNode {
  const scheme = useStore(launch.preferences, ({ theme }) => theme);
  return (
    <I18nextProvider i18n={launch.i18n}>
      <ThemeProvider scheme={scheme} textScale={platform.device.textScale}>
        {launch.status === "ready" ? (
          <ServicesContext value={launch.services}>
            <QueryClientProvider client={launch.services.club.queryClient}>
              <LockGate onErase={onErase}>
                <RootNavigator />
              </LockGate>
            </QueryClientProvider>
          </ServicesContext>
        ) : (
          <RecoveryScreen
            device={platform.device}
            cause={launch.cause}
            onRetry={onRetry}
            onErase={onErase}
          />
        )}
        <ToastHost />
      </ThemeProvider>
    </I18nextProvider>
  );
}
