import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "@/common/components/Badge";
import { Card } from "@/common/components/Card";
import { Icon } from "@/common/components/Icon";
import { Text } from "@/common/components/Text";
import { Touchable } from "@/common/components/Touchable";
import type { CalendarDate } from "@/common/dates/calendarDate";
import { formatDate } from "@/common/i18n/formatters";
import { layout } from "@/common/theme/layout";
import { useTheme } from "@/common/theme/ThemeContext";

import type { Entity, Membership, PracticeSession } from "../domain/feed";
import { computeHabituality } from "../domain/habituality";

import { describeProgress, describeStanding } from "./describeHabituality";
import { EntityHeading } from "./EntityHeading";
import { ProgressRing } from "./ProgressRing";

interface Props {
  entity: Entity;
  membership: Membership;
  sessions: PracticeSession[];
  today: CalendarDate;
}

function HabitualityLink({
  entity,
  sessions,
  today,
}: Omit<Props, "membership">): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useTheme();
  const navigation = useNavigation();
  const habituality = computeHabituality(entity, sessions, today);
  const title = t("club.habituality.title");
  const progress = describeProgress(t, habituality);
  const { shortfallDate } = habituality;
  const details = [describeStanding(t, habituality)];
  if (shortfallDate) {
    const date = formatDate(t, shortfallDate);
    details.push(t("club.habituality.fallsShort", { date }));
  }
  // With large text the ring would leave no room for a whole word.
  const hasRing = fontScale <= 1.3;

  return (
    <Touchable
      aria-label={[title, entity.name, progress, ...details].join(", ")}
      onPress={() =>
        navigation.navigate("Habituality", { entityId: entity.id })
      }
      style={layout.row}
    >
      {hasRing && <ProgressRing habituality={habituality} variant="card" />}
      <View style={layout.grow}>
        <Text variant="subheading">{title}</Text>
        {!hasRing && <Text variant="captionStrong">{progress}</Text>}
        <Text variant="caption" color="textMuted">
          {details.join("\n")}
        </Text>
      </View>
      <Icon name="chevron-right" color="textMuted" />
    </Touchable>
  );
}

function InactiveNote(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View style={layout.wrappingRow}>
        <Badge
          icon="account-off-outline"
          tone="expiring"
          label={t("club.inactive.badge")}
        />
      </View>
      <Text variant="caption" color="textMuted">
        {t("club.inactive.message")}
      </Text>
    </>
  );
}

export function EntityCard({ membership, ...linkProps }: Props): ReactNode {
  const { t } = useTranslation();
  const { name, kind } = linkProps.entity;
  const kindLabel = t(`club.kinds.${kind}`);
  const description = membership.active
    ? t("club.memberSince", {
        kind: kindLabel,
        year: formatDate(t, membership.since, "YYYY"),
      })
    : kindLabel;
  return (
    <Card>
      <EntityHeading name={name} description={description} />
      {membership.active ? (
        <HabitualityLink {...linkProps} />
      ) : (
        <InactiveNote />
      )}
    </Card>
  );
}
