import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import {
  insertDateSeparators,
  parseDateInput,
  toDateInput,
} from "../dates/dateInput";
import { formatDate } from "../i18n/formatters";

import { CalendarSheet } from "./CalendarSheet";
import { TextField, type TextFieldProps } from "./TextField";

interface Props extends TextFieldProps {
  /** The typed text, as `dateInputSchema` reads it. */
  value: string;
  onChangeText: (text: string) => void;
}

/** A date that is typed as DD/MM/YYYY or picked from a calendar. */
export function DateField({
  value,
  onChangeText,
  ...fieldProps
}: Props): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isPicking, setIsPicking] = useState(false);
  const date = parseDateInput(value);

  function openCalendar(): void {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  return (
    <View>
      <TextField
        returnKeyType="done"
        {...fieldProps}
        // Spelling out the month shows the user that day and month were read in the right order.
        value={date && !isFocused ? formatDate(t, date) : value}
        placeholder={t("common.datePlaceholder")}
        keyboardType="number-pad"
        autoComplete="off"
        onChangeText={(text) => onChangeText(insertDateSeparators(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        action={{
          icon: "calendar-month-outline",
          label: t("common.pickDate", { field: fieldProps.label }),
          onPress: openCalendar,
        }}
      />
      <CalendarSheet
        isVisible={isPicking}
        title={fieldProps.label}
        date={date}
        onDismiss={() => setIsPicking(false)}
        onPick={(picked) => onChangeText(toDateInput(picked))}
      />
    </View>
  );
}
