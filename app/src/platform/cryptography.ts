interface GcmTransform {
  setAAD(data: Uint8Array): unknown;
  update(data: Uint8Array): Uint8Array;
  final(): Uint8Array;
}

interface GcmCipher extends GcmTransform {
  getAuthTag(): Uint8Array;
}

interface GcmDecipher extends GcmTransform {
  setAuthTag(tag: Uint8Array): unknown;
}

interface Hash {
  update(data: Uint8Array): unknown;
  digest(encoding: "hex"): string;
}

/** The part of the node:crypto API that the app uses; react-native-quick-crypto implements it on the phone. */
export interface Cryptography {
  randomBytes(byteCount: number): Uint8Array;
  randomUUID(): string;
  pbkdf2(
    password: Uint8Array,
    salt: Uint8Array,
    iterationCount: number,
    keyByteCount: number,
    digest: "sha256",
    callback: (error: Error | null, key?: Uint8Array) => void,
  ): void;
  createHash(algorithm: "sha256"): Hash;
  createCipheriv(
    algorithm: "aes-256-gcm",
    key: Uint8Array,
    nonce: Uint8Array,
  ): GcmCipher;
  createDecipheriv(
    algorithm: "aes-256-gcm",
    key: Uint8Array,
    nonce: Uint8Array,
  ): GcmDecipher;
}
