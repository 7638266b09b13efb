import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ProgressBar } from "@/common/components/ProgressBar";
import { Text } from "@/common/components/Text";
import { useToday } from "@/common/hooks/useToday";
import { formatDate } from "@/common/i18n/formatters";

import type { DocumentEntry } from "../domain/documentEntry";
import { describeRemainingDays } from "../domain/documentText";
import { getElapsedFraction } from "../domain/validity";
import { useDocumentStyles } from "../styles/useDocumentStyles";

/** The days left, over a bar of how much of the validity period has passed. */
export function ValidityBar({
  entry: { document, status },
}: {
  entry: DocumentEntry;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useDocumentStyles();
  const today = useToday();
  const fraction = getElapsedFraction(document, today);
  return (
    <View style={styles.validity}>
      {fraction !== null && (
        <ProgressBar fraction={fraction} color={`${status}Bar`} />
      )}
      <View style={styles.validityText}>
        <Text
          variant="caption"
          color={status === "valid" ? "textMuted" : status}
        >
          {describeRemainingDays(t, document.expiryDate, today)}
        </Text>
        {document.expiryDate && (
          <Text variant="caption" color="textMuted">
            {formatDate(t, document.expiryDate)}
          </Text>
        )}
      </View>
    </View>
  );
}
