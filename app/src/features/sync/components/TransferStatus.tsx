import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { useStore } from "zustand";

import { useServices } from "@/app/ServicesContext";
import { Icon, type IconName } from "@/common/components/Icon";
import { Text } from "@/common/components/Text";
import { Touchable } from "@/common/components/Touchable";
import { layout } from "@/common/theme/layout";
import type { Attachment } from "@/features/attachments/domain/attachment";

import { isPlanFailure } from "../domain/syncFailure";
import {
  getTransferStatus,
  type SyncAccess,
  type TransferStatus as Status,
} from "../domain/transfer";
import { syncStyles } from "../styles/syncStyles";

const FAILURE = { icon: "cloud-alert", isFailure: true } as const;

/** A status without an icon shows a spinner. */
const APPEARANCES: Record<Status, { icon?: IconName; isFailure?: boolean }> = {
  uploading: {},
  downloading: {},
  uploadWaiting: { icon: "cloud-upload-outline" },
  downloadWaiting: { icon: "cloud-download-outline" },
  awaitingOtherPhone: { icon: "cloud-clock-outline" },
  needsSignIn: { icon: "cloud-off-outline" },
  needsPlan: { icon: "cloud-lock-outline" },
  uploadFailed: FAILURE,
  downloadFailed: FAILURE,
  tooLarge: FAILURE,
  quotaExceeded: FAILURE,
  diskFull: FAILURE,
};

function useSyncAccess(): SyncAccess {
  const { account, plans, sync } = useServices();
  const isSignedIn = useStore(account.store, ({ user }) => user !== null);
  const isFree = useStore(plans.store, ({ planId }) => planId === "free");
  const isRefused = useStore(sync.store, ({ failure }) =>
    isPlanFailure(failure),
  );
  if (!isSignedIn) return "signedOut";
  return isFree || isRefused ? "freePlan" : "allowed";
}

/** Renders nothing for a file that is on the phone and needs no upload. */
export function TransferStatus({
  attachment,
}: {
  attachment: Attachment;
}): ReactNode {
  const { t } = useTranslation();
  const { mediaTransfer } = useServices();
  const { name, sha256 } = attachment;
  const state = useStore(mediaTransfer.store, (states) => states[sha256]);
  const status = getTransferStatus(attachment, state, useSyncAccess());
  if (!status) return null;

  const { icon, isFailure } = APPEARANCES[status];
  const color = isFailure ? "expired" : "textMuted";
  return (
    <View>
      <View style={syncStyles.transfer}>
        {icon ? (
          <Icon name={icon} size={16} color={color} />
        ) : (
          <ActivityIndicator size={14} aria-hidden />
        )}
        <Text
          variant="caption"
          color={color}
          aria-live="polite"
          style={syncStyles.transferLabel}
        >
          {t(`sync.transfer.${status}`)}
        </Text>
      </View>
      {isFailure && (
        <Touchable
          aria-label={t("sync.transfer.retry", { name })}
          onPress={() => void mediaTransfer.retryFile(sha256)}
          style={[syncStyles.retry, layout.centered]}
        >
          <Text variant="captionStrong" color="primary">
            {t("common.retry")}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
