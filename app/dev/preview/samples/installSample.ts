import { eraseStorage } from "@/app/eraseStorage";
import { openStorage } from "@/app/openStorage";
import { toCalendarDate } from "@/common/dates/calendarDate";
import { createAttachmentStore } from "@/features/attachments/services/attachmentStore";
import { loadPinService } from "@/features/lock/services/pinService";

import type { PreviewPlatform } from "../createPreviewPlatform";
import { SAMPLE_PIN, type SampleName } from "../options";

import { buildRecords } from "./buildRecords";
import {
  generateLargeSet,
  longTextSet,
  typicalSet,
  type SampleSet,
} from "./sampleSets";

const SAMPLE_SETS: Record<Exclude<SampleName, "none">, () => SampleSet> = {
  empty: () => ({ firearms: [], personalDocuments: [] }),
  typical: () => typicalSet,
  long: () => longTextSet,
  large: generateLargeSet,
  lapsed: () => typicalSet,
};

const FREE_PLAN_SAMPLES: SampleName[] = ["empty", "lapsed"];

/** Replaces the stored data, through the code that the app itself stores with. */
export async function installSample(
  platform: PreviewPlatform,
  name: SampleName,
): Promise<void> {
  await eraseStorage(platform);
  platform.billing.reset();
  if (name === "none") return;

  const { repository, dataKey } = await openStorage(platform);
  const pinService = await loadPinService(platform);
  await pinService.setPin(SAMPLE_PIN);
  repository.upsert(
    await buildRecords(
      SAMPLE_SETS[name](),
      toCalendarDate(platform.clock.getEpochMs()),
      createAttachmentStore({ ...platform, dataKey }),
    ),
  );
  if (!FREE_PLAN_SAMPLES.includes(name)) platform.billing.grant("premium");
}
