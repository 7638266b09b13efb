export const lock = {
  createPin: "Create a 6-digit PIN",
  confirmPin: "Confirm your PIN",
  enterPin: "Enter your PIN",
  enterCurrentPin: "Enter your current PIN",
  mismatch: "The PINs did not match. Start again.",
  wrongPin: "Wrong PIN. Try again.",
  lockout: "Too many attempts. Try again in {{duration}}.",
  enrolmentChanged: "This phone's biometrics changed. Enter your PIN.",
  digitsEntered_one: "{{count}} of 6 digits entered",
  digitsEntered_other: "{{count}} of 6 digits entered",
  deleteDigit: "Delete digit",
  forgotPin: "Forgot your PIN?",
  changePin: "Change PIN",
  pinChanged: "PIN changed",
  unlockPrompt: "Unlock Coldre",
  enrollPrompt: "Confirm to unlock Coldre with biometrics",
  unlockWith: {
    face: "Unlock with face",
    fingerprint: "Unlock with fingerprint",
  },
  erase: {
    explanation:
      "Nobody can recover your PIN or open your data without it. You can erase Coldre's data from this phone, create a new PIN, and then restore a backup or sign in to your account.",
    warning:
      "Firearms, documents and files that are in no backup and not synced will be lost for good.",
    word: "ERASE",
    label: "Type {{word}} to confirm",
    confirm: "Erase this phone's data",
  },
  recovery: {
    title: "Your data could not be opened",
    erase: "Erase and start over",
    causes: {
      secureStoreUnreadable:
        "The phone's secure storage is not answering. Nothing was erased. Unlock or restart the phone and try again.",
      keyMissing:
        "The key that protects your data is not on this phone, as can happen after moving to a new one. Nothing was erased. Start over to restore a backup or sign in.",
      pinMissing:
        "Your PIN is no longer stored on this phone, so your data stays closed. Nothing was erased. Start over to restore a backup or sign in.",
      databaseUnreadable:
        "Your records could not be read or updated. Nothing was erased. Free some space, update Coldre and try again.",
    },
  },
} as const;
