import { useState, type ReactNode } from "react";
import { View } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";

import { useBottomInset, useContentStyle } from "../hooks/useContentStyle";
import { createStylesHook } from "../theme/createStylesHook";
import { layout } from "../theme/layout";
import { useTheme } from "../theme/ThemeContext";
import { spacing } from "../theme/tokens";

/** Keeps the error under a focused field in view too. */
const FIELD_NOTE_CLEARANCE = 48;

const useStyles = createStylesHook(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.background,
  },
}));

interface Props {
  children: ReactNode;
  /** The main button, which stays above the keyboard. */
  footer?: ReactNode;
}

/** Scrolls the focused field clear of the keyboard and the footer. */
export function FormContent({ children, footer }: Props): ReactNode {
  const styles = useStyles();
  const { fontScale } = useTheme();
  const bottomInset = useBottomInset();
  const contentStyle = useContentStyle();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_NOTE_CLEARANCE * fontScale}
        contentContainerStyle={footer ? layout.content : contentStyle}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
            onLayout={(event) =>
              setFooterHeight(event.nativeEvent.layout.height)
            }
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}
