import { Directory, File, Paths } from "expo-file-system";

import { createFileExporter } from "./fileExporter";

jest.mock("expo-sharing", () => ({}));

const source = new File(Paths.cache, "backup.coldre");
const directory = new Directory(Paths.document, "chosen");
const saveSource = () =>
  createFileExporter().saveToDirectory(source.uri, "application/octet-stream");

beforeEach(async () => {
  await source.write("new");
  directory.create();
  jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue(directory);
});

afterEach(() => {
  jest.restoreAllMocks();
  directory.delete();
});

it("copies the file under its own name", async () => {
  expect(await saveSource()).toBe(true);
  expect(await new File(directory, "backup.coldre").text()).toBe("new");
});

it("keeps an earlier file of the same name", async () => {
  await new File(directory, "backup.coldre").write("old");
  await saveSource();
  expect(await new File(directory, "backup.coldre").text()).toBe("old");
  expect(directory.list().map(({ name }) => name)).toContain("backup-2.coldre");
});

it("leaves no partial file when the copy fails", async () => {
  source.delete();
  await expect(saveSource()).rejects.toThrow("does not exist");
  expect(directory.list()).toEqual([]);
});

it.each([
  ["iOS", "File picking was cancelled by the user"],
  ["Android", "The file picker was cancelled by the user"],
])("resolves to false on a cancellation on %s", async (_platform, message) => {
  jest
    .spyOn(Directory, "pickDirectoryAsync")
    .mockRejectedValue(new Error(message));
  expect(await saveSource()).toBe(false);
});
