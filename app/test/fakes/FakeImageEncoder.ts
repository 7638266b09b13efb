import type { ImageEncoder } from "@/platform/imageEncoder";

import type { FakeFileStore } from "./FakeFileStore";
import { isImage, isJpeg, JPEG_SIGNATURE } from "./fileSignatures";

/** Checks the signature and decodes nothing: a JPEG is copied, and another format gets a JPEG signature. */
export class FakeImageEncoder implements ImageEncoder {
  readonly calls: { sourceUri: string; maxSidePx: number }[] = [];
  /** When set, it is the encoded file, or the decoder's failure. */
  output: Uint8Array | Error | null = null;

  constructor(private readonly fileStore: FakeFileStore) {}

  async encodeJpeg(sourceUri: string, maxSidePx: number): Promise<string> {
    this.calls.push({ sourceUri, maxSidePx });
    const source = this.fileStore.readFile(sourceUri);
    if (this.output instanceof Error) throw this.output;
    if (!isImage(source)) throw new Error(`Cannot decode ${sourceUri}`);
    const encoded =
      this.output ??
      (isJpeg(source) ? source : Buffer.concat([JPEG_SIGNATURE, source]));
    const path = `picker/encoded-${this.calls.length}.jpg`;
    const uri = this.fileStore.getUri("cache", path);
    this.fileStore.assertSpace(encoded.length);
    this.fileStore.writeFile(uri, encoded);
    return uri;
  }
}
