import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/common/components/Text";
import type { RecordSet } from "@/database/records";
import { RECORD_TYPES } from "@/features/sync/domain/change";

import { useContentsStyles } from "../styles/useContentsStyles";

interface Props {
  records: RecordSet;
  isOnGradient?: boolean;
}

export function RecordCounts({ records, isOnGradient }: Props): ReactNode {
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
