import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, useWindowDimensions, View } from "react-native";
import { OtpInput, type OtpInputRef } from "react-native-otp-entry";

import { useServices } from "@/app/ServicesContext";
import { ScrollContent } from "@/common/components/ScrollContent";
import { Text } from "@/common/components/Text";
import { logFailure } from "@/common/logging";

import { PIN_LENGTH } from "../domain/lockout";
import { useLockoutSeconds } from "../hooks/useLockoutSeconds";
import { useLockStyles } from "../styles/useLockStyles";

import { Keypad, type IconKey } from "./Keypad";
import { Logo } from "./Logo";

/** On a shorter screen the logo would push the keypad out of view. */
const MIN_HEIGHT_FOR_LOGO = 700;

interface Props {
  title?: string;
  prompt: string;
  /** Receives the sixth digit's PIN, and resolves to an error message or null. */
  onSubmit: (pin: string) => Promise<string | null>;
  extraKey?: IconKey;
  footer?: ReactNode;
}

export function PinPad({
  title,
  prompt,
  onSubmit,
  extraKey,
  footer,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices().platform;
  const styles = useLockStyles();
  const { height } = useWindowDimensions();
  const lockoutSeconds = useLockoutSeconds();
  const input = useRef<OtpInputRef>(null);
  const [pin, setPin] = useState("");
  const [error, setError] = useState<string | null>(null);

  function changePin(value: string): void {
    // A full PIN is being checked.
    if (pin.length === PIN_LENGTH) return;
    device.playHaptic("tap");
    setError(null);
    input.current?.setValue(value);
  }

  async function submitPin(value: string): Promise<void> {
    const message = await onSubmit(value).catch((failure: unknown) => {
      logFailure("submitPin", failure);
      return t("common.actionFailed");
    });
    input.current?.setValue("");
    setError(message);
    if (!message) return;
    device.playHaptic("error");
    AccessibilityInfo.announceForAccessibility(message);
  }

  const problem =
    lockoutSeconds > 0
      ? t("lock.lockout", { duration: formatCountdown(lockoutSeconds) })
      : error;

  return (
    <ScrollContent contentContainerStyle={styles.pad}>
      {title && height >= MIN_HEIGHT_FOR_LOGO && <Logo />}
      <View style={styles.heading}>
        {title && (
          <Text variant="title" role="heading" centered>
            {title}
          </Text>
        )}
        <Text color={problem ? "expired" : "textMuted"} centered maxScale={1.5}>
          {problem ?? prompt}
        </Text>
      </View>
      <View
        accessible
        aria-label={t("lock.digitsEntered", { count: pin.length })}
        style={styles.dots}
      >
        <View aria-hidden>
          <OtpInput
            ref={input}
            numberOfDigits={PIN_LENGTH}
            autoFocus={false}
            secureTextEntry
            onTextChange={setPin}
            onFilled={(value) => void submitPin(value)}
            textInputProps={{
              editable: false,
              autoComplete: "off",
              textContentType: "none",
            }}
            theme={{
              pinCodeContainerStyle: styles.dot,
              filledPinCodeContainerStyle: styles.filledDot,
              pinCodeTextStyle: styles.dotText,
            }}
          />
        </View>
      </View>
      <Keypad
        isDisabled={lockoutSeconds > 0}
        extraKey={extraKey}
        onDigit={(digit) => changePin(pin + digit)}
        onDelete={() => changePin(pin.slice(0, -1))}
      />
      {footer}
    </ScrollContent>
  );
}

function formatCountdown(totalSeconds: number): string {
  if (totalSeconds <= 60) return `${totalSeconds}\u00a0s`;
  return `${Math.ceil(totalSeconds / 60)}\u00a0min`;
}
