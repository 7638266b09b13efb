import type { Cryptography } from "@/platform/cryptography";

import {
  type ByteSink,
  type ByteSource,
  DamagedFileError,
  readExactly,
} from "./byteStream";

// An encrypted stream is: preamble, nonce, AES-256-GCM ciphertext, tag.
// The preamble and the nonce are in clear, and are the additional authenticated data.

const ALGORITHM = "aes-256-gcm";
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

export interface CipherParameters {
  cryptography: Cryptography;
  key: Uint8Array;
  preamble: Uint8Array;
}

/** Encrypts what `produce` writes, under a random nonce, into `output`. */
export async function encryptStream<Result>(
  { cryptography, key, preamble }: CipherParameters,
  output: ByteSink,
  produce: (plaintext: ByteSink) => Promise<Result>,
): Promise<Result> {
  const nonce = cryptography.randomBytes(NONCE_BYTE_COUNT);
  const header = Uint8Array.of(...preamble, ...nonce);
  const cipher = cryptography.createCipheriv(ALGORITHM, key, nonce);
  cipher.setAAD(header);

  await output.write(header);
  const result = await produce({
    write: (bytes) => output.write(cipher.update(bytes)),
  });
  // GCM has no padding, so final() returns no bytes.
  cipher.final();
  await output.write(cipher.getAuthTag());
  return result;
}

/**
 * Decrypts `input`, from which the caller has already read the preamble. `consume` must read the
 * whole plaintext, and nothing that it reads is authentic until the returned promise resolves.
 */
export async function decryptStream<Result>(
  { cryptography, key, preamble }: CipherParameters,
  input: ByteSource,
  consume: (plaintext: ByteSource) => Promise<Result>,
): Promise<Result> {
  const sizeBytes =
    input.sizeBytes - preamble.length - NONCE_BYTE_COUNT - TAG_BYTE_COUNT;
  if (sizeBytes < 0) {
    throw new DamagedFileError("The file is shorter than its header and tag");
  }
  const nonce = await readExactly(input, NONCE_BYTE_COUNT);
  const decipher = cryptography.createDecipheriv(ALGORITHM, key, nonce);
  decipher.setAAD(Uint8Array.of(...preamble, ...nonce));

  let unreadByteCount = sizeBytes;
  const result = await consume({
    sizeBytes,
    async read(byteCount) {
      if (byteCount > unreadByteCount) {
        throw new DamagedFileError(
          `Requested ${byteCount} bytes, ${unreadByteCount} remain`,
        );
      }
      unreadByteCount -= byteCount;
      return decipher.update(await readExactly(input, byteCount));
    },
  });
  if (unreadByteCount > 0) {
    throw new DamagedFileError(`${unreadByteCount} bytes were left unread`);
  }

  decipher.setAuthTag(await readExactly(input, TAG_BYTE_COUNT));
  try {
    decipher.final();
  } catch (cause) {
    throw new DamagedFileError("The authentication tag does not match", {
      cause,
    });
  }
  return result;
}
