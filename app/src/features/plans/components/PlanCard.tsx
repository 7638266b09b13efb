import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "@/common/components/Badge";
import { Button } from "@/common/components/Button";
import { Card } from "@/common/components/Card";
import { Icon } from "@/common/components/Icon";
import { Text } from "@/common/components/Text";
import { layout } from "@/common/theme/layout";
import type { PlanOffer } from "@/platform/billing";

import type { PlanId } from "../domain/plan";
import { usePlanStyles } from "../styles/usePlanStyles";

const BENEFITS = {
  free: ["oneFirearm", "reminders", "backupFile"],
  premium: ["unlimited", "allReminders", "sync"],
  partner: ["everything", "memberPrice"],
} as const;

interface Props {
  planId: PlanId;
  isCurrent: boolean;
  offer?: PlanOffer;
  /** Absent when the plan cannot be bought now. */
  onPurchase?: () => Promise<void>;
}

export function PlanCard({
  planId,
  isCurrent,
  offer,
  onPurchase,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = usePlanStyles();
  const name = t(`plans.names.${planId}`);
  return (
    <Card style={[styles.card, planId !== "free" && styles.featuredCard]}>
      <View>
        <View style={[layout.wrappingRow, styles.heading]}>
          <Text variant="heading" role="heading">
            {name}
          </Text>
          {isCurrent && (
            <Badge
              tone="valid"
              icon="check-circle"
              label={t("plans.current")}
            />
          )}
        </View>
        {offer && (
          <Text variant="subheading" color="primary">
            {t(`plans.pricePer.${offer.period}`, { price: offer.displayPrice })}
          </Text>
        )}
      </View>
      <View style={styles.benefits}>
        {BENEFITS[planId].map((benefit) => (
          <View key={benefit} style={layout.row}>
            <Icon name="check" size={18} />
            <Text style={layout.grow}>{t(`plans.benefits.${benefit}`)}</Text>
          </View>
        ))}
      </View>
      {offer && onPurchase && (
        <Button label={t("plans.subscribe", { name })} onPress={onPurchase} />
      )}
    </Card>
  );
}
