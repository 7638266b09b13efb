import { toLocalTime } from "@/common/dates/calendarDate";
import type { NoticeLink } from "@/features/inbox/domain/notice";
import type { Clock } from "@/platform/clock";
import type {
  NotificationContent,
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from "@/platform/notifications";
import type { Unsubscribe } from "@/platform/subscription";

import { Emitter } from "./Emitter";

const IOS_PENDING_LIMIT = 64;

const getTriggerMs = ({ date, hour }: ScheduledNotification) =>
  toLocalTime(date, hour).getTime();

export class FakeNotifications implements Notifications {
  survivesForceStop = true;
  permission: NotificationPermission = "undetermined";
  /** The user's answer to the prompt, which the OS shows only once. */
  promptAnswer: "granted" | "denied" = "granted";
  readonly callCounts = { requestPermission: 0, schedule: 0, cancel: 0 };
  readonly presented: NotificationContent[] = [];
  private readonly requests = new Map<string, ScheduledNotification>();
  private readonly taps = new Emitter<NoticeLink>();
  private launchLink: NoticeLink | null = null;

  constructor(private readonly clock: Clock) {}

  /** The requests that have not fired yet, earliest first. */
  get scheduled(): ScheduledNotification[] {
    return [...this.requests.values()]
      .filter((request) => getTriggerMs(request) > this.clock.getEpochMs())
      .sort((left, right) => getTriggerMs(left) - getTriggerMs(right));
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    this.callCounts.requestPermission += 1;
    if (this.permission === "undetermined") this.permission = this.promptAnswer;
    return this.permission;
  }

  async listScheduledIds(): Promise<string[]> {
    return this.scheduled.map(({ id }) => id);
  }

  async schedule(notification: ScheduledNotification): Promise<void> {
    this.callCounts.schedule += 1;
    if (getTriggerMs(notification) <= this.clock.getEpochMs()) {
      throw new Error(`Notification ${notification.id} has a past trigger`);
    }
    const others = this.scheduled.filter(({ id }) => id !== notification.id);
    if (others.length >= IOS_PENDING_LIMIT) {
      throw new Error(`More than ${IOS_PENDING_LIMIT} pending notifications`);
    }
    this.requests.set(notification.id, notification);
  }

  async cancel(id: string): Promise<void> {
    this.callCounts.cancel += 1;
    this.requests.delete(id);
  }

  async present(content: NotificationContent): Promise<void> {
    if (this.permission === "granted") this.presented.push(content);
  }

  onOpen(listener: (link: NoticeLink) => void): Unsubscribe {
    const { launchLink } = this;
    this.launchLink = null;
    if (launchLink) listener(launchLink);
    return this.taps.subscribe(listener);
  }

  /** With no listener, this is the tap that launches the app. */
  tap(link: NoticeLink): void {
    if (this.taps.listenerCount === 0) this.launchLink = link;
    this.taps.emit(link);
  }
}
