// Usage: npm run -s extract -- FILE...
// Prints the fields of each text PDF or saved OCR result (.ocr.json) as one line of JSON.
import { readFileSync } from "node:fs";

import { EMPTY_FIELDS } from "@/features/extraction/domain/extractedFields";
import { createDocumentReader } from "@/features/extraction/services/documentReader";
import type { RecognizedText } from "@/platform/textRecognizer";

import { FakeFileStore } from "../../test/fakes/FakeFileStore";

const OCR_SUFFIX = ".ocr.json";

async function printFields(paths: string[]): Promise<void> {
  const fileStore = new FakeFileStore();
  const reader = createDocumentReader({
    fileStore,
    textRecognizer: {
      async recognize(uri) {
        if (!uri.endsWith(OCR_SUFFIX)) {
          console.error(
            `${uri} needs OCR: pass its ${OCR_SUFFIX} file instead`,
          );
          return { blocks: [] };
        }
        const json = new TextDecoder().decode(fileStore.readFile(uri));
        return JSON.parse(json) as RecognizedText;
      },
    },
  });
  for (const uri of paths) {
    fileStore.writeFile(uri, readFileSync(uri));
    const mime = uri.endsWith(OCR_SUFFIX) ? "jpeg" : "pdf";
    const fields = await reader.readDocument(
      { uri, mime },
      new AbortController().signal,
    );
    console.log(JSON.stringify(fields ?? EMPTY_FIELDS));
    fileStore.remove(uri);
  }
}

const paths = process.argv.slice(2);
if (paths.length === 0) {
  console.error("Usage: npm run -s extract -- FILE...");
  process.exitCode = 2;
} else {
  void printFields(paths);
}
