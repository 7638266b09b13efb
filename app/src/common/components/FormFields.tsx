import type { ReactNode } from "react";
import {
  useController,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { common } from "../i18n/en/common";

import { DateField } from "./DateField";
import { SelectField } from "./SelectField";
import type { Option } from "./Sheet";
import { TextField, type TextFieldProps } from "./TextField";

export interface BindingProps<Values extends FieldValues> {
  form: Pick<UseFormReturn<Values, unknown, unknown>, "control" | "setFocus">;
  name: Path<Values>;
  label: string;
  /** Values read from a file. A field is highlighted while it still holds its value. */
  filledValues?: Partial<Values>;
  /** The field that the return key moves to. */
  nextName?: Path<Values>;
}

interface FieldBinding {
  fieldProps: {
    label: string;
    value: string;
    error?: string;
    isHighlighted: boolean;
  };
  inputProps: Partial<TextFieldProps> & {
    onChangeText: (text: string) => void;
  };
}

/** Binds a string field whose schema messages are keys of `common.validation`. */
export function useFieldBinding<Values extends FieldValues>({
  form,
  name,
  label,
  filledValues,
  nextName,
}: BindingProps<Values>): FieldBinding {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const value: string = field.value;
  const errorKey = fieldState.error?.message as
    keyof typeof common.validation | undefined;
  return {
    fieldProps: {
      label,
      value,
      error: errorKey && t(`common.validation.${errorKey}`),
      isHighlighted: filledValues?.[name] === value,
    },
    inputProps: {
      ref: field.ref,
      onChangeText: field.onChange,
      ...(nextName &&
        ({
          returnKeyType: "next",
          submitBehavior: "submit",
          onSubmitEditing: () => form.setFocus(nextName),
        } as const)),
    },
  };
}

type InputOptions = Pick<
  TextFieldProps,
  "autoCapitalize" | "autoCorrect" | "multiline" | "hint"
>;

export function FormTextField<Values extends FieldValues>({
  autoCapitalize,
  autoCorrect = false,
  multiline,
  hint,
  ...binding
}: BindingProps<Values> & InputOptions): ReactNode {
  const { fieldProps, inputProps } = useFieldBinding(binding);
  const options = { autoCapitalize, autoCorrect, multiline, hint };
  return (
    <TextField
      autoComplete="off"
      returnKeyType={multiline ? "default" : "done"}
      {...options}
      {...fieldProps}
      {...inputProps}
    />
  );
}

export function FormDateField<Values extends FieldValues>(
  binding: BindingProps<Values>,
): ReactNode {
  const { fieldProps, inputProps } = useFieldBinding(binding);
  return <DateField {...fieldProps} {...inputProps} />;
}

export function FormSelectField<Values extends FieldValues>({
  options,
  ...binding
}: BindingProps<Values> & { options: Option<string>[] }): ReactNode {
  const { fieldProps, inputProps } = useFieldBinding(binding);
  return (
    <SelectField
      {...fieldProps}
      options={options}
      onChange={inputProps.onChangeText}
    />
  );
}
