import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/routes";
import { useServices } from "@/app/ServicesContext";
import { Screen } from "@/common/components/Screen";
import { showToast } from "@/common/components/Toast";

import { NewPinPad } from "../components/NewPinPad";
import { PinPad } from "../components/PinPad";

export function ChangePinScreen({
  navigation,
}: ScreenProps<"ChangePin">): ReactNode {
  const { t } = useTranslation();
  const { lock, pin } = useServices();
  const [isVerified, setIsVerified] = useState(false);

  // Whoever returns to the app has to prove the current PIN again.
  useEffect(() => lock.store.subscribe(() => setIsVerified(false)), [lock]);

  async function verifyCurrentPin(candidate: string): Promise<string | null> {
    const isCorrect = await pin.verifyPin(candidate);
    setIsVerified(isCorrect);
    return isCorrect ? null : t("lock.wrongPin");
  }

  async function saveNewPin(newPin: string): Promise<void> {
    await pin.setPin(newPin);
    showToast(t("lock.pinChanged"));
    navigation.goBack();
  }

  return (
    <Screen title={t("lock.changePin")}>
      {isVerified ? (
        <NewPinPad onConfirmed={saveNewPin} />
      ) : (
        <PinPad
          prompt={t("lock.enterCurrentPin")}
          onSubmit={verifyCurrentPin}
        />
      )}
    </Screen>
  );
}
