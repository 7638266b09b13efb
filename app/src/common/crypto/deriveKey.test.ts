import nodeCrypto from "node:crypto";

import { deriveKey } from "./deriveKey";

const SALT = Buffer.from("salt");

it("matches the PBKDF2-HMAC-SHA256 vector of RFC 7914", async () => {
  const key = await deriveKey(nodeCrypto, "passwd", SALT, 1);

  expect(Buffer.from(key).toString("hex")).toBe(
    "55ac046e56e3089fec1691c22544b605f94185216dde0465e68b9d57c20dacbc",
  );
});

it("derives the same key from composed and decomposed accents", async () => {
  const composed = await deriveKey(nodeCrypto, "ca\u00e7a", SALT, 1);
  const decomposed = await deriveKey(nodeCrypto, "cac\u0327a", SALT, 1);

  expect(decomposed).toEqual(composed);
});
