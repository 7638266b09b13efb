import { ctr, gcm } from "@noble/ciphers/aes.js";
import { equalBytes } from "@noble/ciphers/utils.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, concatBytes, randomBytes } from "@noble/hashes/utils.js";

import type { Cryptography } from "@/platform/cryptography";

const BLOCK_BYTES = 16;
const TAG_BYTES = 16;
/** GCM spends counter 1 on the tag. */
const FIRST_COUNTER = 2;

/** Neither WebCrypto nor noble has incremental GCM, so this applies its CTR keystream and computes the tag at the end. */
function createGcmStream(
  key: Uint8Array,
  nonce: Uint8Array,
  isEncrypting: boolean,
) {
  const plaintextChunks: Uint8Array[] = [];
  let additionalData: Uint8Array | undefined;
  let offset = 0;
  return {
    setAAD: (data: Uint8Array) => (additionalData = data.slice()),
    update(data: Uint8Array) {
      const counter = concatBytes(nonce, new Uint8Array(4));
      new DataView(counter.buffer).setUint32(
        nonce.length,
        FIRST_COUNTER + Math.floor(offset / BLOCK_BYTES),
      );
      const padding = new Uint8Array(offset % BLOCK_BYTES);
      const output = ctr(key, counter)
        .encrypt(concatBytes(padding, data))
        .subarray(padding.length);
      offset += data.length;
      plaintextChunks.push((isEncrypting ? data : output).slice());
      return output;
    },
    getAuthTag: () =>
      gcm(key, nonce, additionalData)
        .encrypt(concatBytes(...plaintextChunks))
        .slice(-TAG_BYTES),
  };
}

export const cryptography: Cryptography = {
  randomBytes,
  randomUUID: () => crypto.randomUUID(),
  pbkdf2(password, salt, iterations, keyByteCount, _digest, callback) {
    const parameters = {
      name: "PBKDF2",
      hash: "SHA-256",
      salt: salt.slice(),
      iterations,
    };
    crypto.subtle
      .importKey("raw", password.slice(), "PBKDF2", false, ["deriveBits"])
      .then((key) =>
        crypto.subtle.deriveBits(parameters, key, keyByteCount * 8),
      )
      .then((bits) => callback(null, new Uint8Array(bits)), callback);
  },
  createHash() {
    const hash = sha256.create();
    return {
      update: (data) => hash.update(data),
      digest: () => bytesToHex(hash.digest()),
    };
  },
  createCipheriv: (_algorithm, key, nonce) => ({
    ...createGcmStream(key, nonce, true),
    final: () => new Uint8Array(),
  }),
  createDecipheriv(_algorithm, key, nonce) {
    const stream = createGcmStream(key, nonce, false);
    let expectedTag: Uint8Array = new Uint8Array();
    return {
      ...stream,
      setAuthTag: (tag) => (expectedTag = tag),
      final() {
        if (!equalBytes(stream.getAuthTag(), expectedTag)) {
          throw new Error("The GCM authentication tag does not match");
        }
        return new Uint8Array();
      },
    };
  },
};
