import { getTransferStatus } from "./transfer";

const LOCAL = { localPath: "file", remoteKey: null };
const REMOTE = { localPath: null, remoteKey: "key" };
const SYNCED = { localPath: "file", remoteKey: "key" };

it.each([
  [null, SYNCED, undefined, "allowed"],
  [null, SYNCED, "tooLarge", "allowed"],
  [null, LOCAL, undefined, "signedOut"],
  [null, LOCAL, "failed", "freePlan"],
  ["uploadWaiting", LOCAL, undefined, "allowed"],
  ["uploading", LOCAL, "active", "allowed"],
  ["uploadFailed", LOCAL, "failed", "allowed"],
  ["downloadWaiting", REMOTE, undefined, "allowed"],
  ["downloading", REMOTE, "active", "allowed"],
  ["downloadFailed", REMOTE, "failed", "allowed"],
  ["needsSignIn", REMOTE, undefined, "signedOut"],
  ["needsPlan", REMOTE, undefined, "freePlan"],
] as const)(
  "is %s for %j in state %s with access %s",
  (expected, file, state, access) => {
    expect(getTransferStatus(file, state, access)).toBe(expected);
  },
);
