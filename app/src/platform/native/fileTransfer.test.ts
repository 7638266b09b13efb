import { File, Paths } from "expo-file-system";

import { createFileTransfer } from "./fileTransfer";

const file = new File(Paths.cache, "downloads/file");
const request = {
  url: "https://api.invalid/media/key",
  fileUri: file.uri,
  headers: {},
};

afterEach(() => jest.restoreAllMocks());

it.each([
  ["iOS", "Unable to download a file: response has status 401"],
  [
    "Android",
    "Call to function 'FileSystem.downloadFileAsync' has been rejected.\n→ Caused by: Unable to download a file: response has status: 401",
  ],
])(
  "resolves to the status that %s reports in its message",
  async (_platform, message) => {
    jest.spyOn(File, "downloadFileAsync").mockRejectedValue(new Error(message));
    expect(await createFileTransfer().download(request)).toBe(401);
  },
);

it("removes the partial file of an interrupted download", async () => {
  jest.spyOn(File, "downloadFileAsync").mockImplementation(async () => {
    file.create();
    throw new Error("unexpected end of stream");
  });
  await expect(createFileTransfer().download(request)).rejects.toThrow(
    "end of stream",
  );
  expect(file.exists).toBe(false);
});
