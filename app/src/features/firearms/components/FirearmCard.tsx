import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "@/common/components/Badge";
import { Card } from "@/common/components/Card";
import { Text } from "@/common/components/Text";
import { TitleRow } from "@/common/components/TitleRow";
import { useToday } from "@/common/hooks/useToday";
import { layout } from "@/common/theme/layout";
import { StatusBadge } from "@/features/documents/components/StatusBadge";
import { describeEarliestExpiry } from "@/features/documents/domain/documentText";

import type { FirearmEntry } from "../domain/collection";
import { getFirearmName } from "../domain/firearmText";
import { useFirearmStyles } from "../styles/useFirearmStyles";

import { FirearmSilhouette } from "./FirearmSilhouette";

/** A longer calibre would push the serial off the card. */
const MAX_CALIBRE_LENGTH = 16;

export function FirearmCard({ entry }: { entry: FirearmEntry }): ReactNode {
  const { firearm, activeDocumentCount, status, isLocked } = entry;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useFirearmStyles();
  const today = useToday();
  const calibre =
    firearm.calibre.length > MAX_CALIBRE_LENGTH
      ? `${firearm.calibre.slice(0, MAX_CALIBRE_LENGTH)}…`
      : firearm.calibre;

  return (
    <Card
      onPress={() => navigation.navigate("Firearm", { firearmId: firearm.id })}
    >
      <TitleRow
        leading={
          <View style={[styles.tile, layout.centered]}>
            <FirearmSilhouette
              type={firearm.type}
              width={firearm.type === "long" ? 52 : 42}
            />
          </View>
        }
        title={getFirearmName(t, firearm)}
        badges={
          <>
            <StatusBadge status={status} />
            {isLocked && (
              <Badge tone="neutral" icon="lock" label={t("plans.locked")} />
            )}
          </>
        }
      >
        {calibre && `${calibre} · `}
        <Text variant="caption" color="textMuted" monospace>
          {firearm.serial}
        </Text>
      </TitleRow>
      <View style={styles.cardFooter}>
        <Text
          variant="caption"
          color={status === "valid" ? "textMuted" : status}
          style={styles.shrinking}
        >
          {describeEarliestExpiry(t, entry, today)}
        </Text>
        <Text variant="caption" color="textMuted">
          {firearm.source === "club"
            ? t("firearms.fromClub")
            : activeDocumentCount > 0 &&
              t("documents.count", { count: activeDocumentCount })}
        </Text>
      </View>
    </Card>
  );
}
