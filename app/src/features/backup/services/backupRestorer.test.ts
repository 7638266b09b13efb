import { randomBytes, randomUUID } from "node:crypto";

import { CancelledError } from "@/common/cancellation";
import { CHUNK_BYTE_COUNT, DamagedFileError } from "@/common/crypto/byteStream";
import { MAX_ATTACHMENT_BYTES } from "@/features/attachments/domain/attachment";
import { DiskFullError } from "@/platform/fileStore";

import {
  createAttachment,
  createBackupOf,
  exportBytes,
  listStoredFiles,
  PASSWORD,
  type Phone,
  PICKED_URI,
  readCollection,
  restoreBytes,
  saveCollection,
  saveRecords,
  stageBytes,
  startPhone,
} from "../../../../test/backup/backupPhone";
import { buildDocument, buildFirearm } from "../../../../test/support/records";

let oldPhone: Phone;
let newPhone: Phone;

beforeEach(async () => {
  [oldPhone, newPhone] = [await startPhone(), await startPhone()];
});

async function transferCollection(): Promise<void> {
  await restoreBytes(newPhone, await exportBytes(oldPhone));
}

async function exportLargeBackup(): Promise<Uint8Array> {
  const createLarge = () =>
    createAttachment(oldPhone, randomBytes(2 * CHUNK_BYTE_COUNT));
  await saveRecords(oldPhone, {
    attachments: [await createLarge(), await createLarge()],
  });
  return exportBytes(oldPhone);
}

describe("a round trip", () => {
  it("returns each of 512 documents and its attachment", async () => {
    const documents = Array.from({ length: 512 }, (_, index) =>
      buildDocument({ number: String(index) }),
    );
    const attachments = await Promise.all(
      documents.map(({ id }, index) =>
        createAttachment(oldPhone, randomBytes(index), { documentId: id }),
      ),
    );
    await saveRecords(oldPhone, { documents, attachments });

    await transferCollection();

    const restored = await readCollection(newPhone);
    expect(restored.attachments).toHaveLength(512);
    expect(restored).toEqual(await readCollection(oldPhone));
  });

  it("keeps club origins, archived documents and children that synced before their parent", async () => {
    const origin = { source: "club" as const, entityId: randomUUID() };
    await saveRecords(oldPhone, {
      firearms: [buildFirearm(origin)],
      documents: [
        buildDocument({ ...origin, archived: true }),
        buildDocument({ firearmId: randomUUID() }),
      ],
      attachments: [await createAttachment(oldPhone, Buffer.from("orphan"))],
    });

    await transferCollection();

    expect(await readCollection(newPhone)).toEqual(
      await readCollection(oldPhone),
    );
  });

  it("keeps unusual text and dates unchanged", async () => {
    await saveRecords(oldPhone, {
      firearms: [
        buildFirearm({
          make: "",
          model: "🎯".repeat(80),
          serial: ' "c\u0327\\ ',
        }),
      ],
      documents: [
        buildDocument({
          notes: "line\r\n\t\u2028".repeat(250),
          issueDate: "0202-01-01",
          expiryDate: "9999-12-31",
        }),
        buildDocument({ number: "", issueDate: null, expiryDate: null }),
      ],
    });

    await transferCollection();

    expect(await readCollection(newPhone)).toEqual(
      await readCollection(oldPhone),
    );
  });

  it("shares a file again between the attachments that shared it", async () => {
    const attachment = await createAttachment(oldPhone, Buffer.from("permit"));
    await saveRecords(oldPhone, {
      attachments: [attachment, { ...attachment, id: randomUUID() }],
    });

    await transferCollection();

    expect(await readCollection(newPhone)).toEqual(
      await readCollection(oldPhone),
    );
    expect(listStoredFiles(newPhone)).toHaveLength(1);
  });

  it("holds a 20 MB attachment in memory only one chunk at a time", async () => {
    await saveRecords(oldPhone, {
      attachments: [
        await createAttachment(oldPhone, new Uint8Array(MAX_ATTACHMENT_BYTES)),
      ],
    });
    const chunkSizes = [oldPhone, newPhone].map(recordChunkSizes);

    await transferCollection();

    expect(chunkSizes.map((sizes) => Math.max(...sizes))).toEqual([
      CHUNK_BYTE_COUNT,
      CHUNK_BYTE_COUNT,
    ]);
  });
});

/** The size of each read and write of the phone's file store from now on. */
function recordChunkSizes({ platform: { fileStore } }: Phone): number[] {
  const sizes: number[] = [];
  const openReader = fileStore.openReader.bind(fileStore);
  const openWriter = fileStore.openWriter.bind(fileStore);
  fileStore.openReader = (uri) => {
    const reader = openReader(uri);
    return {
      ...reader,
      read: (byteCount) => {
        sizes.push(byteCount);
        return reader.read(byteCount);
      },
    };
  };
  fileStore.openWriter = (uri) => {
    const writer = openWriter(uri);
    return {
      ...writer,
      write: (bytes) => {
        sizes.push(bytes.length);
        return writer.write(bytes);
      },
    };
  };
  return sizes;
}

describe("the password", () => {
  it.each([
    [
      "accents, spaces and emoji",
      " Caça e tiro nº 1 🎯 ",
      " Caça e tiro nº 1 🎯 ",
    ],
    [
      "accents that another keyboard decomposes",
      "muni\u00e7\u00e3o 2027",
      "munic\u0327a\u0303o 2027",
    ],
  ])("may have %s", async (_content, exportPassword, restorePassword) => {
    await saveCollection(oldPhone, "AB123");

    await restoreBytes(
      newPhone,
      await exportBytes(oldPhone, exportPassword),
      restorePassword,
    );

    expect(await readCollection(newPhone)).toEqual(
      await readCollection(oldPhone),
    );
  });

  it.each(["wrong", "Secret123", "secret123 "])(
    "is refused as %j",
    async (password) => {
      await expect(
        restoreBytes(newPhone, await exportBytes(oldPhone), password),
      ).rejects.toThrow(DamagedFileError);
    },
  );
});

describe("staging", () => {
  it("changes no record", async () => {
    await saveCollection(newPhone, "OLD1");
    const before = await readCollection(newPhone);

    await stageBytes(newPhone, await createBackupOf("NEW1"));

    expect(await readCollection(newPhone)).toEqual(before);
  });

  it("writes no plaintext", async () => {
    await stageBytes(newPhone, await createBackupOf("NEW1"));

    const stored = listStoredFiles(newPhone).map((uri) =>
      newPhone.platform.fileStore.readFile(uri),
    );
    expect(stored).toHaveLength(2);
    expect(Buffer.concat(stored).includes("NEW1")).toBe(false);
  });

  it("leaves no file when it is disposed", async () => {
    const staged = await stageBytes(newPhone, await createBackupOf("NEW1"));

    await staged.dispose();

    expect(listStoredFiles(newPhone)).toEqual([]);
  });

  it("leaves no file when it is cancelled midway", async () => {
    newPhone.platform.fileStore.writeFile(
      PICKED_URI,
      await exportLargeBackup(),
    );
    const controller = new AbortController();

    const staging = newPhone.backup.stageRestore({
      uri: PICKED_URI,
      password: PASSWORD,
      signal: controller.signal,
      onProgress: (percent) => percent > 60 && controller.abort(),
    });

    await expect(staging).rejects.toThrow(CancelledError);
    expect(listStoredFiles(newPhone)).toEqual([]);
  });

  it("leaves no file when the disk fills up", async () => {
    const bytes = await exportLargeBackup();
    newPhone.platform.fileStore.capacityBytes = 1.75 * bytes.length;

    await expect(stageBytes(newPhone, bytes)).rejects.toThrow(DiskFullError);

    expect(listStoredFiles(newPhone)).toEqual([]);
  });
});
