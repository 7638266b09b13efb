export const club = {
  signedOut: {
    title: "Connect to your club",
    message:
      "Create an account with the email your club has on file to receive your firearms, news, competitions and practice count.",
    action: "Create account or sign in",
  },
  noClub: {
    title: "No club linked yet",
    message:
      "No partner club lists {{email}}. Ask your club to add this address and you will be linked automatically.",
    action: "Check again",
  },
  failed: {
    title: "Could not load your clubs",
    message:
      "Check your connection and try again. Your collection works without internet.",
  },
  offline: "Offline · updated {{time}}",
  openTab: "Go to Club",
  kinds: { club: "Club", league: "League", federation: "Federation" },
  memberSince: "{{kind}} · member since {{year}}",
  inactive: {
    badge: "Membership inactive",
    message:
      "Only public news shows until the staff reactivate it. Imported records stay in your collection.",
  },
  news: {
    section: "News and notices",
    kinds: { news: "News", notice: "Notice" },
    membersOnly: "Members only",
    unread: "Unread",
    empty: "Nothing has been published yet.",
    showAll: "Show all {{itemCount}}",
    showFewer: "Show fewer",
    published: "Published {{time}}",
    goneTitle: "No longer available",
    goneMessage:
      "The club removed this item, or it is for active members only.",
  },
  competitions: {
    section: "Competitions",
    empty: "No competitions are scheduled.",
    inDays_one: "Tomorrow",
    inDays_other: "In {{count}} days",
  },
  habituality: {
    title: "Habituality",
    entity: "Club or league",
    period: "Last 12 months",
    progress_one: "{{sessionCount}} of {{count}} session",
    progress_other: "{{sessionCount}} of {{count}} sessions",
    sessionCount_one: "{{count}} session",
    sessionCount_other: "{{count}} sessions",
    missing_one: "{{count}} more session to reach the count",
    missing_other: "{{count}} more sessions to reach the count",
    reached: "Count reached",
    fallsShort: "Falls short on {{date}}",
    notRequired: "No count is required here",
    shortfall: "Without a new session, your count falls short on {{date}}.",
    alreadyShort:
      "Your count is short today, and your oldest session counts only until {{date}}.",
    chart: "Sessions by month",
    sessions: "Practice sessions",
    session: "Practice session",
    countsUntil: "Counts until {{date}}",
    noSessions:
      "No sessions in the last 12 months. They appear here when the staff record them.",
    disclaimer:
      "This is the club's own count. It does not prove that you meet the legal requirements; confirm those with your club.",
    unavailableTitle: "No practice count",
    unavailableMessage:
      "Practice sessions are shown for the clubs where your membership is active.",
  },
  push: {
    offer: "Get notified of your club's news.",
    enable: "Turn on",
    title_one: "New update from your club",
    title_other: "{{count}} new club updates",
    body: "Open Coldre to see the details.",
  },
} as const;
