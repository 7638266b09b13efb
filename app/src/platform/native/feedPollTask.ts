import { BackgroundTaskResult } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import { logFailure } from "@/common/logging";
import { pollFeed } from "@/features/club/services/pollFeed";

import type { Platform } from "../platform";

export const FEED_POLL_TASK = "coldre.feed-poll";

/** Call it at the entry's module scope: a background launch mounts no component. */
export function defineFeedPollTask(platform: Platform): void {
  defineTask(FEED_POLL_TASK, async () => {
    try {
      await pollFeed(platform);
      return BackgroundTaskResult.Success;
    } catch (error) {
      // Rethrowing would make the task manager log the error's message.
      logFailure("pollFeed", error);
      return BackgroundTaskResult.Failed;
    }
  });
}
