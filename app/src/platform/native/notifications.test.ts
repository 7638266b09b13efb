import * as Expo from "expo-notifications";
import { Platform } from "react-native";

import { createNotifications } from "./notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  PermissionStatus: { GRANTED: "granted" },
  SchedulableTriggerInputTypes: { CALENDAR: "calendar", DATE: "date" },
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const expo = jest.mocked(Expo);
const link = { target: "document", targetId: "document-1" } as const;
const reminder = {
  id: "day-1",
  title: "Title",
  body: "Body",
  link,
  date: "2027-03-10",
  hour: 9,
};

const createResponse = (data: unknown, date = 1) =>
  ({
    notification: { date, request: { identifier: "day-1", content: { data } } },
  }) as Expo.NotificationResponse;

const emitResponse = (response: Expo.NotificationResponse) =>
  expo.addNotificationResponseReceivedListener.mock.calls[0]?.[0](response);

const getTrigger = () =>
  expo.scheduleNotificationAsync.mock.calls[0]?.[0].trigger;

afterEach(() => {
  jest.resetAllMocks();
  jest.restoreAllMocks();
});

describe("schedule", () => {
  it("uses calendar components without a time zone on iOS", async () => {
    await createNotifications().schedule(reminder);
    expect(getTrigger()).toEqual({
      type: "calendar",
      year: 2027,
      month: 3,
      day: 10,
      hour: 9,
      minute: 0,
    });
  });

  it("uses the local instant on Android", async () => {
    jest.replaceProperty(Platform, "OS", "android");
    await createNotifications().schedule(reminder);
    expect(getTrigger()).toEqual({
      type: "date",
      date: new Date(2027, 2, 10, 9),
      channelId: "reminders",
    });
  });
});

describe("getPermission on Android", () => {
  it.each([
    ["before the first prompt on Android 13", "denied", null, "undetermined"],
    [
      "before the channel exists on Android 12",
      "granted",
      null,
      "undetermined",
    ],
    ["after a refusal", "denied", { importance: 6 }, "denied"],
    ["with the channel muted", "granted", { importance: 2 }, "denied"],
    ["after consent", "granted", { importance: 6 }, "granted"],
  ])("%s", async (_situation, status, channel, expected) => {
    jest.replaceProperty(Platform, "OS", "android");
    expo.getPermissionsAsync.mockResolvedValue({ status } as never);
    expo.getNotificationChannelAsync.mockResolvedValue(channel as never);
    expect(await createNotifications().getPermission()).toBe(expected);
  });
});

describe("onOpen", () => {
  it("reports the launching tap once when it also arrives as an event", () => {
    const listener = jest.fn();
    expo.getLastNotificationResponse.mockReturnValue(createResponse(link));
    createNotifications().onOpen(listener);
    emitResponse(createResponse(link));
    expect(listener.mock.calls).toEqual([[link]]);
  });

  it("reports a later delivery of the same identifier", () => {
    const listener = jest.fn();
    createNotifications().onOpen(listener);
    emitResponse(createResponse(link, 1));
    emitResponse(createResponse(link, 2));
    expect(listener).toHaveBeenCalledTimes(2);
  });

  it("opens the inbox for data that is not a link", () => {
    const listener = jest.fn();
    createNotifications().onOpen(listener);
    emitResponse(createResponse({ target: "settings" }));
    expect(listener).toHaveBeenCalledWith({ target: "inbox" });
  });
});
