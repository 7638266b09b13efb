import { getDocumentAsync } from "expo-document-picker";
import { launchImageLibraryAsync } from "expo-image-picker";

import type { FilePicker, ChosenFile } from "../filePicker";
import type { FileStore } from "../fileStore";

import { runDiskWrite } from "./diskSpace";

/** Where each library writes its copies, on both platforms. */
const CACHE_DIRECTORIES = ["DocumentPicker", "ImagePicker", "ImageManipulator"];

async function pickFile(type: string[]): Promise<ChosenFile | null> {
  const { assets } = await runDiskWrite(() => getDocumentAsync({ type }));
  const asset = assets?.[0];
  return asset ? { uri: asset.uri, name: asset.name } : null;
}

export function createFilePicker(fileStore: FileStore): FilePicker {
  return {
    pickDocument: () => pickFile(["application/pdf", "image/*"]),
    pickAnyFile: () => pickFile(["*/*"]),
    async pickImage() {
      // The system's photo picker needs no permission.
      const { assets } = await runDiskWrite(() =>
        launchImageLibraryAsync({
          mediaTypes: "images",
          shouldDownloadFromNetwork: true,
        }),
      );
      const asset = assets?.[0];
      return asset
        ? { uri: asset.uri, name: asset.fileName ?? "IMG.jpg" }
        : null;
    },
    removeAbandonedCopies() {
      for (const name of CACHE_DIRECTORIES) {
        fileStore.remove(fileStore.getUri("cache", name));
      }
    },
  };
}
