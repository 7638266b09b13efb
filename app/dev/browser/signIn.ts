import axios from "axios";

import type { PreviewApp } from "./PreviewApp";

/** The last code that a temporary API mailed to `email`. */
export async function fetchMailedCode(
  apiUrl: string | undefined,
  email: string,
): Promise<string> {
  const { data } = await axios.get<{ code: string }>("/dev/code", {
    baseURL: apiUrl,
    params: { email },
  });
  return data.code;
}

/** Completes the open sign-in screen. */
export async function submitSignIn(
  app: PreviewApp,
  email: string,
): Promise<void> {
  await app.fill(app.t("account.email.label"), email);
  await app.tap(app.t("account.email.submit"));
  await app.waitFor(app.t("account.code.title"));
  const code = await fetchMailedCode(app.apiUrl, email);
  await app.fill(app.t("account.code.label"), code);
}

export async function signInFromClubTab(
  app: PreviewApp,
  email: string,
): Promise<void> {
  await app.tap(app.t("common.tabs.club"));
  await app.tap(app.t("club.signedOut.action"));
  await submitSignIn(app, email);
}
