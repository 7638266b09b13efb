import type { NoticeLink } from "@/features/inbox/domain/notice";
import type { Notifications } from "@/platform/notifications";
import {
  subscribeToFeedChanges,
  type LiveChannel,
  type PushGateway,
} from "@/platform/pushGateway";
import {
  combineSubscriptions,
  type Unsubscribe,
} from "@/platform/subscription";

import { Emitter } from "../test/fakes/Emitter";

/** Relays the live connection and notification taps as production does, and delivers scripted notices in place of the background task. */
export class FakePushGateway implements PushGateway {
  isRegistered = false;
  /** The scripted notices that are in the notification tray, oldest first. */
  readonly delivered: NoticeLink[] = [];
  private readonly receipts = new Emitter();
  private readonly taps = new Emitter<NoticeLink>();
  private launchLink: NoticeLink | null = null;
  private detach: Unsubscribe | null = null;

  constructor(private readonly notifications: Notifications) {}

  /** Replaces the channel of the previous app run, if any. */
  attach(liveChannel: LiveChannel): this {
    this.detach?.();
    this.detach = subscribeToFeedChanges(liveChannel, () =>
      this.receipts.emit(),
    );
    return this;
  }

  async register(): Promise<void> {
    this.isRegistered = true;
  }

  async unregister(): Promise<void> {
    this.isRegistered = false;
  }

  onReceive(listener: () => void): Unsubscribe {
    return this.receipts.subscribe(listener);
  }

  onOpen(listener: (link: NoticeLink) => void): Unsubscribe {
    const { launchLink } = this;
    this.launchLink = null;
    if (launchLink) listener(launchLink);
    return combineSubscriptions([
      this.taps.subscribe(listener),
      this.notifications.onOpen(listener),
    ]);
  }

  pushNews(itemId: string): void {
    this.deliver({ target: "news", targetId: itemId });
  }

  pushPractice(entityId: string): void {
    this.deliver({ target: "habituality", targetId: entityId });
  }

  /** With no listener, this is the tap that launches the app. */
  tapLatest(): void {
    const link = this.delivered.pop();
    if (!link) throw new Error("tapLatest requires a delivered notice");
    if (this.taps.listenerCount === 0) this.launchLink = link;
    this.taps.emit(link);
  }

  private deliver(link: NoticeLink): void {
    if (!this.isRegistered) {
      throw new Error(`Cannot deliver a ${link.target} push before register()`);
    }
    this.delivered.push(link);
    this.receipts.emit();
  }
}
