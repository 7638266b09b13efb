import type { RecognizedText, TextRecognizer } from "@/platform/textRecognizer";

import type { FakeFileStore } from "./FakeFileStore";
import { isJpeg } from "./fileSignatures";

export class FakeTextRecognizer implements TextRecognizer {
  /** The result of every call; a pending promise keeps the analysis running. */
  result: RecognizedText | Promise<RecognizedText> | Error = { blocks: [] };
  readonly images: Uint8Array[] = [];

  constructor(private readonly fileStore: FakeFileStore) {}

  async recognize(jpegUri: string): Promise<RecognizedText> {
    const bytes = this.fileStore.readFile(jpegUri);
    if (!isJpeg(bytes)) throw new Error(`${jpegUri} is not a JPEG file`);
    this.images.push(bytes);
    if (this.result instanceof Error) throw this.result;
    return this.result;
  }
}
