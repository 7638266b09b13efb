import type { ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { OtpInput, type OtpInputRef } from "react-native-otp-entry";

import { useTheme } from "@/common/theme/ThemeContext";

import {
  MAX_DIGIT_SCALE,
  useCodeInputStyles,
} from "../styles/useCodeInputStyles";

interface Props {
  ref: Ref<OtpInputRef>;
  isInvalid: boolean;
  onChange: () => void;
  onFilled: (code: string) => void;
}

export function CodeInput({
  ref,
  isInvalid,
  onChange,
  onFilled,
}: Props): ReactNode {
  const styles = useCodeInputStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <OtpInput
      ref={ref}
      focusColor={isInvalid ? colors.expired : colors.primary}
      onTextChange={onChange}
      onFilled={onFilled}
      textInputProps={{
        accessibilityLabel: t("account.code.label"),
        // The library's Android default waits for an SMS.
        autoComplete: "one-time-code",
      }}
      textProps={{ maxFontSizeMultiplier: MAX_DIGIT_SCALE }}
      theme={{
        containerStyle: styles.cells,
        pinCodeContainerStyle: {
          ...styles.cell,
          ...(isInvalid && styles.invalidCell),
        },
        focusedPinCodeContainerStyle: styles.focusedCell,
        pinCodeTextStyle: styles.digit,
        focusStickStyle: styles.caret,
      }}
    />
  );
}
