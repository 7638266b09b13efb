import type { PDFPageProxy } from "pdfjs-dist/legacy/build/pdf.mjs";

import { raceAbort, yieldToEventLoop } from "@/common/cancellation";

import type { PdfTextItem } from "../domain/layout/pdfPages";

import { withPdfDocument } from "./pdfjs";

type TextContent = Awaited<ReturnType<PDFPageProxy["getTextContent"]>>;

/** A longer PDF is not read at all: an unread page could hold another firearm or expiry date. */
export const MAX_PAGE_COUNT = 20;
/** Several times the text of a dense page. It bounds the time that the rules take. */
const MAX_PAGE_CHARACTER_COUNT = 30_000;
const MAX_BLOCKING_MS = 16;

class PdfTooLongError extends Error {
  override name = "PdfTooLongError";
}

/** The text layer of each page. */
export function readPdfText(
  bytes: Uint8Array,
  signal: AbortSignal,
): Promise<PdfTextItem[][]> {
  return withPdfDocument(bytes, signal, async (document) => {
    if (document.numPages > MAX_PAGE_COUNT) {
      throw new PdfTooLongError(
        `Page count ${document.numPages} exceeds ${MAX_PAGE_COUNT}`,
      );
    }
    const pages: PdfTextItem[][] = [];
    for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
      await yieldToEventLoop(signal);
      pages.push(
        await readPageText(
          await raceAbort(document.getPage(pageNumber), signal),
          signal,
        ),
      );
    }
    return pages;
  });
}

/** Streams the text, so that a slow page can yield and be cancelled between chunks. */
async function readPageText(
  page: PDFPageProxy,
  signal: AbortSignal,
): Promise<PdfTextItem[]> {
  const reader = (
    page.streamTextContent() as ReadableStream<TextContent>
  ).getReader();
  const items: PdfTextItem[] = [];
  let characterCount = 0;
  let lastYieldMs = performance.now();
  for (;;) {
    const chunk = await raceAbort(reader.read(), signal);
    if (chunk.done) return items;
    for (const item of chunk.value.items) {
      if (!("str" in item)) continue;
      items.push(item);
      characterCount += item.str.length;
    }
    if (characterCount > MAX_PAGE_CHARACTER_COUNT) {
      throw new PdfTooLongError(
        `Page ${page.pageNumber} exceeds ${MAX_PAGE_CHARACTER_COUNT} characters`,
      );
    }
    if (performance.now() - lastYieldMs > MAX_BLOCKING_MS) {
      await yieldToEventLoop(signal);
      lastYieldMs = performance.now();
    }
  }
}
