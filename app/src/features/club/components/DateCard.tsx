import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/common/components/Card";
import { IconTile } from "@/common/components/IconTile";
import { Text } from "@/common/components/Text";
import type { CalendarDate } from "@/common/dates/calendarDate";
import { formatDate } from "@/common/i18n/formatters";
import { layout } from "@/common/theme/layout";

interface Props {
  date: CalendarDate;
  title: string;
  /** One line each; empty ones are left out. */
  details: string[];
}

/** A competition or a practice session. */
export function DateCard({ date, title, details }: Props): ReactNode {
  const { t } = useTranslation();
  const lines = details.filter(Boolean);
  return (
    <Card>
      <View
        accessible
        aria-label={[formatDate(t, date), title, ...lines].join(", ")}
        style={layout.row}
      >
        <IconTile>
          <Text variant="subheading" color="primary" maxScale={1}>
            {formatDate(t, date, "D")}
          </Text>
          <Text variant="overline" color="primary" maxScale={1}>
            {formatDate(t, date, "MMM")}
          </Text>
        </IconTile>
        <View style={layout.grow}>
          <Text variant="subheading">{title}</Text>
          {lines.map((line, index) => (
            <Text key={index} variant="caption" color="textMuted">
              {line}
            </Text>
          ))}
        </View>
      </View>
    </Card>
  );
}
