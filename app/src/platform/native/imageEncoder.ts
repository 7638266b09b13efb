import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import type { ImageEncoder } from "../imageEncoder";

import { runDiskWrite } from "./diskSpace";

const JPEG_QUALITY = 0.85;

export function createImageEncoder(): ImageEncoder {
  return {
    async encodeJpeg(sourceUri, maxSidePx) {
      const context = ImageManipulator.manipulate(sourceUri, {
        maxWidth: maxSidePx,
        maxHeight: maxSidePx,
      });
      // Both objects hold a native bitmap that the garbage collector does not account for.
      const image = await context
        .renderAsync()
        .finally(() => context.release());
      const { uri } = await runDiskWrite(() =>
        image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY }),
      ).finally(() => image.release());
      return uri;
    },
  };
}
