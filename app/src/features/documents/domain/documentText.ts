import type { TFunction } from "i18next";

import {
  countDays,
  countMonths,
  type CalendarDate,
} from "@/common/dates/calendarDate";
import { formatDate } from "@/common/i18n/formatters";
import type {
  FirearmEntry,
  KindAndExpiry,
} from "@/features/firearms/domain/collection";
import { getFirearmName } from "@/features/firearms/domain/firearmText";

import type { DocumentEntry } from "./documentEntry";

/** "2 years left", "10 days left", "Expires today" or "Expired 4 days ago". */
export function describeRemainingDays(
  t: TFunction,
  expiryDate: CalendarDate | null,
  today: CalendarDate,
): string {
  if (!expiryDate) return t("documents.noExpiry");
  const monthCount = countMonths(today, expiryDate);
  if (monthCount >= 24)
    return t("documents.remaining.years", {
      total: Math.floor(monthCount / 12),
    });
  if (monthCount >= 12)
    return t("documents.remaining.months", { total: monthCount });
  const dayCount = countDays(today, expiryDate);
  if (dayCount === 0) return t("documents.remaining.today");
  return t(
    dayCount > 0 ? "documents.remaining.future" : "documents.remaining.past",
    { count: Math.abs(dayCount) },
  );
}

/** "Transit permit expires in 10 days". */
export function describeExpiry(
  t: TFunction,
  document: KindAndExpiry,
  today: CalendarDate,
): string {
  if (!document.expiryDate) return t("documents.noExpiry");
  const kind = t(`documents.shortKinds.${document.kind}`);
  const dayCount = countDays(today, document.expiryDate);
  if (dayCount === 0) return t("documents.expiry.today", { kind });
  return t(dayCount > 0 ? "documents.expiry.future" : "documents.expiry.past", {
    kind,
    count: Math.abs(dayCount),
  });
}

/** A firearm card's footer, from its document that expires first. */
export function describeEarliestExpiry(
  t: TFunction,
  { firstToExpire, status }: FirearmEntry,
  today: CalendarDate,
): string {
  if (!firstToExpire) return t("documents.none");
  const { expiryDate } = firstToExpire;
  return expiryDate && status === "valid"
    ? t("documents.validUntil", { date: formatDate(t, expiryDate) })
    : describeExpiry(t, firstToExpire, today);
}

/** The name under which an attachment is shared: "Transit permit 2026004418 - Taurus G3". */
export function getFileStem(
  t: TFunction,
  { document, firearm }: DocumentEntry,
): string {
  const title =
    `${t(`documents.shortKinds.${document.kind}`)} ${document.number.replaceAll("/", "-")}`.trim();
  return firearm ? `${title} - ${getFirearmName(t, firearm)}` : title;
}
