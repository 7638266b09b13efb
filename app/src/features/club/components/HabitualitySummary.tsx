import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "@/common/components/Banner";
import { GradientCard } from "@/common/components/Card";
import { Text } from "@/common/components/Text";
import { countDays, type CalendarDate } from "@/common/dates/calendarDate";
import { formatDate } from "@/common/i18n/formatters";

import { getLastCountedDate, type Habituality } from "../domain/habituality";
import { useHabitualityStyles } from "../styles/useHabitualityStyles";

import { describeProgress, describeStanding } from "./describeHabituality";
import { ProgressRing } from "./ProgressRing";

/** The same notice period as a document's expiry. */
const WARNING_DAY_COUNT = 30;

interface Props {
  entityName: string;
  habituality: Habituality;
  today: CalendarDate;
}

function ShortfallBanner({
  habituality: { sessions, shortfallDate, missingCount },
  today,
}: Omit<Props, "entityName">): ReactNode {
  const { t } = useTranslation();
  const oldestSession = sessions.at(-1);
  if (missingCount > 0 && oldestSession) {
    const date = formatDate(t, getLastCountedDate(oldestSession.date));
    return (
      <Banner
        icon="alert-circle-outline"
        tone="expiring"
        message={t("club.habituality.alreadyShort", { date })}
      />
    );
  }
  if (!shortfallDate) return null;
  const isSoon = countDays(today, shortfallDate) <= WARNING_DAY_COUNT;
  return (
    <Banner
      icon="calendar-clock"
      tone={isSoon ? "expiring" : "primary"}
      message={t("club.habituality.shortfall", {
        date: formatDate(t, shortfallDate),
      })}
    />
  );
}

export function HabitualitySummary({
  entityName,
  habituality,
  today,
}: Props): ReactNode {
  const styles = useHabitualityStyles();
  const { t } = useTranslation();
  return (
    <>
      <GradientCard>
        <Text variant="subheading" color="onGradient">
          {entityName}
        </Text>
        <View style={styles.summary}>
          <ProgressRing habituality={habituality} variant="summary" />
          <View style={styles.summaryText}>
            <Text variant="overline" color="onGradientMuted">
              {t("club.habituality.period")}
            </Text>
            <Text variant="heading" color="onGradient">
              {describeProgress(t, habituality)}
            </Text>
            <Text variant="caption" color="onGradientMuted">
              {describeStanding(t, habituality)}
            </Text>
          </View>
        </View>
      </GradientCard>
      <ShortfallBanner habituality={habituality} today={today} />
    </>
  );
}
