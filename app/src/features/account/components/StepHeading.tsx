import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "@/common/components/Icon";
import { Text } from "@/common/components/Text";
import { layout } from "@/common/theme/layout";
import { useTheme } from "@/common/theme/ThemeContext";

import { useSignInStyles } from "../styles/useSignInStyles";

interface Props {
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}

export function StepHeading({
  icon,
  title,
  message,
  children,
}: Props): ReactNode {
  const styles = useSignInStyles();
  const { isCompact } = useTheme();
  return (
    <View style={styles.heading}>
      {!isCompact && (
        <View style={[styles.emblem, layout.centered]}>
          <Icon name={icon} size={32} />
        </View>
      )}
      <Text variant="heading" role="heading" centered>
        {title}
      </Text>
      <View>
        <Text color="textMuted" centered>
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}
