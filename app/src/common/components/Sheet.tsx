import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { Modal, Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStylesHook } from "../theme/createStylesHook";
import { radii, spacing } from "../theme/tokens";

import { ChoiceRow } from "./ListRow";
import { Text } from "./Text";

const useStyles = createStylesHook(({ colors }) => ({
  position: { justifyContent: "flex-end", marginBottom: 0 },
  sheet: {
    maxHeight: "90%",
    borderTopLeftRadius: radii.summary,
    borderTopRightRadius: radii.summary,
    backgroundColor: colors.surface,
  },
  content: { paddingHorizontal: spacing.xl, paddingTop: spacing.xl },
  title: { marginBottom: spacing.sm },
}));

interface SheetProps {
  isVisible: boolean;
  title: string;
  onDismiss: () => void;
}

/** A bottom sheet. It is drawn in Paper's portal, under the lock screen; a native modal would cover the lock. */
export function Sheet({
  isVisible,
  title,
  onDismiss,
  children,
}: SheetProps & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Portal>
      <Modal
        visible={isVisible}
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t("common.close")}
        style={styles.position}
        contentContainerStyle={styles.sheet}
      >
        <ScrollView
          contentContainerStyle={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          <Text variant="heading" role="heading" style={styles.title}>
            {title}
          </Text>
          {children}
        </ScrollView>
      </Modal>
    </Portal>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
}

interface OptionSheetProps<Value> extends SheetProps {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet {...sheetProps}>
      {options.map((option) => (
        <ChoiceRow
          key={option.label}
          role="radio"
          title={option.label}
          isChecked={option.value === value}
          onPress={() => {
            sheetProps.onDismiss();
            onChange(option.value);
          }}
        />
      ))}
    </Sheet>
  );
}
