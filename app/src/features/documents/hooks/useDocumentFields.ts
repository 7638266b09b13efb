import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type UseFormReturn } from "react-hook-form";

import {
  useAutofill,
  type Autofill,
} from "@/features/extraction/hooks/useAutofill";

import type { DocumentFields } from "../domain/document";
import {
  documentFormSchema,
  type DocumentFormValues,
} from "../domain/documentForm";

export interface DocumentFieldsForm {
  form: UseFormReturn<DocumentFormValues, unknown, DocumentFields>;
  autofill: Autofill<DocumentFormValues>;
}

export function useDocumentFields(
  defaultValues: DocumentFormValues,
): DocumentFieldsForm {
  const form = useForm({
    resolver: zodResolver(documentFormSchema),
    defaultValues,
  });
  return { form, autofill: useAutofill(form) };
}
