import type { Cryptography } from "@/platform/cryptography";

import type { ByteProducer, ByteSink } from "./byteStream";

export interface ContentDigest {
  sizeBytes: number;
  sha256: string;
}

/** Counts and hashes what `produce` writes, and passes it on to `output` if there is one. */
export async function digestStream(
  cryptography: Cryptography,
  produce: ByteProducer,
  output?: ByteSink,
): Promise<ContentDigest> {
  const hash = cryptography.createHash("sha256");
  let sizeBytes = 0;
  await produce({
    async write(bytes) {
      hash.update(bytes);
      sizeBytes += bytes.length;
      await output?.write(bytes);
    },
  });
  return { sizeBytes, sha256: hash.digest("hex") };
}
