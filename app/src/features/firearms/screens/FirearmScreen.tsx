import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/routes";
import { useServices } from "@/app/ServicesContext";
import { Button } from "@/common/components/Button";
import { ConfirmDialog } from "@/common/components/ConfirmDialog";
import { Fab } from "@/common/components/Fab";
import { IconButton } from "@/common/components/IconButton";
import { MissingRecordScreen } from "@/common/components/MissingRecordScreen";
import { Screen } from "@/common/components/Screen";
import { SectionTitle } from "@/common/components/Section";
import { Text } from "@/common/components/Text";
import { showToast } from "@/common/components/Toast";
import { DocumentList } from "@/features/documents/components/DocumentList";
import { useFirearmDocuments } from "@/features/documents/hooks/useDocumentEntries";
import { ReadOnlyBanner } from "@/features/plans/components/ReadOnlyBanner";

import { FirearmHero } from "../components/FirearmHero";
import { OriginBadge } from "../components/OriginBadge";
import { getFirearmName } from "../domain/firearmText";
import { useCollection } from "../hooks/useCollection";

export function FirearmScreen({
  navigation,
  route,
}: ScreenProps<"Firearm">): ReactNode {
  const { firearmId } = route.params;
  const { t } = useTranslation();
  const { firearms, lock } = useServices();
  const entry = useCollection().firearmsById.get(firearmId);
  const documents = useFirearmDocuments(firearmId);
  const [isDeleting, setIsDeleting] = useState(false);

  // After its own deletion the screen is leaving, and has nothing to explain.
  if (!entry)
    return isDeleting ? <Screen>{null}</Screen> : <MissingRecordScreen />;
  const { firearm, isLocked } = entry;

  async function deleteFirearm(): Promise<void> {
    await firearms.deleteFirearm(firearm);
    showToast(t("firearms.deleted"));
    navigation.goBack();
  }

  const actions = (
    <>
      {!isLocked && (
        <IconButton
          icon="pencil-outline"
          label={t("firearms.edit")}
          onPress={() => navigation.navigate("FirearmForm", { firearmId })}
        />
      )}
      <IconButton
        icon="trash-can-outline"
        label={t("firearms.delete")}
        onPress={() => setIsDeleting(true)}
      />
    </>
  );
  const header = (
    <>
      <FirearmHero firearm={firearm} />
      <OriginBadge record={firearm} />
      {isLocked && <ReadOnlyBanner />}
      <Button
        variant="tonal"
        icon="badge-account-horizontal-outline"
        label={t("documents.presentation.open")}
        onPress={() => lock.presentDocuments(firearmId)}
      />
      <SectionTitle title={t("common.tabs.documents")} />
    </>
  );

  return (
    <Screen actions={actions}>
      <DocumentList
        entries={documents}
        header={header}
        emptyState={
          <Text color="textMuted">
            {t(isLocked ? "documents.none" : "firearms.noDocumentsHint")}
          </Text>
        }
      />
      {!isLocked && (
        <Fab
          showsLabel
          label={t("documents.add")}
          onPress={() => navigation.navigate("DocumentForm", { firearmId })}
        />
      )}
      <ConfirmDialog
        isVisible={isDeleting}
        isDestructive
        title={t("firearms.deleteTitle", { name: getFirearmName(t, firearm) })}
        message={t("firearms.deleteMessage")}
        confirmLabel={t("common.delete")}
        onConfirm={deleteFirearm}
        onCancel={() => setIsDeleting(false)}
      />
    </Screen>
  );
}
