import { CancelledError, raceAbort } from "@/common/cancellation";
import { readFile, writeFile } from "@/common/crypto/fileStreams";
import { logFailure } from "@/common/logging";
import type { FileStore } from "@/platform/fileStore";
import type { TextRecognizer } from "@/platform/textRecognizer";

import type { ExtractedFields } from "../domain/extractedFields";
import { extractFields } from "../domain/extractFields";
import { toPdfPages } from "../domain/layout/pdfPages";
import { toRecognizedPage } from "../domain/layout/recognizedPage";
import type { TextPage } from "../domain/layout/textPage";

import { readPdfJpegs } from "./pdfImages";
import { MAX_PAGE_COUNT, readPdfText } from "./pdfText";

export { MAX_PAGE_COUNT };
export const READ_TIMEOUT_MS = 30_000;

/** A page with less text than this has, at most, a scanner's stamp over its picture. */
const MIN_TEXT_LAYER_LENGTH = 80;

interface Dependencies {
  fileStore: FileStore;
  textRecognizer: TextRecognizer;
}

interface DocumentFile {
  /** A decrypted file in the cache. */
  uri: string;
  mime: "pdf" | "jpeg" | "png";
}

export interface DocumentReader {
  /**
   * Resolves to null if the file is damaged, password-protected, unrelated or over `MAX_PAGE_COUNT`
   * pages, after `READ_TIMEOUT_MS`, and when `signal` aborts. It never rejects.
   */
  readDocument(
    file: DocumentFile,
    signal: AbortSignal,
  ): Promise<ExtractedFields | null>;
}

export function createDocumentReader({
  fileStore,
  textRecognizer,
}: Dependencies): DocumentReader {
  let temporaryFileCount = 0;

  const readBytes = (uri: string) =>
    readFile(fileStore, uri, (source) => source.read(source.sizeBytes));

  async function recognizeImage(
    uri: string,
    signal: AbortSignal,
  ): Promise<TextPage> {
    return toRecognizedPage(
      await raceAbort(textRecognizer.recognize(uri), signal),
    );
  }

  async function recognizeScan(
    pdfUri: string,
    jpeg: Uint8Array,
    signal: AbortSignal,
  ): Promise<TextPage> {
    // Beside the decrypted PDF, so that whatever purges that after a crash purges this too.
    const uri = `${pdfUri}.scan-${++temporaryFileCount}.jpg`;
    try {
      await writeFile(fileStore, uri, (sink) => sink.write(jpeg));
      return await recognizeImage(uri, signal);
    } finally {
      fileStore.remove(uri);
    }
  }

  async function readPdf(
    uri: string,
    signal: AbortSignal,
  ): Promise<ExtractedFields | null> {
    const itemsByPage = await readPdfText(await readBytes(uri), signal);
    const textLayers = itemsByPage.map(toPdfPages);
    const fields = extractFields(textLayers.flat());
    const needsRecognition = itemsByPage.map(
      (items) =>
        !fields ||
        items.reduce((length, { str }) => length + str.length, 0) <
          MIN_TEXT_LAYER_LENGTH,
    );
    if (!needsRecognition.includes(true)) return fields;

    // pdf.js took ownership of the first copy of the bytes.
    const jpegsByPage = await raceAbort(
      readPdfJpegs(await readBytes(uri)),
      signal,
    );
    const pages: TextPage[] = [];
    for (const [index, textLayer] of textLayers.entries()) {
      for (const jpeg of (needsRecognition[index] && jpegsByPage[index]) ||
        []) {
        pages.push(await recognizeScan(uri, jpeg, signal));
      }
      pages.push(...textLayer);
    }
    return pages.some(({ isRecognized }) => isRecognized)
      ? extractFields(pages)
      : fields;
  }

  return {
    async readDocument({ uri, mime }, signal) {
      if (signal.aborted) return null;
      const controller = new AbortController();
      const abort = (): void => controller.abort();
      const timeout = setTimeout(abort, READ_TIMEOUT_MS);
      signal.addEventListener("abort", abort);
      try {
        return mime === "pdf"
          ? await readPdf(uri, controller.signal)
          : extractFields([await recognizeImage(uri, controller.signal)]);
      } catch (error) {
        if (!(error instanceof CancelledError))
          logFailure("readDocument", error);
        return null;
      } finally {
        clearTimeout(timeout);
        signal.removeEventListener("abort", abort);
      }
    },
  };
}
