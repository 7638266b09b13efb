/** Lower case, with only letters and digits: "Nº AB-123 é" becomes "noab123e". */
export function normalizeText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[^a-z0-9]/g, "");
}
