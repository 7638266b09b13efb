import type { Cryptography } from "@/platform/cryptography";

const KEY_BYTE_COUNT = 32;

/** PBKDF2-SHA256 over the NFC form of `password`, because keyboards differ in how they compose accents. */
export function deriveKey(
  cryptography: Cryptography,
  password: string,
  salt: Uint8Array,
  iterationCount: number,
): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    cryptography.pbkdf2(
      new TextEncoder().encode(password.normalize("NFC")),
      salt,
      iterationCount,
      KEY_BYTE_COUNT,
      "sha256",
      (error, key) => {
        if (key) resolve(key);
        else reject(new Error("PBKDF2 returned no key", { cause: error }));
      },
    );
  });
}
