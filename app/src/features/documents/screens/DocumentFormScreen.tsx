import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/routes";
import { Banner } from "@/common/components/Banner";
import { FormSelectField, FormTextField } from "@/common/components/FormFields";
import { RecordForm } from "@/common/components/RecordForm";
import { parseDateInput } from "@/common/dates/dateInput";
import { AttachmentCard } from "@/features/attachments/components/AttachmentCard";
import { FormFileList } from "@/features/attachments/components/FormFileList";
import { FilledFieldsBanner } from "@/features/extraction/components/FilledFieldsBanner";
import { FirearmFindings } from "@/features/extraction/components/FirearmFindings";
import { getFirearmName } from "@/features/firearms/domain/firearmText";
import { ReminderSchedule } from "@/features/reminders/components/ReminderSchedule";

import { FirearmChooser } from "../components/FirearmChooser";
import { ValidityFields } from "../components/ValidityFields";
import { useDocumentForm } from "../hooks/useDocumentForm";

export function DocumentFormScreen({
  navigation,
  route,
}: ScreenProps<"DocumentForm">): ReactNode {
  const { t } = useTranslation();
  const state = useDocumentForm(route.params);
  const { form, autofill, formFiles, savedAttachments } = state;
  const { original, renewed, firearm, kinds, copyCandidates, renewedCopies } =
    state.target;
  const [kind, expiryDate] = useWatch({
    control: form.control,
    name: ["kind", "expiryDate"],
  });
  const creationTitle = t(renewed ? "documents.renewTitle" : "documents.new");

  return (
    <RecordForm
      title={original ? t("documents.edit") : creationTitle}
      subtitle={firearm ? getFirearmName(t, firearm) : t("documents.personal")}
      hasChanges={state.hasChanges}
      isSaveDisabled={formFiles.activity === "importing"}
      onSave={state.saveDocument}
      onSaved={(documentId) =>
        renewed
          ? navigation.popTo("Document", { documentId })
          : navigation.goBack()
      }
    >
      {renewed && (
        <Banner icon="autorenew" message={t("documents.renewHint")} />
      )}
      {savedAttachments.map((attachment) => (
        <AttachmentCard
          key={attachment.id}
          file={attachment}
          onRemove={() => state.removeSavedAttachment(attachment.id)}
        />
      ))}
      <FormFileList
        formFiles={formFiles}
        hasSavedFiles={savedAttachments.length > 0}
        title={t("attachments.attach")}
        description={t("attachments.attachHint")}
      />
      <FilledFieldsBanner
        count={autofill.filledCount}
        onAccept={autofill.acceptValues}
      />
      <FirearmFindings offer={state.firearmOffer} />
      <FormSelectField
        form={form}
        filledValues={autofill.filledValues}
        name="kind"
        label={t("documents.fields.kind")}
        options={kinds.map((value) => ({
          value,
          label: t(`documents.kinds.${value}`),
        }))}
      />
      <ValidityFields form={form} autofill={autofill} />
      <FormTextField
        form={form}
        name="notes"
        label={t("documents.fields.notes")}
        multiline
        autoCorrect
      />
      {kind === "transit" && copyCandidates.length > 0 && (
        <FirearmChooser
          title={t(
            renewedCopies.length > 0
              ? "documents.alsoRenew"
              : "documents.alsoAppliesTo",
          )}
          firearms={copyCandidates}
          selectedIds={state.copyFirearmIds}
          onToggle={state.toggleCopyFirearm}
        />
      )}
      {!original?.archived && (
        <ReminderSchedule kind={kind} expiryDate={parseDateInput(expiryDate)} />
      )}
    </RecordForm>
  );
}
