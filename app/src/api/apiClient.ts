import { Mutex } from "async-mutex";
import axios, { type AxiosRequestConfig, type AxiosResponse } from "axios";

import type { SecureStore } from "@/platform/secureStore";
import type { Unsubscribe } from "@/platform/subscription";

import {
  ApiError,
  createResponseError,
  hasStatus,
  HTTP_STATUS,
  NoSessionError,
} from "./apiError";
import { createSessionStorage, type Session } from "./sessionStorage";
import type { Schemas } from "./types";

const REQUEST_TIMEOUT_MS = 20_000;

/** Every failed request rejects with ApiError. */
export interface ApiClient {
  /** Sends a request as the signed-in user. Without a session it sends nothing and rejects with NoSessionError. */
  request<Body>(config: AxiosRequestConfig): Promise<AxiosResponse<Body>>;
  /** For the sign-in calls, which precede a session. */
  requestWithoutSession<Body>(
    config: AxiosRequestConfig,
  ): Promise<AxiosResponse<Body>>;
  /** Gives another transport the token; a 401 ApiError from `send` refreshes it and calls `send` once more. */
  withAccessToken<Result>(
    send: (accessToken: string) => Promise<Result>,
  ): Promise<Result>;
  getSession(): Promise<Session | null>;
  setSession(session: Session | null): Promise<void>;
  /** Fires when a request finds no session, as after this client or the background task had its refresh refused. */
  onSessionExpired(listener: () => void): Unsubscribe;
}

interface Dependencies {
  apiUrl: string;
  secureStore: SecureStore;
}

export function createBearerHeader(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

export function createApiClient({
  apiUrl,
  secureStore,
}: Dependencies): ApiClient {
  const http = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
  const sessionStorage = createSessionStorage(secureStore);
  const refreshMutex = new Mutex();
  const expiryListeners = new Set<() => void>();

  async function sendRequest<Body>(
    config: AxiosRequestConfig,
    token?: string,
  ): Promise<AxiosResponse<Body>> {
    const headers = {
      ...config.headers,
      ...(token && createBearerHeader(token)),
    } as AxiosRequestConfig["headers"];
    try {
      const response = await http.request<Body>({ ...config, headers });
      // axios returns a body that is not JSON, such as a Wi-Fi login page, as a string.
      if (typeof response.data === "string" && response.data !== "") {
        throw new ApiError(response.status);
      }
      return response;
    } catch (error) {
      if (!axios.isAxiosError(error)) throw error;
      throw error.response?.status
        ? createResponseError(error.response.status, error.response.data)
        : new ApiError(null);
    }
  }

  async function requireSession(userId?: string): Promise<Session> {
    const session = await sessionStorage.get();
    if (!session) expiryListeners.forEach((listener) => listener());
    // A request that began for one user must not be retried as the next one.
    if (!session || (userId && session.user.id !== userId)) {
      throw new NoSessionError("No session is stored for the request's user");
    }
    return session;
  }

  async function rotateTokens(session: Session): Promise<void> {
    try {
      const { data } = await sendRequest<Schemas["Tokens"]>(
        { method: "POST", url: "/auth/refresh" },
        session.refreshToken,
      );
      const { accessToken, refreshToken } = data;
      await sessionStorage.replace(session, {
        user: session.user,
        accessToken,
        refreshToken,
      });
    } catch (error) {
      // Only a refusal ends the session: a network or server failure keeps it.
      if (!hasStatus(error, HTTP_STATUS.unauthorized)) throw error;
      await sessionStorage.replace(session, null);
    }
  }

  /** Requests that were refused with the same token share one refresh. */
  function refreshSession(refusedSession: Session): Promise<Session> {
    return refreshMutex.runExclusive(async () => {
      const session = await requireSession(refusedSession.user.id);
      if (session.accessToken !== refusedSession.accessToken) return session;
      await rotateTokens(session);
      return requireSession(session.user.id);
    });
  }

  const withAccessToken: ApiClient["withAccessToken"] = async (send) => {
    const session = await requireSession();
    try {
      return await send(session.accessToken);
    } catch (error) {
      if (!hasStatus(error, HTTP_STATUS.unauthorized)) throw error;
      return send((await refreshSession(session)).accessToken);
    }
  };

  return {
    request: (config) => withAccessToken((token) => sendRequest(config, token)),
    requestWithoutSession: (config) => sendRequest(config),
    withAccessToken,
    getSession: () => sessionStorage.get(),
    setSession: (session) => sessionStorage.set(session),
    onSessionExpired(listener) {
      expiryListeners.add(listener);
      return () => expiryListeners.delete(listener);
    },
  };
}
