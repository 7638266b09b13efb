// The format of docs/backup-format.md on node:crypto alone, sharing no code with the app.
import {
  createCipheriv,
  createDecipheriv,
  pbkdf2Sync,
  randomBytes,
} from "node:crypto";

type Manifest = Record<"firearms" | "documents" | "attachments", object[]>;

const deriveKey = (password: string, salt: Uint8Array) =>
  pbkdf2Sync(password.normalize("NFC"), salt, 210_000, 32, "sha256");

export function encodePlaintext(
  manifest: unknown,
  contents: Uint8Array[] = [],
): Buffer {
  const json = Buffer.from(JSON.stringify(manifest));
  const length = Buffer.alloc(4);
  length.writeUInt32BE(json.length);
  return Buffer.concat([length, json, ...contents]);
}

export function encryptBackup(
  plaintext: Uint8Array,
  password: string,
  version = 1,
): Buffer {
  const [salt, nonce] = [randomBytes(16), randomBytes(12)];
  const header = Buffer.concat([
    Buffer.from("COLDRE"),
    Buffer.of(version),
    salt,
    nonce,
  ]);
  const cipher = createCipheriv(
    "aes-256-gcm",
    deriveKey(password, salt),
    nonce,
  );
  cipher.setAAD(header);
  const ciphertext = Buffer.concat([cipher.update(plaintext), cipher.final()]);
  return Buffer.concat([header, ciphertext, cipher.getAuthTag()]);
}

export function decryptBackup(
  file: Uint8Array,
  password: string,
): { manifest: Manifest; contents: Buffer } {
  const key = deriveKey(password, file.subarray(7, 23));
  const decipher = createDecipheriv("aes-256-gcm", key, file.subarray(23, 35));
  decipher.setAAD(file.subarray(0, 35));
  decipher.setAuthTag(file.subarray(-16));
  const plaintext = Buffer.concat([
    decipher.update(file.subarray(35, -16)),
    decipher.final(),
  ]);
  const manifestEnd = 4 + plaintext.readUInt32BE();
  return {
    manifest: JSON.parse(
      plaintext.toString("utf8", 4, manifestEnd),
    ) as Manifest,
    contents: plaintext.subarray(manifestEnd),
  };
}
