import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/common/components/Banner";
import { Button } from "@/common/components/Button";
import { FormContent } from "@/common/components/FormContent";
import { Header } from "@/common/components/Header";
import { SafeArea } from "@/common/components/Screen";
import { Text } from "@/common/components/Text";
import { TextField } from "@/common/components/TextField";
import { useBackHandler } from "@/common/hooks/useBackHandler";
import { normalizeText } from "@/common/text";

interface Props {
  title: string;
  onErase: () => Promise<void>;
  onCancel: () => void;
}

/** Erases this phone's data after a typed confirmation. */
export function EraseScreen({ title, onErase, onCancel }: Props): ReactNode {
  const { t } = useTranslation();
  const [confirmation, setConfirmation] = useState("");
  const word = t("lock.erase.word");
  const isConfirmed = normalizeText(confirmation) === normalizeText(word);
  useBackHandler(onCancel);

  return (
    <SafeArea>
      <Header title={title} onBack={onCancel} />
      <FormContent
        footer={
          <Button
            variant="danger"
            icon="delete-forever-outline"
            label={t("lock.erase.confirm")}
            disabled={!isConfirmed}
            onPress={onErase}
          />
        }
      >
        <Text>{t("lock.erase.explanation")}</Text>
        <Banner
          tone="expired"
          icon="alert-outline"
          message={t("lock.erase.warning")}
        />
        <TextField
          label={t("lock.erase.label", { word })}
          value={confirmation}
          onChangeText={setConfirmation}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
        />
      </FormContent>
    </SafeArea>
  );
}
