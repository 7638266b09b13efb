/** PDF readers accept the header anywhere in this many bytes. */
export const SIGNATURE_BYTE_COUNT = 1024;

// JPEG, PNG, WebP, and HEIC or AVIF.
const IMAGE_SIGNATURE =
  /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP|.{4}ftyp(hei|hev|mif|msf|avi))/s;

/** Decides by content, because pickers report missing or wrong names and MIME types. */
export function detectFileKind(firstBytes: Uint8Array): "pdf" | "image" | null {
  const header = String.fromCharCode(...firstBytes);
  if (IMAGE_SIGNATURE.test(header)) return "image";
  return header.includes("%PDF-") ? "pdf" : null;
}
