import { z } from "zod";

const MAX_EMAIL_LENGTH = 254;

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email().max(MAX_EMAIL_LENGTH));

/** The address as the server stores it, or null if `text` is not an email address. */
export function parseEmail(text: string): string | null {
  return emailSchema.safeParse(text).data ?? null;
}
