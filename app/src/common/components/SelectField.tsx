import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { OptionSheet, type Option } from "./Sheet";
import { TextField, type TextFieldProps } from "./TextField";
import { Touchable } from "./Touchable";

const styles = StyleSheet.create({ inert: { pointerEvents: "none" } });

interface Props<Value> extends Pick<
  TextFieldProps,
  "label" | "error" | "isHighlighted"
> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Looks like a text field, and opens a sheet of options. */
export function SelectField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: Props<Value>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel =
    options.find((option) => option.value === value)?.label ?? "";

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Touchable
        role="combobox"
        aria-label={fieldProps.label}
        aria-valuetext={selectedLabel}
        accessibilityHint={
          fieldProps.error ??
          (fieldProps.isHighlighted ? t("common.filledFromFile") : undefined)
        }
        onPress={openSheet}
      >
        <View aria-hidden style={styles.inert}>
          <TextField
            {...fieldProps}
            value={selectedLabel}
            editable={false}
            icon="chevron-down"
          />
        </View>
      </Touchable>
      <OptionSheet
        isVisible={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}
