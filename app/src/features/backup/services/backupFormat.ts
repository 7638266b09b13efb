import {
  type CipherParameters,
  decryptStream,
  encryptStream,
} from "@/common/crypto/aesGcm";
import {
  type ByteProducer,
  type ByteSink,
  type ByteSource,
  copyBytes,
  DamagedFileError,
  readExactly,
} from "@/common/crypto/byteStream";
import { deriveKey } from "@/common/crypto/deriveKey";
import type { ContentDigest } from "@/common/crypto/digestStream";
import type { RecordSet } from "@/database/records";
import type { Attachment } from "@/features/attachments/domain/attachment";
import type { Cryptography } from "@/platform/cryptography";

import {
  parseManifest,
  serializeManifest,
  sumAttachmentBytes,
} from "../domain/manifest";

// docs/backup-format.md specifies these bytes.

const MAGIC = "COLDRE";
const FORMAT_VERSION = 1;
const SALT_BYTE_COUNT = 16;
const ITERATION_COUNT = 210_000;
const LENGTH_BYTE_COUNT = 4;
const MAX_MANIFEST_BYTES = 32 * 1024 * 1024;

export class NewerFormatError extends Error {
  override name = "NewerFormatError";
}

interface Credentials {
  cryptography: Cryptography;
  password: string;
}

/** Writes the content of `attachment` to `sink`, and returns the digest of what it wrote. */
type AttachmentProducer = (
  attachment: Attachment,
  sink: ByteSink,
) => Promise<ContentDigest>;

/** Runs `produce` to receive the content of `attachment`, and returns the digest of what it received. */
type AttachmentConsumer = (
  attachment: Attachment,
  produce: ByteProducer,
) => Promise<ContentDigest>;

/** Rejects with DamagedFileError when an attachment's content does not match its record. */
export async function writeBackup(
  credentials: Credentials,
  output: ByteSink,
  records: RecordSet,
  produceAttachment: AttachmentProducer,
): Promise<void> {
  const salt = credentials.cryptography.randomBytes(SALT_BYTE_COUNT);
  const parameters = await deriveCipherParameters(credentials, salt);
  await encryptStream(parameters, output, async (plaintext) => {
    await writeManifest(plaintext, records);
    for (const attachment of records.attachments) {
      verifyDigest(attachment, await produceAttachment(attachment, plaintext));
    }
  });
}

/**
 * Rejects with NewerFormatError, or with DamagedFileError, which covers a wrong password.
 * What `consumeAttachment` receives is authentic only once the promise resolves.
 */
export async function readBackup(
  credentials: Credentials,
  input: ByteSource,
  consumeAttachment: AttachmentConsumer,
): Promise<RecordSet> {
  await verifyMagicAndVersion(input);
  const salt = await readExactly(input, SALT_BYTE_COUNT);
  const parameters = await deriveCipherParameters(credentials, salt);
  return decryptStream(parameters, input, async (plaintext) => {
    const records = await readManifest(plaintext);
    for (const attachment of records.attachments) {
      const digest = await consumeAttachment(attachment, (sink) =>
        copyBytes(plaintext, sink, attachment.sizeBytes),
      );
      verifyDigest(attachment, digest);
    }
    return records;
  });
}

export function verifyDigest(
  attachment: Attachment,
  { sizeBytes, sha256 }: ContentDigest,
): void {
  if (sizeBytes !== attachment.sizeBytes || sha256 !== attachment.sha256) {
    throw new DamagedFileError(
      `The content of attachment ${attachment.id} does not match its sizeBytes and sha256`,
    );
  }
}

async function deriveCipherParameters(
  { cryptography, password }: Credentials,
  salt: Uint8Array,
): Promise<CipherParameters> {
  const magic = new TextEncoder().encode(MAGIC);
  return {
    cryptography,
    key: await deriveKey(cryptography, password, salt, ITERATION_COUNT),
    preamble: Uint8Array.of(...magic, FORMAT_VERSION, ...salt),
  };
}

async function verifyMagicAndVersion(input: ByteSource): Promise<void> {
  const magic = await readExactly(input, MAGIC.length);
  const [version = 0] = await readExactly(input, 1);
  if (String.fromCharCode(...magic) !== MAGIC || version === 0) {
    throw new DamagedFileError("The file does not start with a backup header");
  }
  if (version > FORMAT_VERSION) {
    throw new NewerFormatError(
      `Format version ${version} is newer than ${FORMAT_VERSION}`,
    );
  }
}

async function writeManifest(
  plaintext: ByteSink,
  records: RecordSet,
): Promise<void> {
  const manifest = new TextEncoder().encode(serializeManifest(records));
  if (manifest.length > MAX_MANIFEST_BYTES) {
    throw new RangeError(
      `Manifest length ${manifest.length} exceeds ${MAX_MANIFEST_BYTES}`,
    );
  }
  const lengthBytes = new Uint8Array(LENGTH_BYTE_COUNT);
  new DataView(lengthBytes.buffer).setUint32(0, manifest.length);
  await plaintext.write(lengthBytes);
  await plaintext.write(manifest);
}

async function readManifest(plaintext: ByteSource): Promise<RecordSet> {
  const { buffer, byteOffset } = await plaintext.read(LENGTH_BYTE_COUNT);
  const manifestLength = new DataView(buffer, byteOffset).getUint32(0);
  if (manifestLength > MAX_MANIFEST_BYTES) {
    throw new DamagedFileError(
      `Manifest length ${manifestLength} exceeds ${MAX_MANIFEST_BYTES}`,
    );
  }
  const records = decodeManifest(await plaintext.read(manifestLength));

  const declaredBytes =
    LENGTH_BYTE_COUNT +
    manifestLength +
    sumAttachmentBytes(records.attachments);
  if (declaredBytes !== plaintext.sizeBytes) {
    throw new DamagedFileError(
      `The manifest declares ${declaredBytes} bytes, the file holds ${plaintext.sizeBytes}`,
    );
  }
  return records;
}

function decodeManifest(bytes: Uint8Array): RecordSet {
  try {
    return parseManifest(new TextDecoder().decode(bytes));
  } catch (cause) {
    throw new DamagedFileError("The manifest is invalid", { cause });
  }
}
