import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormDateField, FormTextField } from "@/common/components/FormFields";
import { parseDateInput } from "@/common/dates/dateInput";

import type { DocumentFieldsForm } from "../hooks/useDocumentFields";

import { OldCertificateBanner } from "./OldCertificateBanner";

/** A document's number and dates. */
export function ValidityFields({
  form,
  autofill,
}: DocumentFieldsForm): ReactNode {
  const { t } = useTranslation();
  const [kind, issueDate] = useWatch({
    control: form.control,
    name: ["kind", "issueDate"],
  });
  const binding = { form, filledValues: autofill.filledValues };
  return (
    <>
      <FormTextField
        {...binding}
        name="number"
        nextName="issueDate"
        label={t("documents.fields.number")}
        autoCapitalize="characters"
      />
      <FormDateField
        {...binding}
        name="issueDate"
        nextName="expiryDate"
        label={t("documents.fields.issueDate")}
      />
      <FormDateField
        {...binding}
        name="expiryDate"
        label={t("documents.fields.expiryDate")}
      />
      <OldCertificateBanner kind={kind} issueDate={parseDateInput(issueDate)} />
    </>
  );
}
