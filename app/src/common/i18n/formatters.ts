import dayjs from "dayjs";
import "dayjs/locale/pt-br";
import type { TFunction } from "i18next";

import {
  countDays,
  toCalendarDate,
  type CalendarDate,
} from "../dates/calendarDate";

/** `pattern` is a dayjs format; the default is the language's full date. */
export function formatDate(
  t: TFunction,
  date: CalendarDate,
  pattern: string = t("common.formats.date"),
): string {
  return dayjs(date).locale(t("common.formats.dayjsLocale")).format(pattern);
}

/** "Today", "Yesterday" or the date. */
export function formatRecentDate(
  t: TFunction,
  date: CalendarDate,
  today: CalendarDate,
): string {
  const dayCount = countDays(date, today);
  if (dayCount === 0) return t("common.today");
  return dayCount === 1 ? t("common.yesterday") : formatDate(t, date);
}

/** "today at 08:12", for use inside a sentence. */
export function formatInstant(
  t: TFunction,
  instant: string | number,
  today: CalendarDate,
): string {
  const time = dayjs(instant).format(t("common.formats.time"));
  const date = toCalendarDate(new Date(instant));
  const dayCount = countDays(date, today);
  if (dayCount === 0) return t("common.todayAt", { time });
  if (dayCount === 1) return t("common.yesterdayAt", { time });
  return t("common.dateAt", { date: formatDate(t, date), time });
}

export function formatByteCount(language: string, sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  if (kilobytes < 1024) return `${kilobytes} kB`;
  return `${(kilobytes / 1024).toLocaleString(language, { maximumFractionDigits: 1 })} MB`;
}
