export const backup = {
  title: "Backup",
  onThisPhone: "On this phone",
  collection: "Your collection",
  percent: "{{percent}}%",
  keepOpen: "Keep Coldre open until this finishes.",
  lastBackup: "Last backup: {{time}}",
  noBackup: "No backup yet",
  contents: {
    firearms_one: "Firearm",
    firearms_other: "Firearms",
    documents_one: "Document",
    documents_other: "Documents",
    attachments_one: "Attachment",
    attachments_other: "Attachments",
  },
  password: {
    label: "Backup password",
    confirmLabel: "Repeat the password",
    hint: "At least 8 characters.",
    tooShort: "Use at least 8 characters.",
    mismatch: "The two passwords are different.",
    required: "Enter the password of this backup.",
    show: "Show {{field}}",
    hide: "Hide {{field}}",
  },
  export: {
    title: "Export a backup",
    description:
      "Your whole collection, attachments included, in one encrypted file.",
    warning:
      "This password cannot be recovered. Without it nobody can open the file, not even you.",
    empty: "There is nothing to export yet. Add a firearm or a document first.",
    submit: "Export",
    preparing: "Preparing the backup…",
    encrypting: "Encrypting your collection…",
    readyTitle: "Your backup is ready",
    readyDescription:
      "Keep it somewhere other than this phone, such as a cloud drive or a computer.",
    omitted_one: "{{count}} attachment was left out.",
    omitted_other: "{{count}} attachments were left out.",
    share: "Share",
    saveToDirectory: "Save to a folder",
    checkShared: "Check that the file arrived where you sent it.",
    confirmShared: "The file is saved",
    discard: "Discard",
    saved: "Backup saved",
    errors: {
      diskFull:
        "There is not enough space on this phone to create the backup. Free some space and try again.",
      failed: "The backup could not be created. Try again.",
      deliveryFailed:
        "The file could not be saved there. Try another place with enough free space.",
    },
  },
  omissions: {
    title_one: "Leave out {{count}} attachment?",
    title_other: "Leave out {{count}} attachments?",
    message: "Everything else goes into the backup.",
    downloadMessage:
      "Everything else goes into the backup. To include a file that is not on this phone, connect to the internet, sign in and export again.",
    notDownloaded: "Not on this phone",
    damaged: "Damaged; attach it again",
    confirm: "Export the rest",
  },
  restore: {
    title: "Restore a backup",
    description:
      "Bring your collection back from a .coldre file. You see what it contains before anything changes.",
    chooseTitle: "Have a backup file?",
    open: "Restore from a file",
    choose: "Choose the backup file",
    passwordDescription:
      "Enter the password that was chosen when this backup was exported.",
    chooseAnother: "Choose another file",
    submit: "Open backup",
    preparing: "Checking the password…",
    decrypting: "Checking the backup…",
    reviewTitle: "In this backup",
    verified: "Ready to restore",
    lastChange: "Last change: {{date}}",
    current: "On this phone now",
    replaceWarning: "Restoring replaces everything that is on this phone.",
    start: "Restore",
    confirmReplace: {
      title: "Replace this phone's data?",
      message:
        "The firearms, documents and attachments on this phone are replaced by those in the backup. This cannot be undone. Your PIN and plan stay the same.",
      confirm: "Replace",
    },
    confirmEmpty: {
      title: "Restore this backup?",
      message:
        "Its firearms, documents and attachments are copied to this phone. Your PIN and plan stay the same.",
      confirm: "Restore now",
    },
    accountNote:
      "Restoring deletes nothing from your account: what is synced there comes back at the next sync.",
    done: "Backup restored",
    errors: {
      damaged: "Wrong password or damaged file",
      newerFormat:
        "This backup was made by a newer version of Coldre. Update the app to restore it.",
      diskFull:
        "There is not enough space on this phone to restore this backup. Nothing was changed. Free some space and try again.",
      pickFailed:
        "The file could not be opened. Check that it is downloaded and that the phone has free space, then choose it again.",
      failed:
        "The backup could not be restored. Nothing was changed. Try again.",
    },
  },
  suggestion: {
    message: "Changes you made over 30 days ago are only on this phone.",
    action: "Back up",
  },
} as const;
