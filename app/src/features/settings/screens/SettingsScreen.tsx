import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useServices } from "@/app/ServicesContext";
import { ChoiceRow, ListRow } from "@/common/components/ListRow";
import { Screen } from "@/common/components/Screen";
import { ScrollContent } from "@/common/components/ScrollContent";
import { Section } from "@/common/components/Section";
import { Text } from "@/common/components/Text";
import { LANGUAGES } from "@/common/i18n/createI18n";
import { AccountSection } from "@/features/account/components/AccountSection";

import { OptionRow } from "../components/OptionRow";
import { SecuritySection } from "../components/SecuritySection";

const THEME_OPTIONS = ["system", "light", "dark"] as const;
const LANGUAGE_OPTIONS = ["system", ...LANGUAGES] as const;

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { plans, platform, preferences } = useServices();
  const { theme, language, areRenewalNoticesEnabled } = useStore(preferences);
  const planId = useStore(plans.store, (state) => state.planId);

  return (
    <Screen isTab title={t("common.tabs.settings")}>
      <ScrollContent>
        <AccountSection />
        <Section title={t("settings.collection")}>
          <ListRow
            icon="star-four-points-outline"
            title={t("plans.title")}
            description={t(`plans.names.${planId}`)}
            onPress={() => navigation.navigate("Plans")}
          />
          <ListRow
            icon="archive-lock-outline"
            title={t("settings.backup")}
            description={t("settings.backupHint")}
            onPress={() => navigation.navigate("Backup")}
          />
          <ChoiceRow
            role="switch"
            icon="calendar-clock-outline"
            title={t("reminders.renewalNotices")}
            description={t("settings.renewalNoticesHint")}
            isChecked={areRenewalNoticesEnabled}
            onPress={() =>
              preferences.setState({
                areRenewalNoticesEnabled: !areRenewalNoticesEnabled,
              })
            }
          />
        </Section>
        <SecuritySection />
        <Section title={t("settings.appearance")}>
          <OptionRow
            icon="theme-light-dark"
            title={t("settings.theme")}
            options={THEME_OPTIONS.map((value) => ({
              value,
              label: t(`settings.themes.${value}`),
            }))}
            value={theme}
            onChange={(value) => preferences.setState({ theme: value })}
          />
          <OptionRow
            icon="translate"
            title={t("settings.language")}
            options={LANGUAGE_OPTIONS.map((value) => ({
              value,
              label: t(`settings.languages.${value}`),
            }))}
            value={language}
            onChange={(value) => preferences.setState({ language: value })}
          />
        </Section>
        <Text variant="caption" color="textMuted" centered>
          {t("settings.about", { version: platform.device.appVersion })}
        </Text>
        <Text variant="caption" color="textMuted" centered>
          {t("settings.privacy")}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
