import { File, Paths } from "expo-file-system";

import { DiskFullError } from "../fileStore";

import { createFileStore } from "./fileStore";

// These tests run the library's JavaScript over the in-memory native module that it ships for Jest.
const fileStore = createFileStore();
const uri = fileStore.getUri(
  "documents",
  "root/nested/Guia de tráfego (1).pdf",
);

async function writeFile(fileUri: string, ...chunks: number[][]) {
  const writer = fileStore.openWriter(fileUri);
  for (const chunk of chunks) await writer.write(Uint8Array.from(chunk));
  writer.close();
}

const readFile = async (fileUri: string) => [
  ...(await fileStore.openReader(fileUri).read(100)),
];

function failWritesWith(message: string) {
  const handle = { writeBytes: () => Promise.reject(new Error(message)) };
  jest.spyOn(File.prototype, "open").mockReturnValue(handle as never);
}

afterEach(() => {
  jest.restoreAllMocks();
  fileStore.remove(fileStore.getUri("documents", "root"));
});

it("appends chunks to a file in a directory that did not exist", async () => {
  await writeFile(uri, [1, 2], [3]);
  expect(await readFile(uri)).toEqual([1, 2, 3]);
});

it("truncates an existing file", async () => {
  await writeFile(uri, [1, 2, 3]);
  await writeFile(uri, [4]);
  expect(await readFile(uri)).toEqual([4]);
});

it("lists names without their URI encoding", async () => {
  await writeFile(uri);
  expect(fileStore.list(fileStore.getUri("documents", "root/nested"))).toEqual([
    "Guia de tráfego (1).pdf",
  ]);
});

it("lists a missing directory as empty", () => {
  expect(fileStore.list(fileStore.getUri("cache", "missing"))).toEqual([]);
});

it("moves a file into a directory that did not exist", async () => {
  const destinationUri = fileStore.getUri("documents", "root/other/moved");
  await writeFile(uri, [1]);
  await fileStore.move(uri, destinationUri);
  expect(
    [uri, destinationUri].map((fileUri) => fileStore.exists(fileUri)),
  ).toEqual([false, true]);
});

it("removes a directory tree", async () => {
  await writeFile(uri, [1]);
  fileStore.remove(fileStore.getUri("documents", "root"));
  expect(fileStore.exists(uri)).toBe(false);
});

it("recognizes a full disk by Android's message", async () => {
  failWritesWith("write failed: ENOSPC (No space left on device)");
  await expect(writeFile(uri, [1])).rejects.toThrow(DiskFullError);
});

it("recognizes a full disk by the free space when the message is localized", async () => {
  failWritesWith("Não foi possível salvar o arquivo.");
  jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(4096);
  await expect(writeFile(uri, [1])).rejects.toThrow(DiskFullError);
});

it("passes on any other write error", async () => {
  failWritesWith("Permission denied");
  await expect(writeFile(uri, [1])).rejects.toThrow("Permission denied");
});
