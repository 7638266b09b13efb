import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";
import { ScrollContent } from "./ScrollContent";

/** For a link to a record that has been deleted. */
export function MissingRecordScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon="file-hidden"
          title={t("common.missing.title")}
          message={t("common.missing.message")}
        >
          <Button
            label={t("common.missing.action")}
            onPress={() => navigation.goBack()}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
