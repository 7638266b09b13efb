import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useServices } from "@/app/ServicesContext";
import type { NoticeTarget } from "@/features/inbox/domain/notice";

export function useUnreadTargetIds(target: NoticeTarget): string[] {
  const { inbox } = useServices();
  return useStore(
    inbox.store,
    useShallow(({ notices }) =>
      notices
        .filter((notice) => notice.target === target && !notice.read)
        .map(({ targetId }) => targetId),
    ),
  );
}
