import { useEffect } from "react";

import { useServices } from "@/app/ServicesContext";
import type { NoticeTarget } from "@/features/inbox/domain/notice";

import { useUnreadTargetIds } from "./useUnreadTargetIds";

/** Also marks a notice that arrives after the screen opened, as it does when a push precedes the feed. */
export function useMarkRead(target: NoticeTarget, targetId: string): void {
  const { inbox } = useServices();
  const isUnread = useUnreadTargetIds(target).includes(targetId);
  useEffect(() => {
    if (isUnread) inbox.markRead({ target, targetId });
  }, [inbox, isUnread, target, targetId]);
}
