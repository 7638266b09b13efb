import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import { createBearerHeader, type ApiClient } from "@/api/apiClient";
import { NoSessionError } from "@/api/apiError";
import type { Session, User } from "@/api/sessionStorage";
import type { Schemas } from "@/api/types";
import type { Language } from "@/common/i18n/createI18n";
import { runInBackground } from "@/common/logging";
import { createPrivateValue } from "@/database/privateValue";
import type { PlanService } from "@/features/plans/services/planService";
import type { Database } from "@/platform/databaseDriver";
import type { Unsubscribe } from "@/platform/subscription";

import type { OwnerChange, SwitchChoice } from "./ownerChange";

/** The user whose records the phone holds. It outlasts the session. */
const ownerSchema = z.object({
  user: z.object({ id: z.string(), email: z.string() }),
  status: z.enum(["signedIn", "signedOut", "expired"]),
});
type Owner = z.infer<typeof ownerSchema>;

interface AccountState {
  user: User | null;
  /** The last user's address, if the session ended without a sign-out. */
  expiredEmail: string | null;
}

/** Throws NoSessionError once the session in which it was created has ended, or the services have stopped. */
export type SessionGuard = () => void;

/** A verified sign-in that waits for the user to decide about another account's records. */
export interface AccountSwitch {
  previousEmail: string;
  email: string;
  /** The records and files that exist only on this phone. */
  unsyncedCount: number;
  complete(choice: SwitchChoice): Promise<void>;
  /** Revokes the tokens, unless the switch was completed. */
  cancel(): void;
}

export interface AccountService {
  store: StoreApi<AccountState>;
  requestCode(email: string, locale: Language): Promise<void>;
  /** Resolves to null once the user is signed in. */
  verifyCode(email: string, code: string): Promise<AccountSwitch | null>;
  /** Keeps the phone's records, and works offline. */
  signOut(): Promise<void>;
  /** Deletes the server's copy, and keeps the phone's records. */
  deleteAccount(): Promise<void>;
  createSessionGuard(): SessionGuard;
  start(): Unsubscribe;
}

interface Dependencies {
  api: ApiClient;
  database: Database;
  plans: PlanService;
  ownerChange: OwnerChange;
}

const getAccountState = (owner: Owner | null): AccountState => ({
  user: owner?.status === "signedIn" ? owner.user : null,
  expiredEmail: owner?.status === "expired" ? owner.user.email : null,
});

export function createAccountService({
  api,
  database,
  ownerChange,
  plans,
}: Dependencies): AccountService {
  const owner = createPrivateValue(database, "accountOwner", ownerSchema);
  const store = createStore(() => getAccountState(owner.get()));
  let isStopped = false;

  function setOwner(user: User, status: Owner["status"]): void {
    owner.set({ user, status });
    store.setState(getAccountState({ user, status }));
  }

  function endSession(status: "signedOut" | "expired"): void {
    const { user } = store.getState();
    if (user) setOwner(user, status);
  }

  // The plan stays: an expired session signs out of sync only.
  api.onSessionExpired(() => endSession("expired"));

  async function startSession(session: Session): Promise<void> {
    await api.setSession(session);
    setOwner(session.user, "signedIn");
  }

  function revokeSession({ refreshToken }: Session): void {
    runInBackground(
      "revokeSession",
      api.requestWithoutSession({
        method: "POST",
        url: "/auth/sign-out",
        headers: createBearerHeader(refreshToken),
      }),
    );
  }

  async function forgetSession(): Promise<void> {
    endSession("signedOut");
    await api.setSession(null);
    plans.setServerGrant(null);
  }

  async function switchOwner(session: Session, choice: SwitchChoice) {
    plans.setServerGrant(null);
    await ownerChange.applyChoice(choice, () =>
      setOwner(session.user, "signedOut"),
    );
    await startSession(session);
  }

  async function signIn(session: Session): Promise<AccountSwitch | null> {
    const { email } = session.user;
    // The address identifies the person: a deleted and recreated account has a new id.
    const previousEmail = owner.get()?.user.email ?? email;
    if (previousEmail === email) {
      await startSession(session);
      return null;
    }
    if (!ownerChange.hasRecords()) {
      await switchOwner(session, "replace");
      return null;
    }
    return {
      previousEmail,
      email,
      unsyncedCount: await ownerChange.countUnsynced(),
      complete: (choice) => switchOwner(session, choice),
      cancel() {
        if (store.getState().user !== session.user) revokeSession(session);
      },
    };
  }

  /** Repairs what a crash, or a move to a new phone without the tokens, left inconsistent. */
  async function reconcileSession(): Promise<void> {
    const { user } = store.getState();
    const session = await api.getSession();
    if (user && !session) endSession("expired");
    if (!user && session) await api.setSession(null);
  }

  return {
    store,
    async requestCode(email, locale) {
      const data: Schemas["CodeRequest"] = { email, locale };
      await api.requestWithoutSession({
        method: "POST",
        url: "/auth/code",
        data,
      });
    },
    async verifyCode(email, code) {
      const data: Schemas["VerifyRequest"] = { email, code };
      const response = await api.requestWithoutSession<Schemas["SignIn"]>({
        method: "POST",
        url: "/auth/verify",
        data,
      });
      return signIn(response.data);
    },
    async signOut() {
      const session = await api.getSession();
      await forgetSession();
      if (session) revokeSession(session);
    },
    async deleteAccount() {
      await api.request({ method: "DELETE", url: "/me" });
      await forgetSession();
      await ownerChange.markAllUnsynced();
    },
    createSessionGuard() {
      const { user } = store.getState();
      return () => {
        if (isStopped || !user || store.getState().user !== user) {
          throw new NoSessionError("The session that began the task has ended");
        }
      };
    },
    start() {
      isStopped = false;
      runInBackground("reconcileSession", reconcileSession());
      return () => {
        isStopped = true;
      };
    },
  };
}
