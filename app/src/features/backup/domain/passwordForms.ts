import { z } from "zod";

const MIN_PASSWORD_LENGTH = 8;

/** Each schema's error messages are these codes. */
export type PasswordError = "tooShort" | "mismatch" | "required";

// The key is derived from the NFC form, so that is the form to measure and compare.
const normalizedPassword = z.string().normalize("NFC");

export const exportFormSchema = z
  .object({
    password: normalizedPassword.refine(
      (password) => [...password].length >= MIN_PASSWORD_LENGTH,
      "tooShort" satisfies PasswordError,
    ),
    confirmation: normalizedPassword,
  })
  .refine(({ password, confirmation }) => password === confirmation, {
    path: ["confirmation"],
    error: "mismatch" satisfies PasswordError,
  });

export const restoreFormSchema = z.object({
  password: z.string().min(1, "required" satisfies PasswordError),
});
