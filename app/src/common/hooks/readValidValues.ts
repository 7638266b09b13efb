import type { FieldValues, UseFormReturn } from "react-hook-form";

/** Resolves to the schema's output, or to null after showing the errors and focusing the first. */
export function readValidValues<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
): Promise<Output | null> {
  return new Promise((resolve, reject) => {
    form
      .handleSubmit(resolve, () => resolve(null))()
      .catch(reject);
  });
}
