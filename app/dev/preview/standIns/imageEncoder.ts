import type { ImageEncoder } from "@/platform/imageEncoder";

import type { BrowserFileStore } from "./BrowserFileStore";

export function createImageEncoder(fileStore: BrowserFileStore): ImageEncoder {
  return {
    async encodeJpeg(sourceUri, maxSidePx) {
      const bitmap = await createImageBitmap(fileStore.readBlob(sourceUri));
      const scale = Math.min(
        1,
        maxSidePx / Math.max(bitmap.width, bitmap.height),
      );
      const canvas = new OffscreenCanvas(
        Math.round(bitmap.width * scale),
        Math.round(bitmap.height * scale),
      );
      canvas
        .getContext("2d")
        ?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
      return fileStore.cacheBlob(
        await canvas.convertToBlob({ type: "image/jpeg", quality: 0.85 }),
      );
    },
  };
}
