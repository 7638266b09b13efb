export const account = {
  title: "Account and sync",
  signIn: "Sign in",
  signInHint: "Optional. Sync your phones and connect to your clubs.",
  signInAgain: "Sign in again",
  expired:
    "Your session ended, so sync is paused. Your records are still on this phone.",
  yourAccount: "Your account",
  signedIn: "Signed in",
  email: {
    title: "Your collection on every phone",
    message: "Enter your email and we will send you a code.",
    label: "Email",
    submit: "Send code",
    sending: "Sending…",
    footnote:
      "New here? The code creates your account. If you belong to a partner club, use the email that the club has. Sync needs Premium.",
  },
  code: {
    title: "Check your email",
    message: "Enter the 6-digit code that we sent to",
    label: "6-digit code",
    checking: "Checking the code",
    resend: "Send a new code",
    resendIn: "You can ask for a new code in {{seconds}}\u00a0s",
    resent: "New code sent",
    changeEmail: "Use another email",
  },
  errors: {
    invalidEmail: "Enter a valid email, such as name@example.com.",
    invalidCode: "Wrong or expired code. Check it, or ask for a new one.",
    tooManyTries: "Too many tries. Wait 15 minutes and try again.",
    unreachable:
      "Could not reach the server. Check your connection and try again.",
    unknown: "Something went wrong. Try again in a moment.",
  },
  switch: {
    title: "This phone has another account's records",
    message:
      "They belong to {{previousEmail}}. Choose what to do with them before you sign in as {{email}}.",
    add: "Add them to this account",
    addHint:
      "Club imports, and files that were never downloaded, are removed from this phone instead.",
    replace: "Replace them",
    replaceHint:
      "Erases them from this phone and loads this account's records.",
    unsynced_one:
      "{{count}} item exists only on this phone. Replacing erases it for good.",
    unsynced_other:
      "{{count}} items exist only on this phone. Replacing erases them for good.",
    allSynced: "Everything on this phone is saved in the previous account.",
    exportFirst: "Export a backup first",
    confirm: { add: "Add and sign in", replace: "Replace and sign in" },
  },
  signOut: {
    action: "Sign out",
    title: "Sign out?",
    message:
      "Your records stay on this phone. Sync and club news stop until you sign in again.",
    pending_one: "{{count}} change has not been synced yet.",
    pending_other: "{{count}} changes have not been synced yet.",
    done: "Signed out",
  },
  delete: {
    action: "Delete account",
    title: "Delete your account?",
    message:
      "This erases {{email}} and its records and files from the server, and cannot be undone. What is on this phone stays. A subscription has to be cancelled in the app store.",
    missingFiles_one:
      "{{count}} file is not on this phone and will be erased with the account.",
    missingFiles_other:
      "{{count}} files are not on this phone and will be erased with the account.",
    confirm: "Delete for good",
    done: "Account deleted",
  },
} as const;
