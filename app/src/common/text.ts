/** Lower case, with only letters and digits: "Nº AB-123 é" becomes "noab123e". */
export function normalizeText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[^a-z0-9]/g, "");
}

/** The limit of each one-line text field except the serial. The server enforces the same. */
export const MAX_FIELD_LENGTH = 80;
