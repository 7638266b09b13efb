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
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.summary,
    borderTopRightRadius: radii.summary,
    backgroundColor: colors.surface,
  },
}));

interface SheetProps {
  isVisible: boolean;
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * A bottom sheet whose children scroll by themselves. It is drawn in Paper's portal, under the
 * lock screen; a native modal would cover the lock.
 */
export function ListSheet({
  isVisible,
  title,
  onDismiss,
  children,
}: SheetProps): ReactNode {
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
        contentContainerStyle={[
          styles.sheet,
          { paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {children}
      </Modal>
    </Portal>
  );
}

export function Sheet({ children, ...sheetProps }: SheetProps): ReactNode {
  return (
    <ListSheet {...sheetProps}>
      <ScrollView>{children}</ScrollView>
    </ListSheet>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
}

interface OptionSheetProps<Value> extends Omit<SheetProps, "children"> {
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
