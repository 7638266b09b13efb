import type { CalendarDate } from "@/common/dates/calendarDate";
import type { Attachment } from "@/features/attachments/domain/attachment";

import type { DocumentKind } from "./document";
import { selectActive, type DocumentEntry } from "./documentEntry";

const REQUIRED_KINDS = ["cr", "craf", "transit"] as const;

export interface PresentationProblem {
  kind: (typeof REQUIRED_KINDS)[number];
  cause: "missing" | "expired";
}

export type PresentationPage = { key: string } & (
  | { problems: PresentationProblem[] }
  | { entry: DocumentEntry; attachment?: Attachment }
);

interface PresentationSource {
  firearmId: string;
  /** Every document, earliest expiry first. */
  documents: DocumentEntry[];
  today: CalendarDate;
  listAttachments: (documentId: string) => Attachment[];
}

const selectKind = (entries: DocumentEntry[], kind: DocumentKind) =>
  entries.filter(({ document }) => document.kind === kind);

/** Any problems first, then each file of the licence, the CRAF, and the current transit and carry permits. */
export function listPresentationPages({
  firearmId,
  documents,
  today,
  listAttachments,
}: PresentationSource): PresentationPage[] {
  const active = selectActive(documents);
  const own = active.filter(({ firearm }) => firearm?.id === firearmId);
  const personal = active.filter(({ firearm }) => !firearm);
  const isCurrent = ({ status, document }: DocumentEntry) =>
    status !== "expired" && (document.issueDate ?? "") <= today;
  // Entries are sorted by expiry, so the last one is valid for longest.
  const selectLatest = (entries: DocumentEntry[]) =>
    (entries.some(isCurrent) ? entries.filter(isCurrent) : entries).slice(-1);

  const byKind = {
    // The licence is the holder's, wherever it was filed.
    cr: selectKind(active, "cr"),
    craf: selectKind(own, "craf"),
    transit: selectKind(own, "transit"),
    carry: selectKind([...own, ...personal], "carry"),
  };

  const problems = REQUIRED_KINDS.filter(
    (kind) => !byKind[kind].some(isCurrent),
  ).map((kind): PresentationProblem => ({
    kind,
    cause: byKind[kind].some(({ status }) => status === "expired")
      ? "expired"
      : "missing",
  }));
  const entries = [
    ...selectLatest(byKind.cr),
    ...selectLatest(byKind.craf),
    ...byKind.transit.filter(isCurrent),
    ...byKind.carry.filter(isCurrent),
  ];
  const documentPages = entries.flatMap((entry): PresentationPage[] => {
    const attachments = listAttachments(entry.document.id);
    if (attachments.length === 0) return [{ key: entry.document.id, entry }];
    return attachments.map((attachment) => ({
      key: attachment.id,
      entry,
      attachment,
    }));
  });

  return problems.length > 0
    ? [{ key: "problems", problems }, ...documentPages]
    : documentPages;
}
