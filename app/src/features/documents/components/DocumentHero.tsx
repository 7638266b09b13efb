import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { GradientCard } from "@/common/components/Card";
import { FieldGrid } from "@/common/components/FieldGrid";
import { Icon } from "@/common/components/Icon";
import { Text } from "@/common/components/Text";
import { formatDate } from "@/common/i18n/formatters";
import { layout } from "@/common/theme/layout";
import { getFirearmName } from "@/features/firearms/domain/firearmText";

import type { DocumentEntry } from "../domain/documentEntry";

import { KIND_ICONS } from "./kindIcons";

export function DocumentHero({
  entry: { document, firearm },
}: {
  entry: DocumentEntry;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <GradientCard isMuted={document.archived}>
      <View style={layout.row}>
        <View style={layout.grow}>
          <Text variant="overline" color="onGradientMuted" numberOfLines={2}>
            {firearm ? getFirearmName(t, firearm) : t("documents.personal")}
          </Text>
          <Text variant="heading" color="onGradient" role="heading">
            {t(`documents.kinds.${document.kind}`)}
          </Text>
        </View>
        <Icon name={KIND_ICONS[document.kind]} size={44} color="onGradient" />
      </View>
      {!!document.number && (
        <FieldGrid
          fields={[
            {
              label: t("documents.fields.number"),
              value: document.number,
              monospace: true,
            },
          ]}
        />
      )}
      <FieldGrid
        fields={[
          {
            label: t("documents.fields.issueDate"),
            value: document.issueDate ? formatDate(t, document.issueDate) : "",
          },
          {
            label: t("documents.fields.expiryDate"),
            value: document.expiryDate
              ? formatDate(t, document.expiryDate)
              : t("documents.noExpiry"),
          },
        ]}
      />
    </GradientCard>
  );
}
