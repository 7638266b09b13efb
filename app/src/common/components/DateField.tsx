import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { Modal, Portal } from "react-native-paper";
import {
  DatePickerModalContent,
  enGB,
  pt,
  registerTranslation,
} from "react-native-paper-dates";

import {
  toCalendarDate,
  toLocalTime,
  type CalendarDate,
} from "../dates/calendarDate";
import {
  insertDateSeparators,
  parseDateInput,
  toDateInput,
} from "../dates/dateInput";
import { formatDate } from "../i18n/formatters";

import { SafeArea } from "./Screen";
import { TextField, type TextFieldProps } from "./TextField";

registerTranslation("en", enGB);
registerTranslation("pt-BR", pt);

const styles = StyleSheet.create({
  fullScreen: { flex: 1, marginTop: 0, marginBottom: 0 },
});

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
      {isPicking && (
        <Calendar
          label={fieldProps.label}
          date={date}
          onClose={() => setIsPicking(false)}
          onPick={(picked) => onChangeText(toDateInput(picked))}
        />
      )}
    </View>
  );
}

interface CalendarProps {
  label: string;
  date: CalendarDate | null;
  onPick: (date: CalendarDate) => void;
  onClose: () => void;
}

/** In Paper's portal: the library's own modal is native, and would cover the lock screen. */
function Calendar({ label, date, onPick, onClose }: CalendarProps): ReactNode {
  const { t, i18n } = useTranslation();
  const [initialDate] = useState(date ? toLocalTime(date) : undefined);
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        style={styles.fullScreen}
        contentContainerStyle={styles.fullScreen}
      >
        <SafeArea>
          <DatePickerModalContent
            mode="single"
            locale={i18n.language}
            label={label}
            saveLabel={t("common.done")}
            date={initialDate}
            startYear={1950}
            endYear={2100}
            allowEditing={false}
            disableSafeTop
            onDismiss={onClose}
            onConfirm={({ date: picked }) => {
              if (picked) onPick(toCalendarDate(picked));
              onClose();
            }}
          />
        </SafeArea>
      </Modal>
    </Portal>
  );
}
