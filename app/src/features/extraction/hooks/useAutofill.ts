import { useState } from "react";
import {
  useWatch,
  type Path,
  type PathValue,
  type UseFormReturn,
} from "react-hook-form";

export interface Autofill<Values> {
  /** The values that were read from a file and that the user has not yet edited or accepted. */
  filledValues: Partial<Values>;
  filledCount: number;
  fillEmptyFields: (values: Partial<Values>) => void;
  /** Empties the fields that still hold these values unreviewed, when their file is removed. */
  withdrawValues: (values: Partial<Values>) => void;
  acceptValues: () => void;
}

export function useAutofill<Values extends Record<string, string>, Output>(
  form: UseFormReturn<Values, unknown, Output>,
): Autofill<Values> {
  const [filledValues, setFilledValues] = useState<Partial<Values>>({});
  const currentValues = useWatch({ control: form.control });

  function setField(name: string, value: unknown): void {
    form.setValue(
      name as Path<Values>,
      value as PathValue<Values, Path<Values>>,
      { shouldDirty: true, shouldValidate: form.formState.isSubmitted },
    );
  }

  function withdrawValues(values: Partial<Values>): void {
    for (const [name, value] of Object.entries(filledValues)) {
      if (values[name] === value && form.getValues()[name] === value)
        setField(name, "");
    }
  }

  function fillEmptyFields(values: Partial<Values>): void {
    // Read now, not at render: the user may have typed during the analysis.
    const typedValues = form.getValues();
    const entries = Object.entries(values).filter(
      ([name, value]) => value && !typedValues[name]?.trim(),
    );
    for (const [name, value] of entries) setField(name, value);
    setFilledValues((previous) => ({
      ...previous,
      ...Object.fromEntries(entries),
    }));
  }

  return {
    filledValues,
    filledCount: Object.entries(filledValues).filter(
      ([name, value]) => currentValues[name] === value,
    ).length,
    fillEmptyFields,
    withdrawValues,
    acceptValues: () => setFilledValues({}),
  };
}
