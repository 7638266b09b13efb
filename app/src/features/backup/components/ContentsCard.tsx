import type { ReactNode } from "react";
import { View } from "react-native";

import { GradientCard } from "@/common/components/Card";
import { Icon, type IconName } from "@/common/components/Icon";
import { Text } from "@/common/components/Text";
import { layout } from "@/common/theme/layout";
import type { RecordSet } from "@/database/records";

import { RecordCounts } from "./RecordCounts";

interface Props {
  icon: IconName;
  overline: string;
  title: string;
  caption?: string;
  records: RecordSet;
}

export function ContentsCard({
  icon,
  overline,
  title,
  caption,
  records,
}: Props): ReactNode {
  return (
    <GradientCard>
      <View style={layout.row}>
        <View style={layout.grow}>
          <Text variant="overline" color="onGradientMuted">
            {overline}
          </Text>
          <Text variant="heading" color="onGradient">
            {title}
          </Text>
          {!!caption && (
            <Text variant="caption" color="onGradientMuted">
              {caption}
            </Text>
          )}
        </View>
        <Icon name={icon} size={40} color="onGradient" />
      </View>
      <RecordCounts records={records} isOnGradient />
    </GradientCard>
  );
}
