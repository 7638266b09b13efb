import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { countDays, type CalendarDate } from "@/common/dates/calendarDate";

import type { Competition } from "../domain/feed";

import { DateCard } from "./DateCard";

interface Props {
  competition: Competition;
  /** Empty when the user has only one entity. */
  entityName: string;
  today: CalendarDate;
}

export function CompetitionCard({
  competition: { name, date, place },
  entityName,
  today,
}: Props): ReactNode {
  const { t } = useTranslation();
  const dayCount = countDays(today, date);
  const countdown =
    dayCount === 0
      ? t("common.today")
      : t("club.competitions.inDays", { count: dayCount });
  return (
    <DateCard
      date={date}
      title={name}
      details={[place, [countdown, entityName].filter(Boolean).join(" · ")]}
    />
  );
}
