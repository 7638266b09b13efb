import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ScreenProps } from "@/app/routes";
import { useServices } from "@/app/ServicesContext";
import { Banner } from "@/common/components/Banner";
import { Button } from "@/common/components/Button";
import { Card } from "@/common/components/Card";
import { ConfirmDialog } from "@/common/components/ConfirmDialog";
import { IconButton } from "@/common/components/IconButton";
import { ListRow } from "@/common/components/ListRow";
import { MissingRecordScreen } from "@/common/components/MissingRecordScreen";
import { Screen } from "@/common/components/Screen";
import { ScrollContent } from "@/common/components/ScrollContent";
import { Section, SectionTitle } from "@/common/components/Section";
import { Text } from "@/common/components/Text";
import { showToast } from "@/common/components/Toast";
import { layout } from "@/common/theme/layout";
import { OriginBadge } from "@/features/firearms/components/OriginBadge";
import { ReadOnlyBanner } from "@/features/plans/components/ReadOnlyBanner";
import { ReminderSchedule } from "@/features/reminders/components/ReminderSchedule";

import { DocumentAttachments } from "../components/DocumentAttachments";
import { DocumentHero } from "../components/DocumentHero";
import { OldCertificateBanner } from "../components/OldCertificateBanner";
import { StatusBadge } from "../components/StatusBadge";
import { ValidityBar } from "../components/ValidityBar";
import { useDocument } from "../hooks/useDocumentEntries";

export function DocumentScreen(props: ScreenProps<"Document">): ReactNode {
  // A reminder or a renewal can change the route's document, and an open dialog must not carry over.
  return <DocumentDetails key={props.route.params.documentId} {...props} />;
}

function DocumentDetails({
  navigation,
  route,
}: ScreenProps<"Document">): ReactNode {
  const { documentId } = route.params;
  const { t } = useTranslation();
  const { documents } = useServices();
  const entry = useDocument(documentId);
  const [isDeleting, setIsDeleting] = useState(false);

  // After its own deletion the screen is leaving, and has nothing to explain.
  if (!entry)
    return isDeleting ? <Screen>{null}</Screen> : <MissingRecordScreen />;
  const { document, status, isLocked } = entry;
  const isActive = !isLocked && !document.archived;
  const isDue = status !== "valid";
  const renewDocument = () =>
    navigation.navigate("DocumentForm", { renewedDocumentId: documentId });

  async function deleteDocument(): Promise<void> {
    await documents.deleteDocument(document);
    showToast(t("documents.deleted"));
    navigation.goBack();
  }

  const actions = (
    <>
      {!isLocked && (
        <IconButton
          icon="pencil-outline"
          label={t("documents.edit")}
          onPress={() => navigation.navigate("DocumentForm", { documentId })}
        />
      )}
      <IconButton
        icon="trash-can-outline"
        label={t("documents.delete")}
        onPress={() => setIsDeleting(true)}
      />
    </>
  );

  return (
    <Screen actions={actions}>
      <ScrollContent>
        <DocumentHero entry={entry} />
        <OriginBadge record={document} />
        {isLocked && <ReadOnlyBanner />}
        {document.archived ? (
          <Banner
            icon="archive-outline"
            tone="neutral"
            message={t("documents.archivedHint")}
          />
        ) : (
          <>
            <Card>
              <View style={layout.wrappingRow}>
                <StatusBadge status={status} />
              </View>
              <ValidityBar entry={entry} />
              {isActive && isDue && (
                <Button
                  icon="autorenew"
                  label={t("documents.renew")}
                  onPress={renewDocument}
                />
              )}
            </Card>
            <OldCertificateBanner
              kind={document.kind}
              issueDate={document.issueDate}
            />
          </>
        )}
        <DocumentAttachments documentId={documentId} canAttach={isActive} />
        {!!document.notes && (
          <>
            <SectionTitle title={t("documents.fields.notes")} />
            <Card>
              <Text selectable>{document.notes}</Text>
            </Card>
          </>
        )}
        {isActive && (
          <ReminderSchedule
            kind={document.kind}
            expiryDate={document.expiryDate}
          />
        )}
        {!isLocked && (
          <Section>
            {isActive && !isDue && document.expiryDate && (
              <ListRow
                icon="autorenew"
                title={t("documents.renew")}
                onPress={renewDocument}
              />
            )}
            <ListRow
              icon={
                document.archived
                  ? "archive-arrow-up-outline"
                  : "archive-arrow-down-outline"
              }
              title={t(
                document.archived ? "documents.unarchive" : "documents.archive",
              )}
              trailing={null}
              onPress={() =>
                documents.setArchived(documentId, !document.archived)
              }
            />
          </Section>
        )}
      </ScrollContent>
      <ConfirmDialog
        isVisible={isDeleting}
        isDestructive
        title={t("documents.deleteTitle")}
        message={t("documents.deleteMessage")}
        confirmLabel={t("common.delete")}
        onConfirm={deleteDocument}
        onCancel={() => setIsDeleting(false)}
      />
    </Screen>
  );
}
