import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { OtpInputRef } from "react-native-otp-entry";
import { ActivityIndicator } from "react-native-paper";

import { useServices } from "@/app/ServicesContext";
import { Button } from "@/common/components/Button";
import { Text } from "@/common/components/Text";
import { showToast } from "@/common/components/Toast";
import { useAction } from "@/common/hooks/useAction";

import { useCountdown } from "../hooks/useCountdown";
import { useRequestCode } from "../hooks/useRequestCode";
import {
  classifyAccountFailure,
  type AccountFailure,
} from "../services/accountFailure";
import type { AccountSwitch } from "../services/accountService";
import { useSignInStyles } from "../styles/useSignInStyles";

import { CodeInput } from "./CodeInput";
import { FailureBanner } from "./FailureBanner";
import { StepHeading } from "./StepHeading";

const RESEND_DELAY_SECONDS = 60;

interface Props {
  email: string;
  onVerified: (accountSwitch: AccountSwitch | null) => void;
  onChangeEmail: () => void;
}

export function CodeStep({
  email,
  onVerified,
  onChangeEmail,
}: Props): ReactNode {
  const styles = useSignInStyles();
  const { t } = useTranslation();
  const { account, platform } = useServices();
  const requestCode = useRequestCode();
  const { secondsLeft, restart } = useCountdown(RESEND_DELAY_SECONDS);
  const inputRef = useRef<OtpInputRef>(null);
  const codeRef = useRef("");
  const [failure, setFailure] = useState<AccountFailure | null>(null);

  const { runAction: verifyCode, isRunning } = useAction(async () => {
    setFailure(null);
    try {
      onVerified(await account.verifyCode(email, codeRef.current));
    } catch (error) {
      const cause = classifyAccountFailure(error);
      if (cause === "invalidCode") inputRef.current?.clear();
      platform.device.playHaptic("error");
      setFailure(cause);
    }
  });

  async function resendCode(): Promise<void> {
    try {
      await requestCode(email);
      inputRef.current?.clear();
      setFailure(null);
      restart();
      showToast(t("account.code.resent"));
    } catch (error) {
      showToast(t(`account.errors.${classifyAccountFailure(error)}`), "error");
    }
  }

  const canRetry = failure === "unreachable" || failure === "unknown";
  return (
    <>
      <StepHeading
        icon="email-outline"
        title={t("account.code.title")}
        message={t("account.code.message")}
      >
        <Text variant="bodyStrong" centered>
          {email}
        </Text>
      </StepHeading>
      <CodeInput
        ref={inputRef}
        isInvalid={failure === "invalidCode"}
        onChange={() => setFailure(null)}
        onFilled={(code) => {
          codeRef.current = code;
          verifyCode();
        }}
      />
      {isRunning && (
        <ActivityIndicator accessibilityLabel={t("account.code.checking")} />
      )}
      {failure && (
        <FailureBanner
          failure={failure}
          action={
            canRetry
              ? { label: t("common.retry"), onPress: verifyCode }
              : undefined
          }
        />
      )}
      <View>
        {secondsLeft > 0 ? (
          <Text color="textMuted" centered style={styles.countdown}>
            {t("account.code.resendIn", { seconds: secondsLeft })}
          </Text>
        ) : (
          <Button
            variant="tonal"
            label={t("account.code.resend")}
            onPress={resendCode}
          />
        )}
        <Button
          variant="text"
          label={t("account.code.changeEmail")}
          onPress={onChangeEmail}
        />
      </View>
    </>
  );
}
