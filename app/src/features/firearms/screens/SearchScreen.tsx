import { useDeferredValue, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { EmptyState } from "@/common/components/EmptyState";
import { Screen } from "@/common/components/Screen";
import { TextField } from "@/common/components/TextField";
import { useContentStyle } from "@/common/hooks/useContentStyle";
import { DocumentCard } from "@/features/documents/components/DocumentCard";
import { useAllDocuments } from "@/features/documents/hooks/useDocumentEntries";

import { FirearmCard } from "../components/FirearmCard";
import { buildSearchIndex, searchRecords } from "../domain/search";
import { useCollection } from "../hooks/useCollection";
import { useFirearmStyles } from "../styles/useFirearmStyles";

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useFirearmStyles();
  const contentStyle = useContentStyle();
  const { firearms } = useCollection();
  const documents = useAllDocuments();
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  const index = useMemo(
    () =>
      buildSearchIndex(
        { firearms, documents },
        t("documents.kinds", { returnObjects: true }),
      ),
    [firearms, documents, t],
  );
  const results = useMemo(
    () => searchRecords(index, deferredQuery),
    [index, deferredQuery],
  );
  const emptyKey = deferredQuery.trim() ? "noResults" : "prompt";

  return (
    <Screen title={t("firearms.search.title")}>
      <View style={styles.searchField}>
        <TextField
          label={t("firearms.search.label")}
          value={query}
          onChangeText={setQuery}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          icon={query ? undefined : "magnify"}
          action={
            query
              ? {
                  icon: "close",
                  label: t("firearms.search.clear"),
                  onPress: () => setQuery(""),
                }
              : undefined
          }
        />
      </View>
      <FlatList
        data={results}
        keyExtractor={(result) =>
          "document" in result ? result.document.id : result.firearm.id
        }
        renderItem={({ item }) =>
          "document" in item ? (
            <DocumentCard entry={item} showsFirearm />
          ) : (
            <FirearmCard entry={item} />
          )
        }
        ListEmptyComponent={
          <View>
            <EmptyState
              icon="text-search"
              title={t(`firearms.search.${emptyKey}.title`)}
              message={t(`firearms.search.${emptyKey}.message`)}
            />
          </View>
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}
