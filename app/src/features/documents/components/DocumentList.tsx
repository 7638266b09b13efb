import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { Card } from "@/common/components/Card";
import { Icon } from "@/common/components/Icon";
import { Text } from "@/common/components/Text";
import { useContentStyle } from "@/common/hooks/useContentStyle";
import { layout } from "@/common/theme/layout";

import { selectActive, type DocumentEntry } from "../domain/documentEntry";
import { useDocumentStyles } from "../styles/useDocumentStyles";

import { DocumentCard } from "./DocumentCard";

const ARCHIVE_TOGGLE = "archiveToggle" as const;

interface Props {
  entries: DocumentEntry[];
  header?: ReactNode;
  emptyState: ReactElement;
  showsFirearm?: boolean;
}

/** The active documents, then the archived ones behind a toggle. */
export function DocumentList({
  entries,
  header,
  emptyState,
  showsFirearm,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useDocumentStyles();
  const contentStyle = useContentStyle({ hasFab: true });
  const [isArchiveOpen, setIsArchiveOpen] = useState(false);
  const archived = entries.filter(({ document }) => document.archived);
  const rows = [
    ...selectActive(entries),
    ...(archived.length > 0 ? [ARCHIVE_TOGGLE] : []),
    ...(isArchiveOpen ? archived : []),
  ];

  const archiveToggle = (
    <Card
      onPress={() => setIsArchiveOpen(!isArchiveOpen)}
      style={[layout.row, styles.archiveToggle]}
    >
      <Icon name="archive-outline" color="textMuted" />
      <Text color="textMuted" style={layout.grow}>
        {t("documents.archivedCount", { total: archived.length })}
      </Text>
      <Icon
        name={isArchiveOpen ? "chevron-up" : "chevron-down"}
        color="textMuted"
      />
    </Card>
  );

  return (
    <FlatList
      data={rows}
      keyExtractor={(row) => (row === ARCHIVE_TOGGLE ? row : row.document.id)}
      renderItem={({ item }) =>
        item === ARCHIVE_TOGGLE ? (
          archiveToggle
        ) : (
          <DocumentCard entry={item} showsFirearm={showsFirearm} />
        )
      }
      ListHeaderComponent={
        header ? <View style={layout.column}>{header}</View> : undefined
      }
      ListEmptyComponent={emptyState}
      contentContainerStyle={contentStyle}
    />
  );
}
