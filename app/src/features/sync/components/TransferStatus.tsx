import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useServices } from "@/app/ServicesContext";
import { Banner } from "@/common/components/Banner";
import type { IconName } from "@/common/components/Icon";
import type { Tone } from "@/common/theme/tokens";
import type { Attachment } from "@/features/attachments/domain/attachment";

import { isPlanFailure } from "../domain/syncFailure";
import {
  getTransferStatus,
  type SyncAccess,
  type TransferStatus as Status,
} from "../domain/transfer";

const FAILURE = { icon: "cloud-alert", tone: "expiring" } as const;

const APPEARANCES: Record<Status, { icon: IconName; tone: Tone }> = {
  uploading: { icon: "progress-upload", tone: "primary" },
  downloading: { icon: "progress-download", tone: "primary" },
  uploadWaiting: { icon: "cloud-upload-outline", tone: "neutral" },
  downloadWaiting: { icon: "cloud-download-outline", tone: "neutral" },
  awaitingOtherPhone: { icon: "cloud-clock-outline", tone: "neutral" },
  needsSignIn: { icon: "cloud-off-outline", tone: "neutral" },
  needsPlan: { icon: "cloud-lock-outline", tone: "neutral" },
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
  const { sha256 } = attachment;
  const state = useStore(mediaTransfer.store, (states) => states[sha256]);
  const status = getTransferStatus(attachment, state, useSyncAccess());
  if (!status) return null;

  const appearance = APPEARANCES[status];
  const retry = {
    label: t("common.retry"),
    onPress: () => mediaTransfer.retryFile(sha256),
  };
  return (
    <Banner
      {...appearance}
      message={t(`sync.transfer.${status}`)}
      action={appearance === FAILURE ? retry : undefined}
    />
  );
}
