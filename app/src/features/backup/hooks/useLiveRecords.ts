import { useMemo } from "react";

import type { RecordSet } from "@/database/records";
import { useRepositorySnapshot } from "@/features/attachments/hooks/useAttachments";

export function useLiveRecords(): RecordSet {
  const snapshot = useRepositorySnapshot();
  return useMemo(() => snapshot.repository.listLive(), [snapshot]);
}
