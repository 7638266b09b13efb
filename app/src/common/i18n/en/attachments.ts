export const attachments = {
  attach: "Attach a PDF or photo",
  attachHint: "Coldre reads it and fills the empty fields.",
  attachAnother: "Attach another file",
  sourceTitle: "Attach from",
  files: "Files",
  filesHint: "A PDF or image, up to 20 MB",
  gallery: "Gallery",
  galleryHint: "A photo; its location data is removed",
  onPhone: "{{size}} · on this phone",
  notOnPhone: "{{size}} · not on this phone yet",
  remove: "Remove {{name}}",
  share: "Share",
  failures: {
    tooLarge: "This file is larger than 20 MB. Choose a smaller copy.",
    unsupported:
      "This file is not a PDF or a photo. Choose a PDF, JPEG or PNG.",
    unreadable:
      "This file could not be opened. It may be damaged or not fully downloaded.",
    diskFull:
      "The phone's storage is full. Free some space and attach the file again.",
    notRead: "Could not read the document; fill in manually",
  },
  draft: {
    message: "Coldre was closed before you saved a form.",
    resume: "Continue",
  },
  viewer: {
    damaged: {
      title: "This file is damaged",
      message:
        "It cannot be shown. Edit the document and attach the original again.",
    },
    diskFull: {
      title: "The phone's storage is full",
      message: "Opening a file needs some free space. Free some and try again.",
    },
    notDownloaded: {
      title: "Not on this phone yet",
      message: "The file downloads when you are online and syncing.",
    },
    password: {
      title: "This PDF has a password",
      message:
        "Enter the password that its issuer gave you. Coldre does not store it.",
      label: "PDF password",
      wrong: "Wrong password. Try again.",
      open: "Open",
    },
  },
} as const;
