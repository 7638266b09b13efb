const toLatin1 = (bytes: Uint8Array) => Buffer.from(bytes).toString("latin1");

export const JPEG_SIGNATURE = Uint8Array.of(0xff, 0xd8, 0xff);

export function isJpeg(bytes: Uint8Array): boolean {
  return JPEG_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/** JPEG, PNG, WebP or HEIC. */
export function isImage(bytes: Uint8Array): boolean {
  const header = toLatin1(bytes.subarray(0, 12));
  return isJpeg(bytes) || /^(.PNG|RIFF.{4}WEBP|.{4}ftyp)/s.test(header);
}

export function inspectPdf(
  bytes: Uint8Array,
): "plain" | "encrypted" | "damaged" {
  const text = toLatin1(bytes);
  if (!text.includes("%PDF-") || !text.includes("%%EOF")) return "damaged";
  return text.includes("/Encrypt") ? "encrypted" : "plain";
}
