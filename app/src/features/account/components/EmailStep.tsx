import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/common/components/Button";
import { Text } from "@/common/components/Text";
import { TextField } from "@/common/components/TextField";
import { useAction } from "@/common/hooks/useAction";

import { parseEmail } from "../domain/email";
import { useRequestCode } from "../hooks/useRequestCode";
import {
  classifyAccountFailure,
  type AccountFailure,
} from "../services/accountFailure";

import { FailureBanner } from "./FailureBanner";
import { StepHeading } from "./StepHeading";

interface Props {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: Props): ReactNode {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  const [text, setText] = useState(initialEmail);
  const [failure, setFailure] = useState<AccountFailure | null>(null);
  const isInvalid = failure === "invalidEmail";

  // The button and the keyboard's key share one action: a second code would replace the first.
  const { runAction: submit, isRunning } = useAction(async () => {
    const email = parseEmail(text);
    setFailure(email ? null : "invalidEmail");
    if (!email) return;
    try {
      await requestCode(email);
      onCodeSent(email);
    } catch (error) {
      setFailure(classifyAccountFailure(error));
    }
  });

  return (
    <>
      <StepHeading
        icon="cloud-sync-outline"
        title={t("account.email.title")}
        message={t("account.email.message")}
      />
      <TextField
        label={t("account.email.label")}
        value={text}
        error={isInvalid ? t("account.errors.invalidEmail") : undefined}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={(value) => {
          setText(value);
          setFailure(null);
        }}
        onSubmitEditing={submit}
      />
      {failure && !isInvalid && <FailureBanner failure={failure} />}
      <Button
        label={t(isRunning ? "account.email.sending" : "account.email.submit")}
        disabled={isRunning}
        onPress={submit}
      />
      <Text variant="caption" color="textMuted" centered>
        {t("account.email.footnote")}
      </Text>
    </>
  );
}
