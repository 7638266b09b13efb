export const inbox = {
  title: "Notifications",
  titleWithUnread_one: "Notifications, {{count}} unread",
  titleWithUnread_other: "Notifications, {{count}} unread",
  unread: "Unread",
  markAllRead: "Mark all as read",
  clubNotice: "From your club",
  practiceRecorded: "Practice session recorded",
  empty: {
    title: "You are up to date",
    message: "Expiry reminders and notices from your clubs appear here.",
  },
} as const;
