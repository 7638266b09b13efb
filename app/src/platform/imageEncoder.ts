export interface ImageEncoder {
  /**
   * Writes an upright JPEG without metadata to the cache, with a long side of at most
   * `maxSidePx`, and resolves to its URI. Rejects if the source cannot be decoded.
   */
  encodeJpeg(sourceUri: string, maxSidePx: number): Promise<string>;
}
