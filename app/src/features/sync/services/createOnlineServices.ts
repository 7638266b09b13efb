import { createApiClient, type ApiClient } from "@/api/apiClient";
import { runInBackground } from "@/common/logging";
import type { RecordRepository } from "@/database/recordRepository";
import type { RecordWriter } from "@/database/recordWriter";
import {
  createAccountService,
  type AccountService,
} from "@/features/account/services/accountService";
import { createOwnerChange } from "@/features/account/services/ownerChange";
import type { AttachmentStore } from "@/features/attachments/services/attachmentStore";
import type { FormDraftService } from "@/features/attachments/services/formDraft";
import type { PlanService } from "@/features/plans/services/planService";
import type { Database } from "@/platform/databaseDriver";
import type { Platform } from "@/platform/platform";
import {
  combineSubscriptions,
  type Unsubscribe,
} from "@/platform/subscription";

import type { ChangeQueue } from "./changeQueue";
import { createLiveConnection, type LiveConnection } from "./liveConnection";
import { createMediaClient } from "./mediaClient";
import { createMediaTransfer, type MediaTransfer } from "./mediaTransfer";
import { createPlanVerifier } from "./planVerifier";
import { pruneQueue } from "./pruneQueue";
import { createSyncEngine } from "./syncEngine";
import { startSyncScheduler } from "./syncScheduler";
import { createSyncService, type SyncService } from "./syncService";

export interface OnlineServices {
  api: ApiClient;
  account: AccountService;
  sync: SyncService;
  mediaTransfer: MediaTransfer;
  liveConnection: LiveConnection;
  start(): Unsubscribe;
}

interface Dependencies {
  platform: Platform;
  database: Database;
  repository: RecordRepository;
  recordWriter: RecordWriter;
  changeQueue: ChangeQueue;
  attachmentStore: AttachmentStore;
  formDraft: FormDraftService;
  plans: PlanService;
}

/** The services that talk to the server. None of them does without an account. */
export function createOnlineServices(local: Dependencies): OnlineServices {
  const { apiUrl, cryptography, device, secureStore } = local.platform;
  const api = createApiClient({ apiUrl, secureStore });
  const account = createAccountService({
    ...local,
    api,
    ownerChange: createOwnerChange(local),
  });
  const dependencies = { ...local, api, account };

  const engine = createSyncEngine({ ...dependencies, cryptography });
  const verifyPlan = createPlanVerifier(dependencies);
  const mediaClient = createMediaClient(dependencies);
  const services = {
    sync: createSyncService({ ...dependencies, engine, verifyPlan }),
    mediaTransfer: createMediaTransfer({ ...dependencies, mediaClient }),
    liveConnection: createLiveConnection({ api, apiUrl }),
  };

  return {
    api,
    account,
    ...services,
    start() {
      mediaClient.removeAbandonedDownloads();
      runInBackground(
        "pruneQueue",
        local.recordWriter.runExclusive(() => pruneQueue(local)),
      );
      return combineSubscriptions([
        account.start(),
        startSyncScheduler({ ...dependencies, ...services, device }),
      ]);
    },
  };
}
