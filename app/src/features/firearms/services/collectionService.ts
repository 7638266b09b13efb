import { createStore, type StoreApi } from "zustand/vanilla";

import type { CalendarDate } from "@/common/dates/calendarDate";
import type { TodayService } from "@/common/dates/todayService";
import type { RecordRepository } from "@/database/recordRepository";
import type { RecordWriter } from "@/database/recordWriter";
import type { PlanId } from "@/features/plans/domain/plan";
import type { PlanService } from "@/features/plans/services/planService";
import {
  combineSubscriptions,
  type Unsubscribe,
} from "@/platform/subscription";

import { buildCollection, type Collection } from "../domain/collection";

export interface CollectionService {
  /** Read from the database again after each commit, new day and plan change. */
  store: StoreApi<Collection>;
  start(): Unsubscribe;
}

interface Dependencies {
  plans: PlanService;
  recordWriter: RecordWriter;
  repository: RecordRepository;
  today: TodayService;
}

export function loadCollection(
  { documents, firearms }: RecordRepository,
  today: CalendarDate,
  planId: PlanId,
): Collection {
  const source = {
    firearms: firearms.listLive(),
    hasDocuments: documents.hasLive(),
    summary: documents.summarizeActive(today),
  };
  return buildCollection(source, today, planId);
}

export function createCollectionService({
  plans,
  recordWriter,
  repository,
  today,
}: Dependencies): CollectionService {
  const loadCurrentCollection = () =>
    loadCollection(
      repository,
      today.store.getState(),
      plans.store.getState().planId,
    );
  const store = createStore(loadCurrentCollection);
  const reloadCollection = () => store.setState(loadCurrentCollection());

  return {
    store,
    start: () =>
      combineSubscriptions([
        recordWriter.store.subscribe(reloadCollection),
        today.store.subscribe(reloadCollection),
        plans.store.subscribe((state, previous) => {
          if (state.planId !== previous.planId) reloadCollection();
        }),
      ]),
  };
}
