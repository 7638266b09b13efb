export const plans = {
  title: "Plans",
  introduction:
    "The free plan holds one firearm. Premium holds your whole collection.",
  names: {
    free: "Free",
    premium: "Premium",
    partner: "Partner Premium",
  },
  current: "Current plan",
  pricePer: {
    month: "{{price}} a month",
    year: "{{price}} a year",
  },
  benefits: {
    oneFirearm: "One firearm with all its documents and files",
    reminders: "Reminders for it and your personal documents",
    backupFile: "Password-protected backup file",
    unlimited: "Unlimited firearms, documents and files",
    allReminders: "Reminders for the whole collection",
    sync: "Sync between phones, with automatic backup",
    everything: "Everything in Premium",
    memberPrice: "For active members of partner clubs",
  },
  subscribe: "Subscribe to {{name}}",
  restore: "Restore purchases",
  manage: "Manage subscription",
  purchased: "Thank you for subscribing",
  restored: "Subscription restored",
  nothingToRestore: "This store account has no active subscription.",
  storeRefused:
    "The store did not complete the request. Your plan is unchanged.",
  pricesFailed: "Prices could not be loaded from the store.",
  pending:
    "Your payment is pending. The plan starts as soon as the store confirms it.",
  partnerUnconfirmed:
    "Partner Premium starts once your purchase is verified. That needs an internet connection.",
  formerMember:
    "Partner Premium needs you to be signed in with an active club membership. The store keeps billing until you cancel the subscription there.",
  termsOfUse: "Terms of use",
  privacyPolicy: "Privacy policy",
  terms:
    "A subscription renews automatically until you cancel it in the store. If it ends, nothing is deleted.",
  locked: "Locked",
  seePlans: "See plans",
  readOnly:
    "The free plan covers one firearm. This one is read-only and gets no reminders.",
  noRemindersFor: "On the free plan there are no reminders for {{names}}.",
  noRemindersForMany_one:
    "On the free plan there are no reminders for {{names}} and {{count}} more.",
  noRemindersForMany_other:
    "On the free plan there are no reminders for {{names}} and {{count}} more.",
} as const;
