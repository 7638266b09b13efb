import nodeCrypto from "node:crypto";

import type { Cryptography } from "@/platform/cryptography";

/** node:crypto with PBKDF2 computed once per input, for tests that open one backup many times. */
export function cacheDerivedKeys(): Cryptography {
  const keys = new Map<string, Uint8Array>();
  return {
    ...nodeCrypto,
    pbkdf2(password, salt, iterationCount, keyByteCount, digest, callback) {
      const input = [password.join(), salt.join(), iterationCount].join("/");
      const key =
        keys.get(input) ??
        nodeCrypto.pbkdf2Sync(
          password,
          salt,
          iterationCount,
          keyByteCount,
          digest,
        );
      keys.set(input, key);
      callback(null, key);
    },
  };
}
