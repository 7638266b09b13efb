import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from "@react-navigation/native";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { logFailure } from "../logging";

import { Banner } from "./Banner";
import { Button } from "./Button";
import { ConfirmDialog } from "./ConfirmDialog";
import { FormContent } from "./FormContent";
import { Screen } from "./Screen";

interface Props {
  title: string;
  subtitle?: string;
  hasChanges: boolean;
  /** True while a file is being imported, which Save would leave out. */
  isSaveDisabled: boolean;
  /** Resolves to the saved record's id, or to null when a field is invalid. */
  onSave: () => Promise<string | null>;
  onSaved: (recordId: string) => void;
  children: ReactNode;
}

/** A form screen that asks before discarding input, and keeps it when saving fails. */
export function RecordForm({
  title,
  subtitle,
  hasChanges,
  isSaveDisabled,
  onSave,
  onSaved,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSaved = useRef(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    Keyboard.dismiss();
    if (isSaved.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  async function saveRecord(): Promise<void> {
    // The screen stays touchable while it slides away.
    if (isSaved.current) return;
    setHasFailed(false);
    try {
      const recordId = await onSave();
      isSaved.current = recordId !== null;
      if (recordId) onSaved(recordId);
    } catch (error) {
      logFailure("saveRecord", error);
      setHasFailed(true);
    }
  }

  const footer = (
    <>
      {hasFailed && (
        <Banner
          tone="expired"
          icon="alert-circle-outline"
          message={t("common.saveFailed")}
        />
      )}
      <Button
        label={t("common.save")}
        disabled={isSaveDisabled}
        onPress={saveRecord}
      />
    </>
  );

  return (
    <Screen title={title} subtitle={subtitle}>
      <FormContent footer={footer}>{children}</FormContent>
      <ConfirmDialog
        isVisible={blockedAction !== null}
        isDestructive
        title={t("common.discard.title")}
        message={t("common.discard.message")}
        confirmLabel={t("common.discard.confirm")}
        cancelLabel={t("common.discard.cancel")}
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    </Screen>
  );
}
