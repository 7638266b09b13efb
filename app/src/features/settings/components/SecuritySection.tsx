import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useServices } from "@/app/ServicesContext";
import { ChoiceRow, ListRow } from "@/common/components/ListRow";
import { Section } from "@/common/components/Section";
import {
  BIOMETRIC_ICONS,
  useBiometricKind,
} from "@/features/lock/hooks/useBiometricKind";

import { OptionRow } from "./OptionRow";

const AUTO_LOCK_MINUTES = [0, 1, 5] as const;

export function SecuritySection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { preferences, unlock } = useServices();
  const { autoLockMinutes, isBiometricsEnabled } = useStore(preferences);
  const biometricKind = useBiometricKind();

  return (
    <Section title={t("settings.security")}>
      <ListRow
        icon="dialpad"
        title={t("lock.changePin")}
        onPress={() => navigation.navigate("ChangePin")}
      />
      {biometricKind ? (
        <ChoiceRow
          role="switch"
          icon={BIOMETRIC_ICONS[biometricKind]}
          title={t(`lock.unlockWith.${biometricKind}`)}
          isChecked={isBiometricsEnabled}
          onPress={() => unlock.setBiometricsEnabled(!isBiometricsEnabled)}
        />
      ) : (
        <ListRow
          icon="fingerprint-off"
          title={t("settings.biometrics")}
          description={t("settings.biometricsUnavailable")}
        />
      )}
      <OptionRow
        icon="timer-lock-outline"
        title={t("settings.autoLock")}
        options={AUTO_LOCK_MINUTES.map((value) => ({
          value,
          label:
            value === 0
              ? t("settings.immediately")
              : t("settings.afterMinutes", { count: value }),
        }))}
        value={autoLockMinutes}
        onChange={(value) => preferences.setState({ autoLockMinutes: value })}
      />
    </Section>
  );
}
