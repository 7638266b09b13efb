import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { GradientCard } from "@/common/components/Card";
import { Icon, type IconName } from "@/common/components/Icon";
import { Text } from "@/common/components/Text";
import { layout } from "@/common/theme/layout";
import type { RecordSet } from "@/database/records";
import { RECORD_TYPES } from "@/features/sync/domain/change";

import { useContentsStyles } from "../styles/useContentsStyles";

interface CountsProps {
  records: RecordSet;
  isOnGradient?: boolean;
}

export function RecordCounts({
  records,
  isOnGradient,
}: CountsProps): ReactNode {
  const styles = useContentsStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.counts}>
      {RECORD_TYPES.map((type) => {
        const count = records[type].length;
        const label = t(`backup.contents.${type}`, { count });
        return (
          <View
            key={type}
            accessible
            role="group"
            aria-label={`${count} ${label}`}
            style={[styles.count, isOnGradient && styles.countOnGradient]}
          >
            <Text
              variant="heading"
              color={isOnGradient ? "onGradient" : "text"}
            >
              {count}
            </Text>
            <Text
              variant="caption"
              color={isOnGradient ? "onGradient" : "textMuted"}
              maxScale={1.5}
            >
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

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
