import { hash, randomUUID } from "node:crypto";

import { DamagedFileError } from "@/common/crypto/byteStream";
import { MAX_ATTACHMENT_BYTES } from "@/features/attachments/domain/attachment";

import {
  createBackupOf,
  listStoredFiles,
  PASSWORD,
  type Phone,
  readCollection,
  readFixture,
  restoreBytes,
  saveCollection,
  startPhone,
} from "../../../../test/backup/backupPhone";
import { cacheDerivedKeys } from "../../../../test/backup/cacheDerivedKeys";
import {
  encodePlaintext,
  encryptBackup,
} from "../../../../test/backup/referenceFormat";
import { createFakePlatform } from "../../../../test/fakes/createFakePlatform";

import { NewerFormatError } from "./backupFormat";

const CONTENT = Buffer.from("%PDF-1.7 %%EOF");
const UPDATED_AT = "2026-05-04T10:00:00Z";

const firearm = {
  id: randomUUID(),
  type: "revolver",
  serial: "KL204417",
  updatedAt: UPDATED_AT,
};
const document = { id: randomUUID(), kind: "craf", updatedAt: UPDATED_AT };
const attachment = {
  id: "7d9f0c52-3a41-4e0b-9d57-1f2a3b4c5d6e",
  documentId: document.id,
  mime: "pdf",
  sizeBytes: CONTENT.length,
  sha256: hash("sha256", CONTENT),
};

let phone: Phone;

beforeEach(async () => {
  phone = await startPhone({
    ...createFakePlatform(),
    cryptography: cacheDerivedKeys(),
  });
});

function restoreManifest(changes = {}, contents = [CONTENT]): Promise<void> {
  const manifest = {
    firearms: [firearm],
    documents: [document],
    attachments: [attachment],
    ...changes,
  };
  return restoreBytes(
    phone,
    encryptBackup(encodePlaintext(manifest, contents), PASSWORD),
  );
}

it("restores the committed version 1 file", async () => {
  await restoreBytes(phone, readFixture());

  const { firearms, documents, attachments } = await readCollection(phone);
  expect(firearms.map(({ serial }) => serial)).toEqual([
    "ACB482913",
    "KL204417",
  ]);
  expect(documents.map(({ kind }) => kind)).toEqual(["craf", "transit", "cr"]);
  expect(
    attachments.map(({ name, content }) => [name, content.slice(0, 3)]),
  ).toEqual([
    ["guia-de-tráfego.pdf", "%PD"],
    ["craf.jpg", "\xff\xd8\xff"],
  ]);
});

describe("a file from another writer", () => {
  it("restores with only the required fields", async () => {
    await restoreManifest();

    const updatedAt = "2026-05-04T10:00:00.000Z";
    expect(await readCollection(phone)).toMatchObject({
      firearms: [
        { make: "", source: "manual", createdAt: updatedAt, updatedAt },
      ],
      documents: [
        { firearmId: null, expiryDate: null, entityId: null, archived: false },
      ],
      attachments: [
        { name: "7d9f0c52.pdf", updatedAt, content: CONTENT.toString() },
      ],
    });
  });

  it("has its ids and instants normalized", async () => {
    await restoreManifest({
      firearms: [
        {
          ...firearm,
          id: firearm.id.toUpperCase(),
          updatedAt: "2026-05-04T07:00:00.123456-03:00",
        },
      ],
    });

    expect(phone.repository.firearms.find(firearm.id)?.updatedAt).toBe(
      "2026-05-04T10:00:00.123Z",
    );
  });

  it("cannot set a path or a server key", async () => {
    const path = "../../SQLite/coldre.db";

    await restoreManifest({
      attachments: [
        { ...attachment, name: path, localPath: path, remoteKey: path },
      ],
    });

    expect(listStoredFiles(phone)).toEqual([
      expect.stringMatching(
        /^file:\/\/\/documents\/attachments\/[\da-f-]{36}$/,
      ),
    ]);
    expect(
      phone.repository.attachments.find(attachment.id)?.remoteKey,
    ).toBeNull();
  });

  it("cannot set the plan or the PIN", async () => {
    const secrets = new Map(phone.platform.secureStore.values);

    await restoreManifest({ settings: { plan: "premium", pinHash: "00" } });

    expect(phone.platform.secureStore.values).toEqual(secrets);
  });
});

describe("a refused file", () => {
  let collection: unknown;
  let storedFiles: string[];

  beforeEach(async () => {
    await saveCollection(phone, "OLD1");
    collection = await readCollection(phone);
    storedFiles = listStoredFiles(phone);
  });

  afterEach(async () => {
    expect(await readCollection(phone)).toEqual(collection);
    expect(listStoredFiles(phone)).toEqual(storedFiles);
    expect(phone.platform.fileStore.openHandleCount).toBe(0);
  });

  it("has any one byte flipped", async () => {
    const bytes = await createBackupOf("NEW1");
    const versionIndex = 6;

    for (const [index, byte] of bytes.entries()) {
      for (const mask of [0x01, 0xff]) {
        const isNewer = index === versionIndex && mask === 0xff;
        await expect(
          restoreBytes(phone, bytes.with(index, byte ^ mask)),
        ).rejects.toThrow(isNewer ? NewerFormatError : DamagedFileError);
      }
    }
  });

  it("is truncated at any length", async () => {
    const bytes = await createBackupOf("NEW1");

    for (const length of bytes.keys()) {
      await expect(
        restoreBytes(phone, bytes.subarray(0, length)),
      ).rejects.toThrow(DamagedFileError);
    }
  });

  it("has a byte appended", async () => {
    const bytes = Buffer.concat([await createBackupOf("NEW1"), Buffer.of(0)]);

    await expect(restoreBytes(phone, bytes)).rejects.toThrow(DamagedFileError);
  });

  it("is not a backup", async () => {
    await expect(restoreBytes(phone, CONTENT)).rejects.toThrow(
      DamagedFileError,
    );
  });

  it("has a newer version", async () => {
    await expect(
      restoreBytes(phone, encryptBackup(CONTENT, PASSWORD, 2)),
    ).rejects.toThrow(NewerFormatError);
  });

  it.each([
    ["above the limit", [0xff, 0xff, 0xff, 0xff], /exceeds/],
    ["beyond the end of the file", [0, 0, 1, 0], /remain/],
  ])("declares a manifest length %s", async (_position, length, message) => {
    const bytes = encryptBackup(Buffer.from(length), PASSWORD);

    await expect(restoreBytes(phone, bytes)).rejects.toThrow(message);
  });

  it("holds an attachment above 20 MB", async () => {
    const content = Buffer.alloc(MAX_ATTACHMENT_BYTES + 1);
    const attachments = [
      {
        ...attachment,
        sizeBytes: content.length,
        sha256: hash("sha256", content),
      },
    ];

    await expect(restoreManifest({ attachments }, [content])).rejects.toThrow(
      DamagedFileError,
    );
  });

  it("repeats a SHA-256 for different content", async () => {
    const attachments = [attachment, { ...attachment, id: randomUUID() }];

    await expect(
      restoreManifest({ attachments }, [CONTENT, Buffer.alloc(CONTENT.length)]),
    ).rejects.toThrow(DamagedFileError);
  });

  it.each([
    ["no firearms array", { firearms: undefined }],
    ["a duplicate id", { firearms: [firearm, firearm] }],
    ["a tombstone", { firearms: [{ ...firearm, deleted: true }] }],
    ["an unknown type", { firearms: [{ ...firearm, type: "cannon" }] }],
    [
      "an impossible date",
      { documents: [{ ...document, expiryDate: "2027-02-30" }] },
    ],
    ["a path as an id", { attachments: [{ ...attachment, id: "../key" }] }],
    [
      "a wrong SHA-256",
      { attachments: [{ ...attachment, sha256: "0".repeat(64) }] },
    ],
    ["a negative size", { attachments: [{ ...attachment, sizeBytes: -1 }] }],
    [
      "a size beyond the end of the file",
      { attachments: [{ ...attachment, sizeBytes: 1000 }] },
    ],
    ["bytes that no attachment declares", { attachments: [] }],
  ])("has a valid tag but %s", async (_fault, changes) => {
    await expect(restoreManifest(changes)).rejects.toThrow(DamagedFileError);
  });
});
