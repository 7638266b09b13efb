import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import { BackHandler } from "react-native";
import { useStore } from "zustand";

import { useServices } from "@/app/ServicesContext";
import { Button } from "@/common/components/Button";
import { SafeArea } from "@/common/components/Screen";
import { useAction } from "@/common/hooks/useAction";
import { useBackHandler } from "@/common/hooks/useBackHandler";

import { PinPad } from "../components/PinPad";
import { BIOMETRIC_ICONS, useBiometricKind } from "../hooks/useBiometricKind";

import { EraseScreen } from "./EraseScreen";

export function LockScreen({
  onErase,
}: {
  onErase: () => Promise<void>;
}): ReactNode {
  const { t } = useTranslation();
  const { lock, preferences, unlock } = useServices();
  const isCovered = useStore(lock.store, (state) => state.isCovered);
  const isBiometricsEnabled = useStore(
    preferences,
    (state) => state.isBiometricsEnabled,
  );
  const biometricKind = useBiometricKind();
  const [hasEnrolmentChanged, setHasEnrolmentChanged] = useState(false);
  const [isErasing, setIsErasing] = useState(false);
  const canUseBiometrics =
    isBiometricsEnabled && biometricKind !== null && !hasEnrolmentChanged;

  const { runAction: promptBiometrics } = useAction(async () => {
    setHasEnrolmentChanged(
      (await unlock.unlockWithBiometrics()) === "invalidated",
    );
  });

  // Once only: the prompt itself makes the app inactive and then active again.
  const hasPrompted = useRef(false);
  const promptOnce = useEffectEvent(() => {
    if (!hasPrompted.current) promptBiometrics();
    hasPrompted.current = true;
  });
  useEffect(() => {
    if (canUseBiometrics && !isCovered) promptOnce();
  }, [canUseBiometrics, isCovered]);

  // Without this, Back would navigate the hidden screens.
  useBackHandler(() => BackHandler.exitApp());

  if (isErasing)
    return (
      <EraseScreen
        title={t("lock.forgotPin")}
        onErase={onErase}
        onCancel={() => setIsErasing(false)}
      />
    );

  return (
    <SafeArea>
      <PinPad
        title={t("common.appName")}
        prompt={t(
          hasEnrolmentChanged ? "lock.enrolmentChanged" : "lock.enterPin",
        )}
        onSubmit={async (pin) =>
          (await unlock.unlockWithPin(pin)) ? null : t("lock.wrongPin")
        }
        extraKey={
          canUseBiometrics
            ? {
                icon: BIOMETRIC_ICONS[biometricKind],
                label: t(`lock.unlockWith.${biometricKind}`),
                onPress: promptBiometrics,
              }
            : undefined
        }
        footer={
          <Button
            variant="text"
            label={t("lock.forgotPin")}
            onPress={() => setIsErasing(true)}
          />
        }
      />
    </SafeArea>
  );
}
