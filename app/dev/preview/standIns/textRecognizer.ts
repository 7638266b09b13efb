import { createWorker, OEM, PSM, type Bbox } from "tesseract.js";

import type { TextRecognizer } from "@/platform/textRecognizer";

import type { BrowserFileStore } from "./BrowserFileStore";

function toElement({ text, bbox }: { text: string; bbox: Bbox }) {
  const { x0, y0, x1, y1 } = bbox;
  const frame = { left: x0, top: y0, width: x1 - x0, height: y1 - y0 };
  return { text: text.trim(), frame };
}

/** Tesseract in place of ML Kit. metro.config.js serves its files. */
export function createTextRecognizer(
  fileStore: BrowserFileStore,
): TextRecognizer {
  return {
    async recognize(jpegUri) {
      const image = fileStore.readBlob(jpegUri);
      const worker = await createWorker("por", OEM.LSTM_ONLY, {
        workerPath: "/workers/tesseract.js",
        corePath: "/workers/tesseract-core.js",
        langPath: "/workers",
      });
      try {
        // Like ML Kit, this mode returns each cell of a form as its own line.
        await worker.setParameters({ tessedit_pageseg_mode: PSM.SPARSE_TEXT });
        const { data } = await worker.recognize(image, {}, { blocks: true });
        const paragraphs = (data.blocks ?? []).flatMap(
          (block) => block.paragraphs,
        );
        return {
          blocks: paragraphs.map(({ lines }) => ({
            lines: lines.map((line) => ({
              ...toElement(line),
              elements: line.words.map(toElement),
            })),
          })),
        };
      } finally {
        await worker.terminate();
      }
    },
  };
}
