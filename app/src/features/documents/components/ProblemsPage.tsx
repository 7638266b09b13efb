import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "@/common/components/Banner";
import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { ScrollContent } from "@/common/components/ScrollContent";
import { Text } from "@/common/components/Text";
import { useTheme } from "@/common/theme/ThemeContext";

import type { PresentationProblem } from "../domain/presentation";
import { useDocumentStyles } from "../styles/useDocumentStyles";

interface Props {
  problems: PresentationProblem[];
  /** Absent when there is no document to show. */
  onContinue?: () => void;
}

/** Tells the holder what is missing or expired, before the phone is handed over. */
export function ProblemsPage({ problems, onContinue }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useDocumentStyles();
  const { isCompact } = useTheme();
  return (
    <>
      <ScrollContent>
        {isCompact ? (
          <Text variant="heading" role="heading">
            {t("documents.presentation.problemsTitle")}
          </Text>
        ) : (
          <View>
            <EmptyState
              tone="expiring"
              icon="alert-outline"
              title={t("documents.presentation.problemsTitle")}
              message={t("documents.presentation.problemsMessage", {
                count: problems.length,
              })}
            />
          </View>
        )}
        {problems.map(({ kind, cause }) => (
          <Banner
            key={kind}
            tone="expired"
            icon="alert-circle"
            message={t(`documents.presentation.problems.${kind}.${cause}`)}
          />
        ))}
      </ScrollContent>
      {onContinue && (
        <View style={styles.pageFooter}>
          <Button
            label={t("documents.presentation.continue")}
            onPress={onContinue}
          />
        </View>
      )}
    </>
  );
}
