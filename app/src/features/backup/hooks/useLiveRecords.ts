import { useCallback } from "react";

import { useRecordQuery } from "@/common/hooks/useRecordQuery";
import type { RecordSet } from "@/database/records";

export function useLiveRecords(): RecordSet {
  return useRecordQuery(useCallback((repository) => repository.listLive(), []));
}
