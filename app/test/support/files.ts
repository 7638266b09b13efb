import { JPEG_SIGNATURE } from "../fakes/fileSignatures";

const encodeText = (text: string) => new TextEncoder().encode(text);

/** Enough for the importer and the fake viewer; the reader finds no text in it. */
export const PDF_FILE = {
  name: "guia.pdf",
  bytes: encodeText("%PDF-1.7\nguia de trafego\n%%EOF"),
};
export const TRUNCATED_PDF_FILE = {
  name: "cortado.pdf",
  bytes: encodeText("%PDF-1.7\nguia de"),
};
export const PROTECTED_PDF_FILE = {
  name: "protegido.pdf",
  bytes: encodeText("%PDF-1.7\n/Encrypt\n%%EOF"),
};
export const PHOTO_FILE = {
  name: "IMG_0042.jpg",
  bytes: Uint8Array.of(...JPEG_SIGNATURE, 0xe0, 1, 2, 3),
};
