export const sync = {
  syncNow: "Sync now",
  status: {
    syncing: "Syncing…",
    synced: "Up to date",
    pending: "Waiting to sync",
    planRequired: "Sync needs Premium",
    failed: "Not synced",
  },
  lastSync: "Last sync {{instant}}",
  neverSynced: "Never synced",
  pendingChanges_one: "{{count}} change waiting",
  pendingChanges_other: "{{count}} changes waiting",
  pendingFiles_one: "{{count}} file to transfer",
  pendingFiles_other: "{{count}} files to transfer",
  failures: {
    unreachable:
      "Could not reach the server. Your changes are saved on this phone and will sync when you are back online.",
    server:
      "The server has a problem. Your changes are saved on this phone, and Coldre will try again.",
    device: "Could not save on this phone. Check its free space and try again.",
    rejected:
      "The server did not accept some changes. They are saved on this phone; open what you last edited and save it again.",
    purchaseInUse:
      "Your subscription is linked to another Coldre account. Sign in with that account to sync.",
    purchaseInvalid:
      "The store did not confirm your subscription. Open Plans and restore your purchases.",
  },
  transfer: {
    uploading: "Uploading…",
    downloading: "Downloading…",
    uploadWaiting: "Waiting to upload",
    downloadWaiting: "Waiting to download",
    uploadFailed: "Upload failed",
    downloadFailed: "Download failed",
    tooLarge: "Too large to sync",
    quotaExceeded: "Not uploaded: your cloud storage is full",
    diskFull: "Not synced: this phone is out of space",
    awaitingOtherPhone: "Waiting for your other phone to upload it",
    needsSignIn: "Sign in to download it",
    needsPlan: "Downloading it needs Premium",
  },
} as const;
