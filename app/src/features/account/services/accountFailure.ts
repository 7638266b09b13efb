import { hasCode, hasStatus, HTTP_STATUS } from "@/api/apiError";
import { logFailure } from "@/common/logging";

export type AccountFailure =
  "invalidEmail" | "invalidCode" | "tooManyTries" | "unreachable" | "unknown";

/** Names the message for a rejection of AccountService. */
export function classifyAccountFailure(error: unknown): AccountFailure {
  if (hasCode(error, "invalid_code")) return "invalidCode";
  // The email is the only field that the app does not fully validate itself.
  if (hasCode(error, "invalid_request")) return "invalidEmail";
  if (hasStatus(error, HTTP_STATUS.tooManyRequests)) return "tooManyTries";
  if (hasStatus(error, null)) return "unreachable";
  logFailure("accountRequest", error);
  return "unknown";
}
