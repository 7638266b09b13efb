import { Mutex } from "async-mutex";

import type { SecureStore } from "@/platform/secureStore";

export interface User {
  id: string;
  email: string;
}

export interface Session {
  user: User;
  accessToken: string;
  refreshToken: string;
}

/** Nothing is cached, because the background task rotates the same tokens. */
export interface SessionStorage {
  get(): Promise<Session | null>;
  set(session: Session | null): Promise<void>;
  /** Stores `next` only if `previous` is still the stored session. */
  replace(previous: Session, next: Session | null): Promise<void>;
}

export function createSessionStorage(secureStore: SecureStore): SessionStorage {
  const mutex = new Mutex();

  async function readSession(): Promise<Session | null> {
    const json = await secureStore.get("session");
    return json ? (JSON.parse(json) as Session) : null;
  }

  const writeSession = (session: Session | null) =>
    session
      ? secureStore.set("session", JSON.stringify(session))
      : secureStore.remove("session");

  return {
    get: () => mutex.runExclusive(readSession),
    set: (session) => mutex.runExclusive(() => writeSession(session)),
    replace: (previous, next) =>
      mutex.runExclusive(async () => {
        const stored = await readSession();
        if (stored?.refreshToken === previous.refreshToken)
          await writeSession(next);
      }),
  };
}
