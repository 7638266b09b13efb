import { registerTaskAsync, unregisterTaskAsync } from "expo-background-task";

import type { Notifications } from "../notifications";
import {
  subscribeToFeedChanges,
  type LiveChannel,
  type PushGateway,
} from "../pushGateway";

import { FEED_POLL_TASK } from "./feedPollTask";

/** A lower bound: the system chooses when the task runs. */
const POLL_INTERVAL_MINUTES = 30;

/** Push without a vendor: the live connection in the foreground, a polling task in the background. */
export function createNativePushGateway(
  liveChannel: LiveChannel,
  notifications: Notifications,
): PushGateway {
  return {
    register: () =>
      registerTaskAsync(FEED_POLL_TASK, {
        minimumInterval: POLL_INTERVAL_MINUTES,
      }),
    unregister: () => unregisterTaskAsync(FEED_POLL_TASK),
    onReceive: (listener) => subscribeToFeedChanges(liveChannel, listener),
    // The polling task posts local notifications, so their taps arrive with those of reminders.
    onOpen: (listener) => notifications.onOpen(listener),
  };
}
