import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "@/common/components/Badge";
import { layout } from "@/common/theme/layout";
import type { RecordOrigin } from "@/database/records";
import { useEntityName } from "@/features/club/hooks/useEntityName";

/** Names the club that a firearm or document came from. */
export function OriginBadge({ record }: { record: RecordOrigin }): ReactNode {
  const { t } = useTranslation();
  const name = useEntityName(record.entityId) ?? t("firearms.yourClub");
  if (record.source !== "club") return null;
  return (
    <View style={layout.wrappingRow}>
      <Badge
        icon="account-group"
        label={t("firearms.importedFrom", { name })}
      />
      {record.removedByClub && (
        <Badge
          tone="expiring"
          icon="alert"
          label={t("firearms.removedByClub")}
        />
      )}
    </View>
  );
}
