import { useMemo } from "react";
import { useStore } from "zustand";

import { useServices } from "@/app/ServicesContext";
import type { RecordRepository } from "@/database/recordRepository";

/** Runs `query` again after each commit. `query` must keep its identity between renders. */
export function useRecordQuery<Result>(
  query: (repository: RecordRepository) => Result,
): Result {
  const { recordWriter, repository } = useServices();
  const { revision } = useStore(recordWriter.store);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the database changes with `revision`
  return useMemo(() => query(repository), [query, repository, revision]);
}
