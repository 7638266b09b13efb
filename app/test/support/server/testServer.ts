import axios from "axios";
import { randomUUID } from "node:crypto";

import type { AccountService } from "@/features/account/services/accountService";

/** The real Flask server, on a temporary PostgreSQL database that the whole run shares. */
export async function getServerUrl(): Promise<string> {
  const launcherUrl = String(process.env.TEST_SERVER_LAUNCHER_URL);
  const { status, data } = await axios.get<{ url: string } | string>(
    launcherUrl,
    { validateStatus: null },
  );
  if (typeof data === "string") {
    throw new Error(`The launcher answered ${status}: ${data}`);
  }
  return data.url;
}

/** An address of its own isolates a test from the others on the server. */
export function createEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** Calls one of the temporary server's `/dev` endpoints. */
export async function postToServer<Body>(
  path: string,
  body: object,
): Promise<Body> {
  const { data } = await axios.post<Body>((await getServerUrl()) + path, body);
  return data;
}

export async function readMailedCode(email: string): Promise<string> {
  const { data } = await axios.get<{ code: string }>(
    `${await getServerUrl()}/dev/code`,
    { params: { email } },
  );
  return data.code;
}

export async function signIn(account: AccountService, email: string) {
  await account.requestCode(email, "en");
  return account.verifyCode(email, await readMailedCode(email));
}
