import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PinPad } from "./PinPad";

interface Props {
  title?: string;
  onConfirmed: (pin: string) => Promise<void>;
}

/** Asks for a new PIN twice. */
export function NewPinPad({ title, onConfirmed }: Props): ReactNode {
  const { t } = useTranslation();
  const [firstPin, setFirstPin] = useState<string | null>(null);

  async function submitPin(pin: string): Promise<string | null> {
    if (firstPin === null) {
      setFirstPin(pin);
      return null;
    }
    if (pin !== firstPin) {
      setFirstPin(null);
      return t("lock.mismatch");
    }
    await onConfirmed(pin);
    return null;
  }

  return (
    <PinPad
      title={title}
      prompt={t(firstPin === null ? "lock.createPin" : "lock.confirmPin")}
      onSubmit={submitPin}
    />
  );
}
