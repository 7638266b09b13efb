import { useMemo } from "react";
import { useStore } from "zustand";

import { useServices } from "@/app/ServicesContext";
import type { RecordSet } from "@/database/records";

export function useLiveRecords(): RecordSet {
  const { recordWriter, repository } = useServices();
  const state = useStore(recordWriter.store);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- each commit invalidates the query
  return useMemo(() => repository.listLive(), [repository, state]);
}
