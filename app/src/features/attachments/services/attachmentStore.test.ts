import nodeCrypto from "node:crypto";

import { CHUNK_BYTE_COUNT, DamagedFileError } from "@/common/crypto/byteStream";
import { DiskFullError } from "@/platform/fileStore";

import { FakeFileStore } from "../../../../test/fakes/FakeFileStore";

import { createAttachmentStore } from "./attachmentStore";

const SOURCE_URI = "file:///picker/source";
const CONTENT = Buffer.from("%PDF-1.7 serial AB123 %%EOF");

function createStore(fileStore = new FakeFileStore()) {
  const store = createAttachmentStore({
    fileStore,
    cryptography: nodeCrypto,
    dataKey: nodeCrypto.randomBytes(32),
  });
  function importBytes(bytes: Uint8Array = CONTENT) {
    fileStore.writeFile(SOURCE_URI, bytes);
    return store.importFile(SOURCE_URI);
  }
  return { store, fileStore, importBytes };
}

const getStoredUri = (localPath: string) =>
  `file:///documents/attachments/${localPath}`;

describe("importFile", () => {
  it("reports the size and SHA-256 of the plaintext", async () => {
    const file = await createStore().importBytes();

    expect(file).toMatchObject({
      sizeBytes: CONTENT.length,
      sha256: nodeCrypto.hash("sha256", CONTENT),
    });
  });

  it("stores no plaintext", async () => {
    const { fileStore, importBytes } = createStore();

    const { localPath } = await importBytes();

    const stored = Buffer.from(fileStore.readFile(getStoredUri(localPath)));
    expect(stored.includes("AB123")).toBe(false);
  });

  it("encrypts the same content differently each time", async () => {
    const { fileStore, importBytes } = createStore();

    const first = await importBytes();
    const second = await importBytes();

    expect(fileStore.readFile(getStoredUri(first.localPath))).not.toEqual(
      fileStore.readFile(getStoredUri(second.localPath)),
    );
  });

  it("leaves only the source when the disk fills up", async () => {
    const { fileStore, importBytes } = createStore();
    fileStore.capacityBytes = 4.5 * CHUNK_BYTE_COUNT;

    await expect(
      importBytes(new Uint8Array(3 * CHUNK_BYTE_COUNT)),
    ).rejects.toThrow(DiskFullError);

    expect(fileStore.listTree()).toEqual([SOURCE_URI]);
    expect(fileStore.openHandleCount).toBe(0);
  });
});

describe("openCopy", () => {
  it.each([0, 1, CHUNK_BYTE_COUNT, 2 * CHUNK_BYTE_COUNT + 1])(
    "decrypts a file of %i bytes",
    async (sizeBytes) => {
      const { store, fileStore, importBytes } = createStore();
      const content = nodeCrypto.randomBytes(sizeBytes);
      const { localPath } = await importBytes(content);

      const copy = await store.openCopy(localPath, "craf.pdf");

      expect(content.equals(fileStore.readFile(copy.uri))).toBe(true);
    },
  );

  it.each([
    ["Guia de tráfego (2).pdf", "Guia de tráfego (2).pdf"],
    ["../../documents/key.pdf", "_.._documents_key.pdf"],
    ["50%#?\u0000.jpg", "50____.jpg"],
    ["..", "document"],
    [".pdf", "document.pdf"],
    [`${"ç".repeat(196)}.pdf`, `${"ç".repeat(60)}.pdf`],
  ])("names a copy of %j %j", async (fileName, expectedName) => {
    const { store, importBytes } = createStore();
    const { localPath } = await importBytes();

    const { uri } = await store.openCopy(localPath, fileName);

    expect(uri.replace(/^file:\/\/\/cache\/decrypted\/[^/]+\//, "")).toBe(
      expectedName,
    );
  });

  it("keeps a copy when another with the same name is disposed", async () => {
    const { store, fileStore, importBytes } = createStore();
    const { localPath } = await importBytes();
    const first = await store.openCopy(localPath, "craf.pdf");
    const second = await store.openCopy(localPath, "craf.pdf");

    first.dispose();

    expect(fileStore.listTree("file:///cache")).toEqual([second.uri]);
  });

  it.each([
    [
      "altered",
      (bytes: Uint8Array) =>
        bytes.map((byte, index) => (index === 20 ? byte ^ 1 : byte)),
    ],
    ["truncated", (bytes: Uint8Array) => bytes.subarray(0, -1)],
    ["empty", () => new Uint8Array()],
  ])(
    "rejects a file that is %s, and leaves no copy",
    async (_state, damage) => {
      const { store, fileStore, importBytes } = createStore();
      const { localPath } = await importBytes();
      const uri = getStoredUri(localPath);
      fileStore.writeFile(uri, damage(fileStore.readFile(uri)));

      await expect(store.openCopy(localPath, "craf.pdf")).rejects.toThrow(
        DamagedFileError,
      );

      expect(fileStore.listTree("file:///cache")).toEqual([]);
    },
  );

  it("rejects a missing file", async () => {
    await expect(
      createStore().store.openCopy("missing", "craf.pdf"),
    ).rejects.toThrow(DamagedFileError);
  });

  it("rejects a file encrypted under another data key", async () => {
    const { fileStore, importBytes } = createStore();
    const { localPath } = await importBytes();

    await expect(
      createStore(fileStore).store.openCopy(localPath, "craf.pdf"),
    ).rejects.toThrow(DamagedFileError);
  });
});

describe("removal", () => {
  it("removeAllExcept keeps only the listed files", async () => {
    const { store, fileStore, importBytes } = createStore();
    const { localPath } = await importBytes();
    await importBytes();

    store.removeAllExcept(new Set([localPath]));

    expect(fileStore.listTree("file:///documents")).toEqual([
      getStoredUri(localPath),
    ]);
  });

  it("removeCopies removes a copy that is still being decrypted", async () => {
    const { store, fileStore, importBytes } = createStore();
    const { localPath } = await importBytes();

    const opening = store.openCopy(localPath, "craf.pdf");
    store.removeCopies();
    await opening;

    expect(fileStore.listTree("file:///cache")).toEqual([]);
  });
});
