import { useCallback, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, useWindowDimensions, View } from "react-native";

import { Header } from "@/common/components/Header";
import { IconButton } from "@/common/components/IconButton";
import { SafeArea } from "@/common/components/Screen";
import { useBackHandler } from "@/common/hooks/useBackHandler";
import { useBottomInset } from "@/common/hooks/useContentStyle";
import { useRecordQuery } from "@/common/hooks/useRecordQuery";
import { layout } from "@/common/theme/layout";
import { getFirearmName } from "@/features/firearms/domain/firearmText";
import { useCollection } from "@/features/firearms/hooks/useCollection";

import { PresentedDocument } from "../components/PresentedDocument";
import { ProblemsPage } from "../components/ProblemsPage";
import {
  listPresentationPages,
  type PresentationPage,
} from "../domain/presentation";
import { useAllDocuments } from "../hooks/useDocumentEntries";
import { useDocumentStyles } from "../styles/useDocumentStyles";

interface Props {
  firearmId: string;
  onClose: () => void;
}

/** Drawn over the lock screen, outside the navigator: whoever holds the phone can reach nothing else. */
export function PresentationScreen({ firearmId, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useDocumentStyles();
  const { width } = useWindowDimensions();
  const { firearmsById, today } = useCollection();
  const entry = firearmsById.get(firearmId);
  const documents = useAllDocuments();
  const pages = useRecordQuery(
    useCallback(
      (repository) =>
        entry
          ? listPresentationPages({
              firearmId: entry.firearm.id,
              documents,
              today,
              listAttachments: (id) => repository.listAttachmentsOf(id),
            })
          : [],
      [documents, entry, today],
    ),
  );
  const pager = useRef<FlatList<PresentationPage>>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const [pageHeight, setPageHeight] = useState<number>();
  const bottomInset = useBottomInset();
  useBackHandler(onClose);

  function showPage(index: number): void {
    setPageIndex(index);
    pager.current?.scrollToIndex({ index, animated: false });
  }

  function renderPage(page: PresentationPage): ReactNode {
    if ("entry" in page)
      return (
        <PresentedDocument entry={page.entry} attachment={page.attachment} />
      );
    return (
      <ProblemsPage
        problems={page.problems}
        onContinue={pages.length > 1 ? () => showPage(1) : undefined}
      />
    );
  }

  return (
    <SafeArea>
      <Header
        title={entry && getFirearmName(t, entry.firearm)}
        actions={
          <IconButton
            icon="close"
            label={t("documents.presentation.close")}
            onPress={onClose}
          />
        }
      />
      <FlatList
        ref={pager}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={pages}
        extraData={[pageIndex, pageHeight]}
        style={layout.fill}
        onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}
        getItemLayout={(_, index) => ({
          index,
          length: width,
          offset: width * index,
        })}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        renderItem={({ item, index }) => (
          <View
            collapsable={false}
            aria-hidden={index !== pageIndex}
            style={{ width, height: pageHeight }}
          >
            {/* Only the neighbours are decrypted ahead. */}
            {Math.abs(index - pageIndex) <= 1 && renderPage(item)}
          </View>
        )}
      />
      <View style={[styles.pager, { marginBottom: bottomInset }]}>
        <View style={styles.pagerButton}>
          {pageIndex > 0 && (
            <IconButton
              icon="chevron-left"
              label={t("documents.presentation.previous")}
              onPress={() => showPage(pageIndex - 1)}
            />
          )}
        </View>
        <View
          accessible
          aria-label={t("documents.presentation.position", {
            position: pageIndex + 1,
            total: pages.length,
          })}
          style={styles.pageDots}
        >
          {pages.map(({ key }, index) => (
            <View
              key={key}
              style={[
                styles.pageDot,
                index === pageIndex && styles.currentPageDot,
              ]}
            />
          ))}
        </View>
        <View style={styles.pagerButton}>
          {pageIndex < pages.length - 1 && (
            <IconButton
              icon="chevron-right"
              label={t("documents.presentation.next")}
              onPress={() => showPage(pageIndex + 1)}
            />
          )}
        </View>
      </View>
    </SafeArea>
  );
}
