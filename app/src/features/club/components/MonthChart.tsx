import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/common/components/Card";
import { Text } from "@/common/components/Text";
import { formatDate } from "@/common/i18n/formatters";

import type { MonthCount } from "../domain/habituality";
import { useHabitualityStyles } from "../styles/useHabitualityStyles";

const MAX_BAR_HEIGHT = 84;
/** Keeps one session from filling the chart. */
const MIN_SCALE_COUNT = 2;

interface ColumnProps extends MonthCount {
  scaleCount: number;
}

function MonthColumn({
  month,
  sessionCount,
  scaleCount,
}: ColumnProps): ReactNode {
  const styles = useHabitualityStyles();
  const { t } = useTranslation();
  const bar = { height: (MAX_BAR_HEIGHT * sessionCount) / scaleCount };
  const spokenCount = t("club.habituality.sessionCount", {
    count: sessionCount,
  });
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatDate(t, month, "MMMM YYYY")}: ${spokenCount}`}
      style={styles.chartColumn}
    >
      {sessionCount > 0 && (
        <Text variant="label" maxScale={1}>
          {sessionCount}
        </Text>
      )}
      <View style={[styles.bar, bar, sessionCount === 0 && styles.emptyBar]} />
      <Text variant="overline" color="textMuted" maxScale={1.3}>
        {formatDate(t, month, "MMM").charAt(0)}
      </Text>
    </View>
  );
}

export function MonthChart({ months }: { months: MonthCount[] }): ReactNode {
  const styles = useHabitualityStyles();
  const { t } = useTranslation();
  const scaleCount = Math.max(
    MIN_SCALE_COUNT,
    ...months.map(({ sessionCount }) => sessionCount),
  );
  const endMonths = [...months.slice(0, 1), ...months.slice(-1)];
  return (
    <Card>
      <View style={styles.chart}>
        {months.map((month) => (
          <MonthColumn key={month.month} {...month} scaleCount={scaleCount} />
        ))}
      </View>
      <View aria-hidden style={styles.chartRange}>
        {endMonths.map(({ month }) => (
          <Text key={month} variant="caption" color="textMuted" maxScale={1.5}>
            {formatDate(t, month, "MMM YYYY")}
          </Text>
        ))}
      </View>
    </Card>
  );
}
