import type { CalendarDate } from "@/common/dates/calendarDate";
import type { NoticeLink } from "@/features/inbox/domain/notice";

import type { Unsubscribe } from "./subscription";

export type NotificationPermission = "granted" | "denied" | "undetermined";

export interface NotificationContent {
  title: string;
  body: string;
  link: NoticeLink;
}

export interface ScheduledNotification extends NotificationContent {
  id: string;
  date: CalendarDate;
  /** Local time. The instant must be in the future. */
  hour: number;
}

/** Local notifications. iOS holds 64 pending requests and Android 500. */
export interface Notifications {
  /** False on Android, where a force stop cancels the alarms although their ids stay listed. */
  readonly survivesForceStop: boolean;
  getPermission(): Promise<NotificationPermission>;
  /** `channelName` is what Android's settings call the app's notifications. */
  requestPermission(channelName: string): Promise<NotificationPermission>;
  listScheduledIds(): Promise<string[]>;
  schedule(notification: ScheduledNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Shows a notification now. */
  present(content: NotificationContent): Promise<void>;
  /** Reports each tap once, including the one that launched the app. */
  onOpen(listener: (link: NoticeLink) => void): Unsubscribe;
}
