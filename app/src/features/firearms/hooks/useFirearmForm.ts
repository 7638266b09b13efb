import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";

import type { RootRoutes } from "@/app/routes";
import { useServices } from "@/app/ServicesContext";
import { readValidValues } from "@/common/hooks/readValidValues";
import {
  useFormFiles,
  type FormFiles,
} from "@/features/attachments/hooks/useFormFiles";
import { useResumedDraft } from "@/features/attachments/hooks/useResumedDraft";
import { toDocumentFormValues } from "@/features/documents/domain/documentForm";
import {
  useDocumentFields,
  type DocumentFieldsForm,
} from "@/features/documents/hooks/useDocumentFields";
import type { ExtractedFields } from "@/features/extraction/domain/extractedFields";
import {
  useAutofill,
  type Autofill,
} from "@/features/extraction/hooks/useAutofill";

import type { Firearm, FirearmFields } from "../domain/firearm";
import {
  firearmFormSchema,
  toFirearmFormValues,
  type FirearmFormValues,
} from "../domain/firearmForm";

import { useCollection } from "./useCollection";

interface FirearmForm {
  original: Firearm | undefined;
  form: UseFormReturn<FirearmFormValues, unknown, FirearmFields>;
  autofill: Autofill<FirearmFormValues>;
  /** The CRAF that is saved with a new firearm once a file is attached. */
  certificate: DocumentFieldsForm;
  formFiles: FormFiles;
  isOtherKindAttached: boolean;
  hasChanges: boolean;
  saveFirearm: () => Promise<string | null>;
}

const toFirearmValues = (fields: ExtractedFields) =>
  toFirearmFormValues({ ...fields, type: fields.firearmType });

export function useFirearmForm({
  firearmId,
  resumesDraft,
}: RootRoutes["FirearmForm"]): FirearmForm {
  const { firearms } = useServices();
  const { firearmsById } = useCollection();
  // Kept from the first render, so that a sync cannot pull the record from under the form.
  const [original] = useState(firearmsById.get(firearmId ?? "")?.firearm);
  const draft = useResumedDraft(resumesDraft);

  const form = useForm({
    resolver: zodResolver(firearmFormSchema),
    defaultValues: toFirearmFormValues(draft?.values ?? original ?? {}),
  });
  const autofill = useAutofill(form);
  const certificate = useDocumentFields({
    ...toDocumentFormValues({ kind: "craf" }),
    ...draft?.values,
  });

  function fillFromFile(fields: ExtractedFields): void {
    autofill.fillEmptyFields(toFirearmValues(fields));
    // Another document's number and dates must not become the CRAF's.
    if (fields.kind === "craf")
      certificate.autofill.fillEmptyFields(toDocumentFormValues(fields));
  }

  function withdrawFile(fields: ExtractedFields): void {
    autofill.withdrawValues(toFirearmValues(fields));
    certificate.autofill.withdrawValues(toDocumentFormValues(fields));
  }

  const formFiles = useFormFiles({
    initialFiles: draft?.files ?? [],
    getDraft: () => ({
      routeName: "FirearmForm",
      routeParams: {},
      values: { ...certificate.form.getValues(), ...form.getValues() },
    }),
    onExtracted: fillFromFile,
    onWithdrawn: withdrawFile,
  });
  const { files } = formFiles;

  async function saveFirearm(): Promise<string | null> {
    const certificateFields =
      files.length > 0 ? await readValidValues(certificate.form) : undefined;
    const fields = await readValidValues(form);
    if (!fields || certificateFields === null) return null;
    return firearms.saveFirearm({
      original,
      fields,
      certificate: certificateFields && { fields: certificateFields, files },
    });
  }

  return {
    original,
    form,
    autofill,
    certificate,
    formFiles,
    isOtherKindAttached: (formFiles.extracted?.kind ?? "craf") !== "craf",
    hasChanges: form.formState.isDirty || files.length > 0 || draft !== null,
    saveFirearm,
  };
}
