import type { Services } from "@/app/createServices";
import { launchApp } from "@/app/launchApp";
import { addDays } from "@/common/dates/calendarDate";
import type { AttachmentFile } from "@/features/attachments/domain/attachment";
import type { DocumentFields } from "@/features/documents/domain/document";
import type { FirearmFields } from "@/features/firearms/domain/firearm";

import {
  createFakePlatform,
  type FakePlatform,
} from "../fakes/createFakePlatform";

export const PIN = "123456";
export const TODAY = "2027-01-10";

export const getDateIn = (dayCount: number) => addDays(TODAY, dayCount);

/** A phone at 08:00 on TODAY, before the day's reminder. */
export function createPlatform(): FakePlatform {
  const platform = createFakePlatform();
  platform.clock.setTime(`${TODAY}T08:00`);
  return platform;
}

export function createPremiumPlatform(): FakePlatform {
  const platform = createPlatform();
  platform.billing.grant("premium");
  return platform;
}

export type SeedTask<Result = unknown> = (
  services: Services,
) => Promise<Result>;

/** Sets the PIN and runs `seed` on the real services, with nothing rendered, then closes the app. */
export async function seedPhone<Result>(
  platform: FakePlatform,
  seed?: SeedTask<Result>,
): Promise<Result | undefined> {
  const launch = await launchApp(platform);
  if (launch.status !== "ready")
    throw new Error(`Launch needs recovery: ${launch.cause}`);
  await launch.services.pin.setPin(PIN);
  const result = await seed?.(launch.services);
  await launch.services.reminders.reconcileSchedule();
  launch.stop();
  return result;
}

/** Resolves to the firearm's id. */
export function addFirearm(
  services: Services,
  fields: Partial<FirearmFields> = {},
): Promise<string> {
  // Distinct creation times decide which firearm the free plan allows.
  (services.platform as FakePlatform).clock.advance(1);
  return services.firearms.saveFirearm({
    fields: {
      type: "pistol",
      make: "Taurus",
      model: "G3",
      calibre: "9mm",
      serial: "ACB482913",
      registrationNo: "",
      ...fields,
    },
  });
}

interface DocumentSeed extends Partial<DocumentFields> {
  firearmId?: string;
  copyFirearmIds?: string[];
  files?: { name: string; bytes: Uint8Array }[];
}

/** Resolves to the document's id. */
export async function addDocument(
  services: Services,
  { firearmId, copyFirearmIds = [], files = [], ...fields }: DocumentSeed = {},
): Promise<string> {
  const addedFiles: AttachmentFile[] = [];
  for (const file of files) {
    (services.platform as FakePlatform).filePicker.enqueue(file);
    const result = await services.attachmentImporter.importAttachment("files");
    if (result.status !== "imported")
      throw new Error(`Importing ${file.name} ended with ${result.status}`);
    addedFiles.push(result.file);
  }
  return services.documents.saveDocument({
    firearmId: firearmId ?? null,
    fields: {
      kind: "transit",
      number: "2026004418",
      issueDate: null,
      expiryDate: null,
      notes: "",
      ...fields,
    },
    addedFiles,
    copyFirearmIds,
    removedAttachmentIds: [],
    renewedDocumentIds: [],
    firearmDetails: {},
  });
}

/** The number of live rows in each record table. */
export function countRows({ databaseDriver }: FakePlatform) {
  const count = (table: string) =>
    databaseDriver.connection
      .prepare(`SELECT count(*) FROM ${table} WHERE NOT deleted`)
      .pluck()
      .get();
  return {
    firearms: count("firearms"),
    documents: count("documents"),
    attachments: count("attachments"),
  };
}

export function listFiles(
  { fileStore }: FakePlatform,
  root: "documents" | "cache",
): string[] {
  return fileStore.listTree(fileStore.getUri(root, ""));
}
