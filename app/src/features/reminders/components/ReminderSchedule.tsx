import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { useServices } from "@/app/ServicesContext";
import { Badge } from "@/common/components/Badge";
import { ListRow } from "@/common/components/ListRow";
import { Section, SectionTitle } from "@/common/components/Section";
import { Sheet } from "@/common/components/Sheet";
import type { CalendarDate } from "@/common/dates/calendarDate";
import { useToday } from "@/common/hooks/useToday";
import { formatDate } from "@/common/i18n/formatters";
import { layout } from "@/common/theme/layout";

import {
  getRenewalLeadDays,
  listDailyReminderDates,
  listRenewalNoticeDates,
} from "../domain/schedule";

interface Props {
  kind: string;
  expiryDate: CalendarDate | null;
}

/** A row that counts a document's remaining reminders and opens their dates. */
export function ReminderSchedule({ kind, expiryDate }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const areRenewalNoticesEnabled = useStore(
    useServices().preferences,
    (state) => state.areRenewalNoticesEnabled,
  );
  const [isOpen, setIsOpen] = useState(false);
  if (!expiryDate || expiryDate < today) return null;

  const dailyDates = listDailyReminderDates(expiryDate, today);
  const renewalDates = listRenewalNoticeDates(
    expiryDate,
    getRenewalLeadDays(kind, areRenewalNoticesEnabled),
    today,
  );
  return (
    <>
      <Section>
        <ListRow
          icon="bell-ring-outline"
          title={t("reminders.dailyCount", { count: dailyDates.length })}
          description={
            renewalDates.length > 0
              ? t("reminders.renewalCount", { count: renewalDates.length })
              : undefined
          }
          onPress={() => setIsOpen(true)}
        />
      </Section>
      <Sheet
        isVisible={isOpen}
        title={t("reminders.schedule")}
        onDismiss={() => setIsOpen(false)}
      >
        <View style={layout.column}>
          {renewalDates.length > 0 && (
            <DateGroup
              title={t("reminders.renewalNotices")}
              dates={renewalDates}
            />
          )}
          <DateGroup title={t("reminders.dailyReminders")} dates={dailyDates} />
        </View>
      </Sheet>
    </>
  );
}

function DateGroup({
  title,
  dates,
}: {
  title: string;
  dates: CalendarDate[];
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={title} />
      <View role="list" aria-label={title} style={layout.wrappingRow}>
        {dates.map((date) => (
          <Badge key={date} icon="bell-outline" label={formatDate(t, date)} />
        ))}
      </View>
    </>
  );
}
