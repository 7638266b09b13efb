import { countDays, type CalendarDate } from "@/common/dates/calendarDate";

import type { DocumentFields } from "./document";

/** Decree 11.615/2023 shortened the CRAFs issued before this date, whatever they print. */
const CRAF_DECREE_DATE = "2023-07-21";

export function needsExpiryConfirmation(
  kind: string,
  issueDate: CalendarDate | null,
): boolean {
  return kind === "craf" && issueDate !== null && issueDate < CRAF_DECREE_DATE;
}

/** How much of the validity period has passed, from 0 to 1; null without both dates. */
export function getElapsedFraction(
  { issueDate, expiryDate }: DocumentFields,
  today: CalendarDate,
): number | null {
  if (!issueDate || !expiryDate) return null;
  if (today >= expiryDate) return 1;
  if (today <= issueDate) return 0;
  return countDays(issueDate, today) / countDays(issueDate, expiryDate);
}
