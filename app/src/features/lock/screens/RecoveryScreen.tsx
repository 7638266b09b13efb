import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { RecoveryCause } from "@/app/openStorage";
import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { SafeArea } from "@/common/components/Screen";
import { ScrollContent } from "@/common/components/ScrollContent";
import type { Device } from "@/platform/device";

import { EraseScreen } from "./EraseScreen";

interface Props {
  device: Device;
  cause: RecoveryCause;
  onRetry: () => void;
  onErase: () => Promise<void>;
}

export function RecoveryScreen({
  device,
  cause,
  onRetry,
  onErase,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [isErasing, setIsErasing] = useState(false);

  const canRetry =
    cause === "secureStoreUnreadable" || cause === "databaseUnreadable";

  // iOS can launch the app for a background task while the phone, and so the keychain, is locked.
  useEffect(
    () =>
      device.onLifecycleChange((state) => {
        if (state === "active" && cause === "secureStoreUnreadable") onRetry();
      }),
    [cause, device, onRetry],
  );

  if (isErasing)
    return (
      <EraseScreen
        title={t("lock.recovery.erase")}
        onErase={onErase}
        onCancel={() => setIsErasing(false)}
      />
    );

  return (
    <SafeArea>
      <ScrollContent>
        <EmptyState
          tone="expiring"
          icon="shield-alert-outline"
          title={t("lock.recovery.title")}
          message={t(`lock.recovery.causes.${cause}`)}
        >
          {canRetry && <Button label={t("common.retry")} onPress={onRetry} />}
          <Button
            variant={canRetry ? "text" : "contained"}
            label={t("lock.recovery.erase")}
            onPress={() => setIsErasing(true)}
          />
        </EmptyState>
      </ScrollContent>
    </SafeArea>
  );
}
