import { useState } from "react";

import type { RootRoutes } from "@/app/routes";
import { useServices } from "@/app/ServicesContext";
import { readValidValues } from "@/common/hooks/readValidValues";
import { useToggleSet } from "@/common/hooks/useToggleSet";
import type { Attachment } from "@/features/attachments/domain/attachment";
import { useAttachments } from "@/features/attachments/hooks/useAttachments";
import {
  useFormFiles,
  type FormFiles,
} from "@/features/attachments/hooks/useFormFiles";
import { useResumedDraft } from "@/features/attachments/hooks/useResumedDraft";
import type { ExtractedFields } from "@/features/extraction/domain/extractedFields";
import {
  useFirearmOffer,
  type FirearmOffer,
} from "@/features/extraction/hooks/useFirearmOffer";
import { useCollection } from "@/features/firearms/hooks/useCollection";

import { buildDocumentEntries } from "../domain/documentEntry";
import {
  toDocumentFormValues,
  type DocumentFormValues,
} from "../domain/documentForm";
import {
  resolveFormTarget,
  type DocumentFormTarget,
} from "../domain/documentFormTarget";

import {
  useDocumentFields,
  type DocumentFieldsForm,
} from "./useDocumentFields";

interface DocumentForm extends DocumentFieldsForm {
  target: DocumentFormTarget;
  savedAttachments: Attachment[];
  removeSavedAttachment: (attachmentId: string) => void;
  formFiles: FormFiles;
  firearmOffer: FirearmOffer;
  copyFirearmIds: string[];
  toggleCopyFirearm: (firearmId: string) => void;
  hasChanges: boolean;
  saveDocument: () => Promise<string | null>;
}

export function useDocumentForm({
  resumesDraft,
  ...targetIds
}: RootRoutes["DocumentForm"]): DocumentForm {
  const { documents, repository } = useServices();
  const collection = useCollection();
  // Kept from the first render, so that a sync cannot pull the record from under the form.
  const [target] = useState(() =>
    resolveFormTarget(
      collection,
      buildDocumentEntries(collection, repository.documents.listLive()),
      targetIds,
    ),
  );
  const { original, renewed, firearm, renewedCopies } = target;
  const draft = useResumedDraft(resumesDraft);

  const { form, autofill } = useDocumentFields({
    ...toDocumentFormValues(original ?? { kind: renewed?.kind }),
    ...draft?.values,
  });
  const [removedAttachmentIds, removeSavedAttachment] = useToggleSet<string>();
  const [copyFirearmIds, toggleCopyFirearm] = useToggleSet(
    renewedCopies.flatMap((copy) => copy.firearmId ?? []),
  );
  const savedAttachments = useAttachments(original?.id).filter(
    ({ id }) => !removedAttachmentIds.includes(id),
  );

  function toFormValues(fields: ExtractedFields): DocumentFormValues {
    const kind = target.kinds.find((candidate) => candidate === fields.kind);
    return toDocumentFormValues({ ...fields, kind });
  }

  const formFiles = useFormFiles({
    initialFiles: draft?.files ?? [],
    getDraft: () => ({
      routeName: "DocumentForm",
      routeParams: targetIds,
      values: form.getValues(),
    }),
    onExtracted: (fields) => autofill.fillEmptyFields(toFormValues(fields)),
    onWithdrawn: (fields) => autofill.withdrawValues(toFormValues(fields)),
  });
  const firearmOffer = useFirearmOffer(firearm, formFiles.extracted);

  async function saveDocument(): Promise<string | null> {
    const fields = await readValidValues(form);
    if (!fields) return null;
    const coveredFirearmIds = fields.kind === "transit" ? copyFirearmIds : [];
    const replacedCopies = renewedCopies.filter((copy) =>
      coveredFirearmIds.some((id) => id === copy.firearmId),
    );
    return documents.saveDocument({
      original,
      firearmId: firearm?.id ?? null,
      fields,
      addedFiles: formFiles.files,
      removedAttachmentIds,
      copyFirearmIds: coveredFirearmIds,
      renewedDocumentIds: renewed
        ? [renewed, ...replacedCopies].map(({ id }) => id)
        : [],
      firearmDetails: firearmOffer.acceptedDetails,
    });
  }

  return {
    target,
    form,
    autofill,
    savedAttachments,
    removeSavedAttachment,
    formFiles,
    firearmOffer,
    copyFirearmIds,
    toggleCopyFirearm,
    hasChanges:
      form.formState.isDirty ||
      formFiles.files.length > 0 ||
      removedAttachmentIds.length > 0 ||
      copyFirearmIds.length !== renewedCopies.length ||
      draft !== null,
    saveDocument,
  };
}
