import { randomUUID } from "node:crypto";
import fs from "node:fs";
import path from "node:path";

import type { Services } from "@/app/createServices";
import { launchApp } from "@/app/launchApp";
import { createRecordSet, type RecordSet } from "@/database/records";
import type { Attachment } from "@/features/attachments/domain/attachment";
import type { StoredFile } from "@/features/attachments/services/attachmentStore";
import type { Omission } from "@/features/backup/services/backupExporter";

import {
  createFakePlatform,
  type FakePlatform,
} from "../fakes/createFakePlatform";
import { listFiles, PIN } from "../support/phone";
import { buildDocument, buildFirearm } from "../support/records";

export const PASSWORD = "secret123";
export const PICKED_URI = "file:///picked/backup.coldre";

export const readFixture = (): Buffer =>
  fs.readFileSync(path.join(__dirname, "../fixtures/backup-v1.coldre"));

export const createRequest = (password = PASSWORD) => ({
  password,
  signal: new AbortController().signal,
  onProgress: () => undefined,
});

export type Phone = Services & { platform: FakePlatform };

/** Runs the app's real start-up, then stops its timers; the services stay usable. */
export async function startPhone(
  platform = createFakePlatform(),
): Promise<Phone> {
  const launch = await launchApp(platform);
  launch.stop();
  if (launch.status !== "ready")
    throw new Error(`Launch needs recovery: ${launch.cause}`);
  if (!platform.secureStore.values.has("pin"))
    await launch.services.pin.setPin(PIN);
  return { ...launch.services, platform };
}

/** Stores `content`, and returns an attachment that is not saved yet. */
export async function createAttachment(
  phone: Services,
  content: Uint8Array,
  values?: Partial<Omit<Attachment, "localPath">>,
): Promise<Attachment & StoredFile> {
  return {
    ...(await phone.attachmentStore.importStream((sink) =>
      sink.write(content),
    )),
    id: randomUUID(),
    documentId: randomUUID(),
    name: "craf.pdf",
    mime: "pdf",
    remoteKey: null,
    updatedAt: "2026-11-02T14:30:00.000Z",
    deleted: false,
    ...values,
  };
}

export function saveRecords(
  phone: Services,
  records: Partial<RecordSet>,
): Promise<void> {
  return phone.recordWriter.runExclusive((committer) =>
    committer.upsert(createRecordSet(records)),
  );
}

/** Saves a firearm and its CRAF, with a PDF and a photo whose contents name the serial. */
export async function saveCollection(phone: Services, serial: string) {
  const firearm = buildFirearm({
    serial,
    make: "Taurus",
    model: "G3",
    calibre: "9x19mm",
    registrationNo: "1482076",
  });
  const document = buildDocument({
    kind: "craf",
    firearmId: firearm.id,
    number: "0937145",
    issueDate: "2026-01-15",
    expiryDate: "2029-01-15",
    notes: "Segunda via",
  });
  const documentId = document.id;
  const pdf = await createAttachment(
    phone,
    Buffer.from(`%PDF-1.7 ${serial} %%EOF`),
    { documentId },
  );
  const photo = await createAttachment(
    phone,
    Buffer.from(`photo of ${serial}`),
    { documentId, name: "verso.jpg", mime: "jpeg" },
  );
  await saveRecords(phone, {
    firearms: [firearm],
    documents: [document],
    attachments: [pdf, photo],
  });
  return { firearm, document, pdf, photo };
}

export async function exportBytes(
  phone: Phone,
  password = PASSWORD,
  acceptedOmissions: Omission[] = [],
): Promise<Uint8Array> {
  const result = await phone.backup.exportBackup({
    ...createRequest(password),
    acceptedOmissions,
  });
  if (result.status !== "exported")
    throw new Error(`Export ended with status ${result.status}`);
  const bytes = phone.platform.fileStore.readFile(result.backup.uri);
  result.backup.dispose();
  return bytes;
}

/** The backup of another phone that holds `saveCollection`. */
export async function createBackupOf(serial: string): Promise<Uint8Array> {
  const phone = await startPhone();
  await saveCollection(phone, serial);
  return exportBytes(phone);
}

export function stageBytes(
  phone: Phone,
  bytes: Uint8Array,
  request = createRequest(),
) {
  phone.platform.fileStore.writeFile(PICKED_URI, bytes);
  return phone.backup.stageRestore({ ...request, uri: PICKED_URI });
}

export async function restoreBytes(
  phone: Phone,
  bytes: Uint8Array,
  password = PASSWORD,
): Promise<void> {
  const staged = await stageBytes(phone, bytes, createRequest(password));
  try {
    await staged.commit();
  } finally {
    await staged.dispose();
  }
}

export const listStoredFiles = (phone: Phone): string[] =>
  listFiles(phone.platform, "documents");

/** The live records, with each attachment's decrypted content in place of its `localPath`. */
export async function readCollection(phone: Services) {
  const records = phone.repository.listLive();
  const attachments = [];
  for (const { localPath, ...attachment } of records.attachments) {
    const chunks: Uint8Array[] = [];
    await phone.attachmentStore.decryptTo(localPath ?? "", {
      write: (bytes) => Promise.resolve(void chunks.push(bytes)),
    });
    attachments.push({
      ...attachment,
      content: Buffer.concat(chunks).toString("latin1"),
    });
  }
  return { ...records, attachments };
}
