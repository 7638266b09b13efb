import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { Icon, type IconName } from "@/common/components/Icon";
import { Text } from "@/common/components/Text";
import { Touchable } from "@/common/components/Touchable";
import { layout } from "@/common/theme/layout";
import { TOUCH_TARGET } from "@/common/theme/tokens";

import { useLockStyles } from "../styles/useLockStyles";

const DIGIT_ROWS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
];
const MAX_KEY_SIZE = 76;

export interface IconKey {
  icon: IconName;
  label: string;
  onPress: () => void;
}

interface Props {
  isDisabled: boolean;
  /** The key to the left of zero. */
  extraKey?: IconKey;
  onDigit: (digit: string) => void;
  onDelete: () => void;
}

export function Keypad({
  isDisabled,
  extraKey,
  onDigit,
  onDelete,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useLockStyles();
  const { height } = useWindowDimensions();
  const keySize = Math.max(TOUCH_TARGET, Math.min(MAX_KEY_SIZE, height / 10));
  const keyStyle = [layout.centered, { width: keySize, height: keySize }];

  const renderDigit = (digit: string) => (
    <Touchable
      key={digit}
      aria-label={digit}
      disabled={isDisabled}
      onPress={() => onDigit(digit)}
      style={[keyStyle, styles.digitKey]}
    >
      <Text variant="title" style={styles.digit}>
        {digit}
      </Text>
    </Touchable>
  );
  const renderIcon = ({ icon, label, onPress }: IconKey) => (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={keyStyle}
    >
      <Icon name={icon} size={28} />
    </Touchable>
  );

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={styles.keyRow}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={styles.keyRow}>
        {extraKey ? renderIcon(extraKey) : <View style={keyStyle} />}
        {renderDigit("0")}
        {renderIcon({
          icon: "backspace-outline",
          label: t("lock.deleteDigit"),
          onPress: onDelete,
        })}
      </View>
    </View>
  );
}
