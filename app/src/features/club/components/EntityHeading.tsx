import type { ReactNode } from "react";
import { View } from "react-native";

import { IconTile } from "@/common/components/IconTile";
import { Text } from "@/common/components/Text";
import { layout } from "@/common/theme/layout";

import { getInitials } from "../domain/feed";

interface Props {
  name: string;
  description: string;
}

export function EntityHeading({ name, description }: Props): ReactNode {
  return (
    <View style={layout.row}>
      <IconTile>
        <Text aria-hidden variant="bodyStrong" color="primary" maxScale={1}>
          {getInitials(name)}
        </Text>
      </IconTile>
      <View style={layout.grow}>
        <Text variant="subheading">{name}</Text>
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      </View>
    </View>
  );
}
