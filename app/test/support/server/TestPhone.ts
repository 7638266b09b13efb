import { createHash } from "node:crypto";

import { createServices, type Services } from "@/app/createServices";
import { openStorage } from "@/app/openStorage";
import { createI18n } from "@/common/i18n/createI18n";
import type { Attachment } from "@/features/attachments/domain/attachment";
import type { DocumentFields } from "@/features/documents/domain/document";
import type { FirearmFields } from "@/features/firearms/domain/firearm";
import { loadPreferences } from "@/features/settings/services/preferences";

import { createFakePlatform, type FakePlatform } from "../../fakes/createFakePlatform";
import { addDocument, addFirearm, PIN } from "../phone";

import { NetworkProxy } from "./NetworkProxy";
import { createEmail, signIn } from "./testServer";

const BACKUP_PASSWORD = "secret123";

interface DocumentSeed extends Partial<DocumentFields> {
  firearmId?: string;
  pdf?: Uint8Array;
}

async function createStoppedServices(platform: FakePlatform): Promise<Services> {
  return createServices({
    platform,
    storage: await openStorage(platform),
    i18n: createI18n("en"),
    preferences: await loadPreferences(platform.keyValueStore),
  });
}

export function createPdf(text: string): Uint8Array {
  return Buffer.from(`%PDF-1.4\n% ${text}\n%%EOF\n`);
}

export function hashBytes(bytes: Uint8Array): string {
  return createHash("sha256").update(bytes).digest("hex");
}

function requireRow<Row>(row: Row | undefined): Row {
  if (!row) throw new Error("The phone has no record with that id");
  return row;
}

const openPhones = new Set<TestPhone>();

/** Call it in `afterEach`. */
export function closePhones(): void {
  openPhones.forEach((phone) => phone.close());
  openPhones.clear();
}

/** The app's real services on a fake device, without a user interface. It syncs only when told to, until `start`. */
export class TestPhone {
  private stopServices?: () => void;

  private constructor(
    readonly platform: FakePlatform,
    readonly network: NetworkProxy,
    public services: Services,
  ) {}

  static async create(): Promise<TestPhone> {
    const platform = createFakePlatform();
    const network = await NetworkProxy.start();
    platform.apiUrl = network.url;
    const phone = new TestPhone(platform, network, await createStoppedServices(platform));
    openPhones.add(phone);
    return phone;
  }

  /** A phone signed in to a new account, whose store holds a Premium subscription. */
  static async createPremium(): Promise<TestPhone> {
    const phone = await TestPhone.create();
    phone.platform.billing.grant("premium");
    await phone.signIn(createEmail());
    await phone.sync();
    return phone;
  }

  /** Another phone of the same account, after its first sync. */
  async createPeer(): Promise<TestPhone> {
    const phone = await TestPhone.create();
    await phone.signIn(this.email);
    await phone.sync();
    return phone;
  }

  get email(): string {
    return requireRow(this.services.account.store.getState().user ?? undefined).email;
  }

  get records() {
    return this.services.repository.listLive();
  }

  get syncState() {
    return this.services.sync.store.getState();
  }

  start(): void {
    this.stopServices = this.services.start();
  }

  stop(): void {
    this.stopServices?.();
  }

  async restart(): Promise<void> {
    this.stop();
    // Storage with records does not open without a PIN.
    if (!(await this.platform.secureStore.get("pin"))) await this.services.pin.setPin(PIN);
    this.services = await createStoppedServices(this.platform);
  }

  close(): void {
    this.stop();
    this.network.close();
  }

  signIn(email: string) {
    return signIn(this.services.account, email);
  }

  /** Syncs records, then files, and throws if the records did not sync. */
  async sync(): Promise<void> {
    const failure = await this.services.sync.syncNow();
    if (failure) throw new Error(`Sync failed with ${failure}`);
    await this.services.mediaTransfer.transferWaiting();
  }

  getFirearm(id: string) {
    return requireRow(this.services.repository.firearms.find(id));
  }

  getDocument(id: string) {
    return requireRow(this.services.repository.documents.find(id));
  }

  getAttachmentOf(documentId: string): Attachment {
    return requireRow(this.services.repository.listAttachmentsOf(documentId)[0]);
  }

  addFirearm(fields?: Partial<FirearmFields>): Promise<string> {
    return addFirearm(this.services, fields);
  }

  async editFirearm(id: string, fields: Partial<FirearmFields>): Promise<void> {
    const original = this.getFirearm(id);
    await this.services.firearms.saveFirearm({ original, fields: { ...original, ...fields } });
  }

  deleteFirearm(id: string): Promise<void> {
    return this.services.firearms.deleteFirearm(this.getFirearm(id));
  }

  addDocument({ pdf, ...fields }: DocumentSeed = {}): Promise<string> {
    const files = pdf ? [{ name: "permit.pdf", bytes: pdf }] : [];
    return addDocument(this.services, { ...fields, files });
  }

  editDocument(id: string, fields: Partial<DocumentFields>): Promise<void> {
    return this.services.recordWriter.saveEdits(() => ({ documents: [{ ...this.getDocument(id), ...fields }] }));
  }

  deleteDocument(id: string): Promise<void> {
    return this.services.documents.deleteDocument(this.getDocument(id));
  }

  /** The SHA-256 of the decrypted file, or null if the file is not on the phone. */
  async hashFile({ localPath }: Attachment): Promise<string | null> {
    if (!localPath) return null;
    const copy = await this.services.attachmentStore.openCopy(localPath, "copy");
    const sha256 = hashBytes(this.platform.fileStore.readFile(copy.uri));
    copy.dispose();
    return sha256;
  }

  /** Leaves out the files that the phone cannot get. */
  async exportBackup(): Promise<Uint8Array> {
    const request = { password: BACKUP_PASSWORD, ...createTaskControl() };
    let result = await this.services.backup.exportBackup(request);
    while (result.status === "incomplete") {
      result = await this.services.backup.exportBackup({ ...request, acceptedOmissions: result.omissions });
    }
    const bytes = this.platform.fileStore.readFile(result.backup.uri);
    result.backup.dispose();
    return bytes;
  }

  async restoreBackup(bytes: Uint8Array): Promise<void> {
    const uri = this.platform.fileStore.getUri("cache", "picked.coldre");
    this.platform.fileStore.writeFile(uri, bytes);
    const staged = await this.services.backup.stageRestore({ uri, password: BACKUP_PASSWORD, ...createTaskControl() });
    await staged.commit().finally(() => staged.dispose());
  }
}

function createTaskControl() {
  return { signal: new AbortController().signal, onProgress: () => undefined };
}

/** Two synced phones of one Premium account. */
export async function createPhonePair(): Promise<[TestPhone, TestPhone]> {
  const first = await TestPhone.createPremium();
  return [first, await first.createPeer()];
}

export async function syncInOrder(...phones: TestPhone[]): Promise<void> {
  for (const phone of phones) await phone.sync();
}
