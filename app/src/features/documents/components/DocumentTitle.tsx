import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/common/components/IconTile";
import { TitleRow } from "@/common/components/TitleRow";
import { getFirearmName } from "@/features/firearms/domain/firearmText";

import type { DocumentEntry } from "../domain/documentEntry";

import { KIND_ICONS } from "./kindIcons";
import { StatusBadge } from "./StatusBadge";

interface Props {
  entry: DocumentEntry;
  showsFirearm?: boolean;
  maxScale?: number;
}

export function DocumentTitle({
  entry: { document, firearm, status },
  showsFirearm,
  maxScale,
}: Props): ReactNode {
  const { t } = useTranslation();
  const details = [
    showsFirearm && firearm && getFirearmName(t, firearm),
    // "Other" documents often have only their notes to tell them apart.
    document.number
      ? t("documents.numbered", { number: document.number })
      : document.notes,
    !document.expiryDate && t("documents.noExpiry"),
  ];
  return (
    <TitleRow
      maxScale={maxScale}
      leading={<IconTile icon={KIND_ICONS[document.kind]} />}
      title={t(`documents.kinds.${document.kind}`)}
      badges={<StatusBadge status={status} isArchived={document.archived} />}
    >
      {details.filter(Boolean).join(" · ")}
    </TitleRow>
  );
}
