import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ThemeProvider, useTheme } from "react-native-paper";
import {
  Calendar,
  enGB,
  pt,
  registerTranslation,
} from "react-native-paper-dates";

import {
  toCalendarDate,
  toLocalTime,
  type CalendarDate,
} from "../dates/calendarDate";
import { spacing } from "../theme/tokens";

import { ListSheet } from "./Sheet";

registerTranslation("en", enGB);
registerTranslation("pt-BR", pt);

const styles = StyleSheet.create({
  // Fits a month of six weeks.
  calendar: { height: 420, flexShrink: 1, marginHorizontal: -spacing.lg },
});

interface Props {
  isVisible: boolean;
  title: string;
  date: CalendarDate | null;
  onPick: (date: CalendarDate) => void;
  onDismiss: () => void;
}

/** Not the library's own modal, which is native and would cover the lock screen. */
export function CalendarSheet({
  date,
  onPick,
  ...sheetProps
}: Props): ReactNode {
  const { i18n } = useTranslation();
  const paperTheme = useTheme();
  // The library fades its month and weekday labels, so they start from the strongest text colour.
  const calendarTheme = {
    ...paperTheme,
    colors: {
      ...paperTheme.colors,
      onSurfaceVariant: paperTheme.colors.onSurface,
    },
  };
  return (
    <ListSheet {...sheetProps}>
      <View testID="calendar" style={styles.calendar}>
        <ThemeProvider theme={calendarTheme}>
          <Calendar
            mode="single"
            locale={i18n.language}
            date={date ? toLocalTime(date) : undefined}
            startYear={1950}
            endYear={2100}
            onChange={({ date: picked }) => {
              if (picked) onPick(toCalendarDate(picked));
              sheetProps.onDismiss();
            }}
          />
        </ThemeProvider>
      </View>
    </ListSheet>
  );
}
