import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/common/components/Card";
import type { IconName } from "@/common/components/Icon";
import { IconTile } from "@/common/components/IconTile";
import { Text } from "@/common/components/Text";
import { layout } from "@/common/theme/layout";

interface Props {
  icon: IconName;
  title: string;
  description?: string;
  children?: ReactNode;
}

export function SectionCard({
  icon,
  title,
  description,
  children,
}: Props): ReactNode {
  return (
    <Card>
      <View style={layout.row}>
        <IconTile icon={icon} />
        <Text
          variant="subheading"
          role="heading"
          aria-live="polite"
          style={layout.grow}
        >
          {title}
        </Text>
      </View>
      {!!description && <Text color="textMuted">{description}</Text>}
      {children}
    </Card>
  );
}
