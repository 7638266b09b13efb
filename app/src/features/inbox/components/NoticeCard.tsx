import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useServices } from "@/app/ServicesContext";
import { Card } from "@/common/components/Card";
import type { IconName } from "@/common/components/Icon";
import { IconTile } from "@/common/components/IconTile";
import { Text } from "@/common/components/Text";
import { toCalendarDate } from "@/common/dates/calendarDate";
import { useToday } from "@/common/hooks/useToday";
import { formatRecentDate } from "@/common/i18n/formatters";
import { layout } from "@/common/theme/layout";
import { KIND_ICONS } from "@/features/documents/components/kindIcons";
import { describeExpiry } from "@/features/documents/domain/documentText";
import { useDocument } from "@/features/documents/hooks/useDocumentEntries";
import { getFirearmName } from "@/features/firearms/domain/firearmText";

import type { Notice } from "../domain/notice";
import { useInboxStyles } from "../styles/useInboxStyles";

interface NoticeText {
  icon: IconName;
  title: string;
  origin: string;
}

function useNoticeText({
  target,
  targetId,
  title,
}: Notice): NoticeText | undefined {
  const { t } = useTranslation();
  const today = useToday();
  const entry = useDocument(target === "document" ? targetId : undefined);
  if (target === "news")
    return { icon: "bullhorn-outline", title, origin: t("inbox.clubNotice") };
  if (target === "habituality")
    return {
      icon: "target",
      title: t("inbox.practiceRecorded"),
      origin: title,
    };
  return (
    entry && {
      icon: KIND_ICONS[entry.document.kind],
      title: describeExpiry(t, entry.document, today),
      origin: entry.firearm
        ? getFirearmName(t, entry.firearm)
        : t("documents.personal"),
    }
  );
}

export function NoticeCard({ notice }: { notice: Notice }): ReactNode {
  const { t } = useTranslation();
  const { inbox } = useServices();
  const today = useToday();
  const styles = useInboxStyles();
  const text = useNoticeText(notice);
  if (!text) return null;

  const date = formatRecentDate(
    t,
    toCalendarDate(new Date(notice.createdAt)),
    today,
  );
  return (
    <Card onPress={() => inbox.open(notice)} style={layout.row}>
      <IconTile icon={text.icon} />
      <View style={layout.grow}>
        <Text variant={notice.read ? "body" : "bodyStrong"}>{text.title}</Text>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {[date, text.origin].join(" · ")}
        </Text>
      </View>
      {!notice.read && (
        <View
          role="img"
          aria-label={t("inbox.unread")}
          style={styles.unreadDot}
        />
      )}
    </Card>
  );
}
