import { randomBytes } from "node:crypto";

import { CancelledError } from "@/common/cancellation";
import { CHUNK_BYTE_COUNT } from "@/common/crypto/byteStream";
import { createFirearmTombstone } from "@/database/tombstones";
import { DiskFullError } from "@/platform/fileStore";

import {
  createAttachment,
  createRequest,
  exportBytes,
  PASSWORD,
  type Phone,
  saveCollection,
  saveRecords,
  startPhone,
} from "../../../../test/backup/backupPhone";
import { decryptBackup } from "../../../../test/backup/referenceFormat";
import { buildFirearm } from "../../../../test/support/records";

let phone: Phone;

beforeEach(async () => {
  phone = await startPhone();
});

const listCachedFiles = () =>
  phone.platform.fileStore.listTree("file:///cache");

async function exportManifest() {
  return decryptBackup(await exportBytes(phone), PASSWORD).manifest;
}

async function saveLargeAttachment() {
  const content = randomBytes(4 * CHUNK_BYTE_COUNT);
  await saveRecords(phone, {
    attachments: [await createAttachment(phone, content)],
  });
}

describe("the file", () => {
  it("starts with COLDRE and version 1", async () => {
    const bytes = await exportBytes(phone);

    expect(Buffer.from(bytes).toString("latin1", 0, 7)).toBe("COLDRE\x01");
  });

  it("holds the attachments in manifest order", async () => {
    await saveCollection(phone, "AB123");

    const { contents } = decryptBackup(await exportBytes(phone), PASSWORD);

    expect(contents.toString()).toBe("%PDF-1.7 AB123 %%EOFphoto of AB123");
  });

  it("has a new salt and nonce each time", async () => {
    const [first, second] = [
      await exportBytes(phone),
      await exportBytes(phone),
    ];

    expect(first.subarray(7, 23)).not.toEqual(second.subarray(7, 23));
    expect(first.subarray(23, 35)).not.toEqual(second.subarray(23, 35));
  });

  it("holds only the documented fields", async () => {
    await saveCollection(phone, "AB123");

    const manifest = await exportManifest();

    const listFields = ([record = {}]: object[]) =>
      Object.keys(record).sort().join(" ");
    expect(Object.keys(manifest)).toEqual([
      "firearms",
      "documents",
      "attachments",
    ]);
    expect(Object.values(manifest).map(listFields)).toEqual([
      "calibre createdAt deleted entityId id make model registrationNo serial source type updatedAt",
      "archived deleted entityId expiryDate firearmId id issueDate kind notes number source updatedAt",
      "deleted documentId id mime name sha256 sizeBytes updatedAt",
    ]);
  });

  it("holds no tombstone", async () => {
    await saveRecords(phone, {
      firearms: [createFirearmTombstone(buildFirearm())],
    });

    expect((await exportManifest()).firearms).toEqual([]);
  });
});

describe("attachments that cannot be read", () => {
  async function saveUndownloaded() {
    const attachment = await createAttachment(phone, Buffer.from("remote"));
    await saveRecords(phone, {
      attachments: [{ ...attachment, localPath: null, remoteKey: "key" }],
    });
    return attachment;
  }

  async function listOmissions() {
    const result = await phone.backup.exportBackup(createRequest());
    return result.status === "incomplete" ? result.omissions : [];
  }

  it("are downloaded first", async () => {
    const attachment = await saveUndownloaded();
    jest
      .spyOn(phone.mediaTransfer, "downloadMissing")
      .mockImplementation(() =>
        saveRecords(phone, { attachments: [attachment] }),
      );

    const { contents } = decryptBackup(await exportBytes(phone), PASSWORD);

    expect(contents.toString()).toBe("remote");
  });

  it("are all named, each with its cause, and no file is left", async () => {
    const { pdf, photo } = await saveCollection(phone, "AB123");
    const undownloaded = await saveUndownloaded();
    phone.attachmentStore.remove(pdf.localPath);
    phone.platform.fileStore.writeFile(
      `file:///documents/attachments/${photo.localPath}`,
      randomBytes(42),
    );

    expect(await listOmissions()).toMatchObject([
      { attachment: { id: pdf.id }, cause: "damaged" },
      { attachment: { id: photo.id }, cause: "damaged" },
      { attachment: { id: undownloaded.id }, cause: "notDownloaded" },
    ]);
    expect(listCachedFiles()).toEqual([]);
  });

  it("include a file that does not match its SHA-256, which a restore would refuse", async () => {
    const attachment = await createAttachment(phone, Buffer.from("scan"), {
      sha256: "0".repeat(64),
    });
    await saveRecords(phone, { attachments: [attachment] });

    expect(await listOmissions()).toEqual([{ attachment, cause: "damaged" }]);
  });

  it("are left out once the user accepts", async () => {
    const { pdf, photo } = await saveCollection(phone, "AB123");
    await saveUndownloaded();
    const acceptedOmissions = await listOmissions();

    const bytes = await exportBytes(phone, PASSWORD, acceptedOmissions);

    const { manifest } = decryptBackup(bytes, PASSWORD);
    expect(manifest.attachments).toMatchObject([
      { id: pdf.id },
      { id: photo.id },
    ]);
  });
});

it("reports rising progress up to 100%", async () => {
  await saveLargeAttachment();
  const onProgress = jest.fn();

  await phone.backup.exportBackup({ ...createRequest(), onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([25, 50, 75, 100]);
});

describe("the temporary file", () => {
  it("is removed when the export is cancelled midway", async () => {
    await saveLargeAttachment();
    const controller = new AbortController();

    const exporting = phone.backup.exportBackup({
      password: PASSWORD,
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(exporting).rejects.toThrow(CancelledError);
    expect(listCachedFiles()).toEqual([]);
    expect(phone.platform.fileStore.openHandleCount).toBe(0);
  });

  it("is removed when the disk fills up", async () => {
    await saveLargeAttachment();
    phone.platform.fileStore.capacityBytes = 6 * CHUNK_BYTE_COUNT;

    await expect(exportBytes(phone)).rejects.toThrow(DiskFullError);

    expect(listCachedFiles()).toEqual([]);
  });

  it("is removed at the next start-up", async () => {
    await phone.backup.exportBackup(createRequest());
    expect(listCachedFiles()).toHaveLength(1);

    await startPhone(phone.platform);

    expect(listCachedFiles()).toEqual([]);
  });
});
