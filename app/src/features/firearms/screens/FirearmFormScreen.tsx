import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/routes";
import { Banner } from "@/common/components/Banner";
import { FormTextField } from "@/common/components/FormFields";
import { RecordForm } from "@/common/components/RecordForm";
import { SectionTitle } from "@/common/components/Section";
import { FormFileList } from "@/features/attachments/components/FormFileList";
import { ValidityFields } from "@/features/documents/components/ValidityFields";
import { FilledFieldsBanner } from "@/features/extraction/components/FilledFieldsBanner";

import { FirearmTypeField } from "../components/FirearmTypeField";
import { OriginBadge } from "../components/OriginBadge";
import { isSameSerial } from "../domain/firearmForm";
import { getFirearmName } from "../domain/firearmText";
import { useCollection } from "../hooks/useCollection";
import { useFirearmForm } from "../hooks/useFirearmForm";

export function FirearmFormScreen({
  navigation,
  route,
}: ScreenProps<"FirearmForm">): ReactNode {
  const { t } = useTranslation();
  const {
    original,
    form,
    autofill,
    certificate,
    formFiles,
    isOtherKindAttached,
    hasChanges,
    saveFirearm,
  } = useFirearmForm(route.params);
  const hasCertificate = formFiles.files.length > 0;
  const binding = { form, filledValues: autofill.filledValues };
  const serial = useWatch({ control: form.control, name: "serial" });

  function acceptValues(): void {
    autofill.acceptValues();
    certificate.autofill.acceptValues();
  }

  return (
    <RecordForm
      title={t(original ? "firearms.edit" : "firearms.new")}
      hasChanges={hasChanges}
      isSaveDisabled={formFiles.activity === "importing"}
      onSave={saveFirearm}
      onSaved={(firearmId) => navigation.popTo("Firearm", { firearmId })}
    >
      {original ? (
        <OriginBadge record={original} />
      ) : (
        <FormFileList
          formFiles={formFiles}
          title={t("firearms.fillFromCertificate")}
          description={t("firearms.fillFromCertificateHint")}
        />
      )}
      {isOtherKindAttached && (
        <Banner
          tone="expiring"
          icon="alert-outline"
          message={t("extraction.notCertificate")}
        />
      )}
      <FilledFieldsBanner
        count={
          autofill.filledCount +
          (hasCertificate ? certificate.autofill.filledCount : 0)
        }
        onAccept={acceptValues}
      />
      <FirearmTypeField
        {...binding}
        name="type"
        label={t("firearms.fields.type")}
      />
      <FormTextField
        {...binding}
        name="make"
        nextName="model"
        label={t("firearms.fields.make")}
        autoCapitalize="words"
      />
      <FormTextField
        {...binding}
        name="model"
        nextName="calibre"
        label={t("firearms.fields.model")}
        autoCapitalize="words"
      />
      <FormTextField
        {...binding}
        name="calibre"
        nextName="serial"
        label={t("firearms.fields.calibre")}
        autoCapitalize="none"
      />
      <FormTextField
        {...binding}
        name="serial"
        nextName="registrationNo"
        label={t("firearms.fields.serial")}
        autoCapitalize="characters"
      />
      <DuplicateSerialWarning serial={serial} ownId={original?.id} />
      <FormTextField
        {...binding}
        name="registrationNo"
        label={t("firearms.fields.registrationNo")}
        hint={t("firearms.registrationHint")}
        autoCapitalize="characters"
      />
      {hasCertificate && (
        <>
          <SectionTitle title={t("documents.kinds.craf")} />
          <ValidityFields {...certificate} />
        </>
      )}
    </RecordForm>
  );
}

function DuplicateSerialWarning({
  serial,
  ownId,
}: {
  serial: string;
  ownId: string | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const duplicate = useCollection().firearms.find(
    ({ firearm }) =>
      firearm.id !== ownId && isSameSerial(firearm.serial, serial),
  );
  return (
    serial !== "" &&
    duplicate && (
      <Banner
        tone="expiring"
        icon="alert-outline"
        message={t("firearms.duplicateSerial", {
          name: getFirearmName(t, duplicate.firearm),
        })}
      />
    )
  );
}
