import { useNavigation } from "@react-navigation/native";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Divider } from "react-native-paper";

import { Banner } from "@/common/components/Banner";
import { Button } from "@/common/components/Button";
import { ChoiceRow } from "@/common/components/ListRow";

import type { AccountSwitch } from "../services/accountService";
import type { SwitchChoice } from "../services/ownerChange";

import { StepHeading } from "./StepHeading";

interface Props {
  accountSwitch: AccountSwitch;
  onSignedIn: () => void;
}

function UnsyncedBanner({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  return count > 0 ? (
    <Banner
      tone="expired"
      icon="alert-circle-outline"
      message={t("account.switch.unsynced", { count })}
    />
  ) : (
    <Banner
      tone="valid"
      icon="cloud-check-outline"
      message={t("account.switch.allSynced")}
    />
  );
}

export function SwitchStep({ accountSwitch, onSignedIn }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Neither choice is safe as a default: one shares the records, the other erases them.
  const [choice, setChoice] = useState<SwitchChoice | null>(null);
  const { previousEmail, email, unsyncedCount } = accountSwitch;

  useEffect(
    () => navigation.addListener("beforeRemove", () => accountSwitch.cancel()),
    [accountSwitch, navigation],
  );

  const renderChoice = (value: SwitchChoice) => (
    <ChoiceRow
      role="radio"
      title={t(`account.switch.${value}`)}
      description={t(`account.switch.${value}Hint`)}
      isChecked={choice === value}
      onPress={() => setChoice(value)}
    />
  );

  return (
    <>
      <StepHeading
        icon="account-switch-outline"
        title={t("account.switch.title")}
        message={t("account.switch.message", { previousEmail, email })}
      />
      <View role="radiogroup">
        {renderChoice("add")}
        <Divider />
        {renderChoice("replace")}
      </View>
      {choice === "replace" && <UnsyncedBanner count={unsyncedCount} />}
      <Button
        variant="tonal"
        icon="export-variant"
        label={t("account.switch.exportFirst")}
        onPress={() => navigation.navigate("Backup")}
      />
      {choice && (
        <Button
          variant={choice === "add" ? "contained" : "danger"}
          label={t(`account.switch.confirm.${choice}`)}
          onPress={() => accountSwitch.complete(choice).then(onSignedIn)}
        />
      )}
    </>
  );
}
