import { createStore, type StoreApi } from "zustand/vanilla";

import type { TodayService } from "@/common/dates/todayService";
import type { RecordRepository } from "@/database/recordRepository";
import type { RecordWriter } from "@/database/recordWriter";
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

export function createCollectionService({
  plans,
  recordWriter,
  repository,
  today,
}: Dependencies): CollectionService {
  function loadCollection(): Collection {
    const records = {
      firearms: repository.firearms.listLive(),
      documents: repository.documents.listLive(),
    };
    return buildCollection(
      records,
      today.store.getState(),
      plans.store.getState().planId,
    );
  }
  const store = createStore(loadCollection);
  const reloadCollection = () => store.setState(loadCollection());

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
