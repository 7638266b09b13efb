import type { FakePlatform } from "../../../../test/fakes/createFakePlatform";
import { PDF_FILE, PHOTO_FILE } from "../../../../test/support/files";
import {
  createPlatform,
  listFiles,
  seedPhone,
} from "../../../../test/support/phone";
import { MAX_ATTACHMENT_BYTES } from "../domain/attachment";

let platform: FakePlatform;
beforeEach(() => {
  platform = createPlatform();
});

async function importFile(file: { name: string; bytes: Uint8Array }) {
  platform.filePicker.enqueue(file);
  return seedPhone(platform, (services) =>
    services.attachmentImporter.importAttachment("files"),
  );
}

const padFile = (file: typeof PDF_FILE, sizeBytes: number) => ({
  ...file,
  bytes: Buffer.concat([file.bytes], sizeBytes),
});

test("a PDF of exactly 20 MB is accepted", async () => {
  expect(
    await importFile(padFile(PDF_FILE, MAX_ATTACHMENT_BYTES)),
  ).toMatchObject({ file: { sizeBytes: MAX_ATTACHMENT_BYTES } });
});

test.each([
  ["tooLarge", padFile(PDF_FILE, MAX_ATTACHMENT_BYTES + 1)],
  ["unsupported", { name: "guia.pdf", bytes: Buffer.from("<html>") }],
  ["unreadable", { name: "guia.pdf", bytes: new Uint8Array() }],
])("a file that is %s is refused and leaves nothing", async (cause, file) => {
  expect(await importFile(file)).toEqual({ status: "failed", cause });
  expect(platform.fileStore.listTree()).toEqual([]);
});

test("a full disk is named, and leaves nothing", async () => {
  platform.fileStore.capacityBytes = PDF_FILE.bytes.length + 1;

  expect(await importFile(PDF_FILE)).toEqual({
    status: "failed",
    cause: "diskFull",
  });
  expect(platform.fileStore.listTree()).toEqual([]);
});

test("an image that cannot be decoded is unreadable", async () => {
  platform.imageEncoder.output = new Error("Decoding failed");

  expect(await importFile(PHOTO_FILE)).toEqual({
    status: "failed",
    cause: "unreadable",
  });
});

test("the content decides the type, whatever the name", async () => {
  expect(await importFile({ ...PDF_FILE, name: "download.bin" })).toMatchObject(
    { file: { mime: "pdf", name: "download.pdf" } },
  );
});

test("a HEIC photo is stored as a JPEG of at most 2,000 px", async () => {
  const result = await importFile({
    name: "IMG_1.HEIC",
    bytes: Buffer.from("\0\0\0\x18ftypheic"),
  });

  expect(result).toMatchObject({ file: { mime: "jpeg", name: "IMG_1.jpg" } });
  expect(platform.imageEncoder.calls).toMatchObject([{ maxSidePx: 2000 }]);
});

test("the size limit applies to a photo after it is resized", async () => {
  platform.imageEncoder.output = PHOTO_FILE.bytes;

  expect(
    await importFile(padFile(PHOTO_FILE, MAX_ATTACHMENT_BYTES + 1)),
  ).toMatchObject({ status: "imported" });
});

test("no plaintext copy stays in the cache", async () => {
  await importFile(PHOTO_FILE);

  expect(listFiles(platform, "cache")).toEqual([]);
});
