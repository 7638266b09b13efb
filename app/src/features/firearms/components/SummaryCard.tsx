import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { GradientCard } from "@/common/components/Card";
import { Text } from "@/common/components/Text";
import { Touchable } from "@/common/components/Touchable";
import { countDays } from "@/common/dates/calendarDate";
import { formatDate } from "@/common/i18n/formatters";
import { layout } from "@/common/theme/layout";
import { STATUSES } from "@/features/documents/domain/status";

import { findOwner, type Collection } from "../domain/collection";
import { getFirearmName } from "../domain/firearmText";
import { useFirearmStyles } from "../styles/useFirearmStyles";

export function SummaryCard({
  collection,
}: {
  collection: Collection;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useFirearmStyles();
  return (
    <GradientCard>
      <NextExpiry collection={collection} />
      <View style={styles.counts}>
        {STATUSES.map((status) => {
          const count = collection.statusCounts[status];
          const label = t(`documents.statusCounts.${status}`, { count });
          return (
            <Touchable
              key={status}
              aria-label={`${count} ${label}`}
              onPress={() =>
                navigation.navigate("DocumentsByStatus", { status })
              }
              style={styles.count}
            >
              <Text variant="heading" color="onGradient">
                {count}
              </Text>
              <Text variant="caption" color="onGradient" maxScale={1.5}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </GradientCard>
  );
}

function NextExpiry({ collection }: { collection: Collection }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useFirearmStyles();
  const document = collection.nextToExpire;
  const overline = (
    <Text variant="overline" color="onGradientMuted" maxScale={1.5}>
      {t("firearms.nextToExpire")}
    </Text>
  );

  if (!document?.expiryDate) {
    return (
      <View>
        {overline}
        <Text variant="heading" color="onGradient">
          {t("firearms.nothingToExpire")}
        </Text>
      </View>
    );
  }

  const { id, kind, expiryDate } = document;
  const owner = findOwner(collection, document);
  const remainingDays = countDays(collection.today, expiryDate);
  const details = [
    owner && getFirearmName(t, owner.firearm),
    formatDate(t, expiryDate),
  ];
  return (
    <Touchable
      onPress={() => navigation.navigate("Document", { documentId: id })}
      style={layout.row}
    >
      <View style={layout.grow}>
        {overline}
        <Text variant="heading" color="onGradient" maxScale={1.2}>
          {t(`documents.kinds.${kind}`)}
        </Text>
        <Text
          variant="caption"
          color="onGradientMuted"
          numberOfLines={3}
          maxScale={1.5}
        >
          {details.filter(Boolean).join(" · ")}
        </Text>
      </View>
      <View style={styles.remainingDays}>
        <Text
          variant={remainingDays === 0 ? "heading" : "title"}
          color="onGradient"
        >
          {remainingDays === 0 ? t("common.today") : remainingDays}
        </Text>
        {remainingDays > 0 && (
          <Text variant="caption" color="onGradientMuted" maxScale={1.5}>
            {t("firearms.dayUnit", { count: remainingDays })}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
