import * as Expo from "expo-notifications";
import { Platform } from "react-native";

import { toLocalTime } from "@/common/dates/calendarDate";
import { noticeLinkSchema } from "@/features/inbox/domain/notice";

import type {
  NotificationContent,
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from "../notifications";

const CHANNEL_ID = "reminders";

export function createNotifications(): Notifications {
  const reportedTaps = new Set<string>();

  Expo.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });

  return {
    survivesForceStop: Platform.OS !== "android",
    getPermission,
    async requestPermission(channelName) {
      if (Platform.OS === "android") {
        await Expo.setNotificationChannelAsync(CHANNEL_ID, {
          name: channelName,
          importance: Expo.AndroidImportance.HIGH,
        });
      }
      await Expo.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return getPermission();
    },
    async listScheduledIds() {
      const requests = await Expo.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    async schedule(notification) {
      await Expo.scheduleNotificationAsync({
        identifier: notification.id,
        content: toContentInput(notification),
        trigger: toTrigger(notification),
      });
    },
    cancel: (id) => Expo.cancelScheduledNotificationAsync(id),
    async present(content) {
      await Expo.scheduleNotificationAsync({
        content: toContentInput(content),
        trigger: { channelId: CHANNEL_ID },
      });
    },
    onOpen(listener) {
      function reportTap({ notification }: Expo.NotificationResponse): void {
        Expo.clearLastNotificationResponse();
        // The launching tap can arrive both as the last response and as an event.
        const tapId = `${notification.request.identifier}@${notification.date}`;
        if (reportedTaps.has(tapId)) return;
        reportedTaps.add(tapId);
        const { data } = notification.request.content;
        listener(noticeLinkSchema.safeParse(data).data ?? { target: "inbox" });
      }

      const subscription =
        Expo.addNotificationResponseReceivedListener(reportTap);
      const launchResponse = Expo.getLastNotificationResponse();
      if (launchResponse) reportTap(launchResponse);
      return () => subscription.remove();
    },
  };
}

async function getPermission(): Promise<NotificationPermission> {
  const { status } = await Expo.getPermissionsAsync();
  if (Platform.OS !== "android") return status;
  // Android 13 reports `denied` before the first prompt too. The channel, which
  // requestPermission creates, tells the two apart; the user can also mute it.
  const channel = await Expo.getNotificationChannelAsync(CHANNEL_ID);
  if (!channel) return "undetermined";
  const isMuted = channel.importance === Expo.AndroidImportance.NONE;
  return status === Expo.PermissionStatus.GRANTED && !isMuted
    ? "granted"
    : "denied";
}

function toContentInput({
  title,
  body,
  link,
}: NotificationContent): Expo.NotificationContentInput {
  return { title, body, data: link, sound: true };
}

function toTrigger({
  date,
  hour,
}: ScheduledNotification): Expo.NotificationTriggerInput {
  const instant = toLocalTime(date, hour);
  // A calendar trigger follows the phone's time zone, but Android has none.
  return Platform.OS === "android"
    ? {
        type: Expo.SchedulableTriggerInputTypes.DATE,
        date: instant,
        channelId: CHANNEL_ID,
      }
    : {
        type: Expo.SchedulableTriggerInputTypes.CALENDAR,
        year: instant.getFullYear(),
        month: instant.getMonth() + 1,
        day: instant.getDate(),
        hour,
        minute: 0,
      };
}
