import type { Schemas } from "./types";

export const HTTP_STATUS = {
  ok: 200,
  unauthorized: 401,
  forbidden: 403,
  contentTooLarge: 413,
  tooManyRequests: 429,
} as const;

type ErrorCode = Schemas["Error"]["code"];

/** A failed request. It holds no token and no request body, unlike an AxiosError. */
export class ApiError extends Error {
  override name = "ApiError";

  constructor(
    /** Null when no response arrived. */
    readonly status: number | null,
    /** Null when the body is not the API's, such as a proxy's HTML page. */
    readonly code: ErrorCode | null = null,
  ) {
    super(`Request failed with status ${status} and code ${code}`);
  }
}

/** The phone has no session, or the server has just refused to refresh it. */
export class NoSessionError extends Error {
  override name = "NoSessionError";
}

export function createResponseError(status: number, body: unknown): ApiError {
  const { code } = (body ?? {}) as Partial<Schemas["Error"]>;
  return new ApiError(status, code);
}

export function hasStatus(error: unknown, status: number | null): boolean {
  return error instanceof ApiError && error.status === status;
}

export function hasCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
