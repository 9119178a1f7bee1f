import * as ExpoNotifications from "expo-notifications";
import { Platform } from "react-native";

import { createNativeNotifications } from "./notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  PermissionStatus: { GRANTED: "granted" },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const IS_ANDROID = Platform.OS === "android";
const GRANTED_RESPONSE = { status: "granted", granted: true, canAskAgain: true };
const TAP_RESPONSE = { notification: { request: { content: { data: { quotaId: "quota-id" } } } } };

test.each([
  [GRANTED_RESPONSE, "granted"],
  [{ status: "undetermined", granted: false, canAskAgain: true }, "requestable"],
  [{ status: "denied", granted: false, canAskAgain: true }, "requestable"],
  [{ status: "denied", granted: false, canAskAgain: false }, "blocked"],
  [{ status: "denied", granted: true, canAskAgain: true }, "blocked"],
])("the response %j reads as %s", async (response, expectedPermission) => {
  ExpoNotifications.getPermissionsAsync.mockResolvedValue(response);
  ExpoNotifications.getNotificationChannelAsync.mockResolvedValue(null);

  expect(await createNativeNotifications().getPermission()).toBe(expectedPermission);
});

test("a disabled channel blocks notifications on Android", async () => {
  ExpoNotifications.getPermissionsAsync.mockResolvedValue(GRANTED_RESPONSE);
  ExpoNotifications.getNotificationChannelAsync.mockResolvedValue({
    importance: ExpoNotifications.AndroidImportance.NONE,
  });

  expect(await createNativeNotifications().getPermission()).toBe(IS_ANDROID ? "blocked" : "granted");
});

test("the channel is created only on Android", async () => {
  await createNativeNotifications().createChannel("Lembretes");

  expect(ExpoNotifications.setNotificationChannelAsync).toHaveBeenCalledTimes(IS_ANDROID ? 1 : 0);
});

test("a notification is scheduled under its id, at its time, in the channel", async () => {
  const content = { title: "title", body: "body", data: { quotaId: "quota-id" } };

  await createNativeNotifications().scheduleNotification({ id: "due:1", triggerAt: 1_800_000_000_000, ...content });

  expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "due:1",
    content: { ...content, sound: true },
    trigger: { type: "date", date: 1_800_000_000_000, channelId: "reminders" },
  });
});

test("a notification is shown while the app is open", async () => {
  createNativeNotifications();

  const [{ handleNotification }] = ExpoNotifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test("deleteAll removes scheduled and delivered notifications", async () => {
  await createNativeNotifications().deleteAll();

  expect(ExpoNotifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(ExpoNotifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test("deleteAll discards an unreported tap", async () => {
  await createNativeNotifications().deleteAll();

  expect(ExpoNotifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test("the tap that launched the app is reported and cleared", () => {
  const listener = jest.fn();
  ExpoNotifications.getLastNotificationResponse.mockReturnValue(TAP_RESPONSE);

  createNativeNotifications().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[{ quotaId: "quota-id" }]]);
  expect(ExpoNotifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test("a later tap is reported", () => {
  const listener = jest.fn();
  ExpoNotifications.getLastNotificationResponse.mockReturnValue(null);
  createNativeNotifications().subscribeToTaps(listener);
  const [nativeListener] = ExpoNotifications.addNotificationResponseReceivedListener.mock.lastCall;

  nativeListener(TAP_RESPONSE);

  expect(listener.mock.calls).toEqual([[{ quotaId: "quota-id" }]]);
});
