import { Directory, File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { FileExporter } from "../fileExporter";

import { classifyWriteError } from "./diskSpace";

const CHUNK_BYTES = 1024 * 1024;

export function createFileExporter(): FileExporter {
  return {
    // Given a type, iOS can stage a second, decrypted copy; the extension is enough there.
    share: (uri, mimeType) =>
      shareAsync(uri, Platform.OS === "android" ? { mimeType } : {}),
    async saveToDirectory(uri, mimeType) {
      const directory = await pickDirectory();
      if (!directory) return false;
      const source = new File(uri);
      const name = findUnusedName(directory, source.name);
      const destination = directory.createFile(name, mimeType);
      try {
        await copyContent(source, destination);
        return true;
      } catch (error) {
        const failure = classifyWriteError(error);
        destination.delete();
        throw failure;
      }
    },
  };
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    // The error codes differ between the platforms; this part of the message does not.
    if (String(error).includes("cancelled by the user")) return null;
    throw error;
  }
}

/** An earlier export of the same name is kept. */
function findUnusedName(directory: Directory, fileName: string): string {
  const usedNames = new Set(directory.list().map((entry) => entry.name));
  const { name, ext } = Paths.parse(fileName);
  let candidate = fileName;
  for (let index = 2; usedNames.has(candidate); index += 1) {
    candidate = `${name}-${index}${ext}`;
  }
  return candidate;
}

/** `File.copy` cannot choose the name in an Android document tree, and deletes an existing destination first. */
async function copyContent(source: File, destination: File): Promise<void> {
  const input = source.open(FileMode.ReadOnly);
  const output = destination.open(FileMode.WriteOnly);
  try {
    let chunk = await input.readBytes(CHUNK_BYTES);
    while (chunk.length > 0) {
      await output.writeBytes(chunk);
      chunk = await input.readBytes(CHUNK_BYTES);
    }
  } finally {
    input.close();
    output.close();
  }
}
