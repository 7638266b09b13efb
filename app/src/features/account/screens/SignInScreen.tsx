import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/app/ServicesContext";
import { Card } from "@/common/components/Card";
import { FormContent } from "@/common/components/FormContent";
import { Screen } from "@/common/components/Screen";
import { showToast } from "@/common/components/Toast";

import { CodeStep } from "../components/CodeStep";
import { EmailStep } from "../components/EmailStep";
import { SwitchStep } from "../components/SwitchStep";
import type { AccountSwitch } from "../services/accountService";
import { useSignInStyles } from "../styles/useSignInStyles";

type Step =
  | { name: "email" | "code"; email: string }
  | { name: "switch"; accountSwitch: AccountSwitch };

export function SignInScreen(): ReactNode {
  const styles = useSignInStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account } = useServices();
  const [step, setStep] = useState<Step>({
    name: "email",
    email: account.store.getState().expiredEmail ?? "",
  });

  function finishSignIn(): void {
    showToast(t("account.signedIn"));
    if (navigation.isFocused()) navigation.goBack();
  }

  function handleVerified(accountSwitch: AccountSwitch | null): void {
    if (accountSwitch) setStep({ name: "switch", accountSwitch });
    else finishSignIn();
  }

  return (
    <Screen title={t("account.signIn")}>
      <FormContent>
        <Card style={styles.card}>
          {step.name === "email" && (
            <EmailStep
              initialEmail={step.email}
              onCodeSent={(email) => setStep({ name: "code", email })}
            />
          )}
          {step.name === "code" && (
            <CodeStep
              email={step.email}
              onVerified={handleVerified}
              onChangeEmail={() => setStep({ ...step, name: "email" })}
            />
          )}
          {step.name === "switch" && (
            <SwitchStep
              accountSwitch={step.accountSwitch}
              onSignedIn={finishSignIn}
            />
          )}
        </Card>
      </FormContent>
    </Screen>
  );
}
