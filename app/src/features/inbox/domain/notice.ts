import { z } from "zod";

export const NOTICE_TARGETS = ["news", "document", "habituality"] as const;
export type NoticeTarget = (typeof NOTICE_TARGETS)[number];

/** Where a tap on a notification or an inbox entry leads. */
export const noticeLinkSchema = z.union([
  z.object({ target: z.enum(NOTICE_TARGETS), targetId: z.string() }),
  z.object({ target: z.literal("inbox") }),
]);
export type NoticeLink = z.infer<typeof noticeLinkSchema>;

export interface Notice {
  id: string;
  target: NoticeTarget;
  /** The id of the feed item, the document or the entity. */
  targetId: string;
  /** The news headline or the entity's name. Empty for a document, whose entry is worded from the record. */
  title: string;
  read: boolean;
  createdAt: string;
}
