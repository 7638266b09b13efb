import { useTranslation } from "react-i18next";

import { useServices } from "@/app/ServicesContext";
import { resolveLanguage } from "@/common/i18n/createI18n";

/** Returns a function that has a code mailed in the app's language. */
export function useRequestCode(): (email: string) => Promise<void> {
  const { account } = useServices();
  const { i18n } = useTranslation();
  return (email) =>
    account.requestCode(email, resolveLanguage("system", i18n.language));
}
