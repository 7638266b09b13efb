import { type ReactNode, useState } from "react";
import {
  type Control,
  type FieldValues,
  type Path,
  useController,
} from "react-hook-form";
import { useTranslation } from "react-i18next";

import { TextField, type TextFieldProps } from "@/common/components/TextField";

import type { PasswordError } from "../domain/passwordForms";

interface Props<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: Path<Values>;
}

export function PasswordField<Values extends FieldValues>({
  control,
  name,
  label,
  ...fieldProps
}: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const errorCode = fieldState.error?.message as PasswordError | undefined;
  return (
    <TextField
      ref={ref}
      label={label}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={errorCode && t(`backup.password.${errorCode}`)}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      action={{
        icon: isVisible ? "eye-off-outline" : "eye-outline",
        label: t(isVisible ? "backup.password.hide" : "backup.password.show", {
          field: label,
        }),
        onPress: () => setIsVisible(!isVisible),
      }}
      {...fieldProps}
    />
  );
}
