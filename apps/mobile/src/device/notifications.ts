import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getNotificationChannelAsync,
  getPermissionsAsync,
  type NotificationResponse,
  PermissionStatus,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from "expo-notifications";
import { Linking, Platform } from "react-native";

/** "requestable": the system will show its dialog. "blocked": only the system settings can allow notifications. */
export type NotificationPermission = "granted" | "requestable" | "blocked";

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** Milliseconds since the epoch. iOS rejects a time that is not in the future. */
  triggerAt: number;
  /** Passed to the tap listener. */
  data: Record<string, string>;
}

export interface Notifications {
  /** Creates or renames the Android channel, which must exist before the permission is requested. */
  createChannel(name: string): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Replaces a scheduled notification that has the same id. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Removes scheduled and delivered notifications, and a tap that was not reported yet. */
  deleteAll(): Promise<void>;
  /** Reports each tap, including the one that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (data: unknown) => void): () => void;
}

const CHANNEL_ID = "reminders";

async function isChannelBlocked(): Promise<boolean> {
  const channel = Platform.OS === "android" ? await getNotificationChannelAsync(CHANNEL_ID) : null;
  return channel?.importance === AndroidImportance.NONE;
}

async function getPermission(): Promise<NotificationPermission> {
  const { status, granted, canAskAgain } = await getPermissionsAsync();
  if (status === PermissionStatus.GRANTED) {
    return (await isChannelBlocked()) ? "blocked" : "granted";
  }
  // Android 13 reports status "denied" before the first request, and also when a granted permission is switched off.
  return canAskAgain && !granted ? "requestable" : "blocked";
}

function subscribeToTaps(listener: (data: unknown) => void): () => void {
  function reportTap(response: NotificationResponse | null): void {
    if (response !== null) {
      clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    }
  }

  const subscription = addNotificationResponseReceivedListener(reportTap);
  reportTap(getLastNotificationResponse());
  return () => subscription.remove();
}

export function createNativeNotifications(): Notifications {
  // Without a handler, a notification that fires while the app is open is not shown.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async createChannel(name) {
      if (Platform.OS === "android") {
        await setNotificationChannelAsync(CHANNEL_ID, { name, importance: AndroidImportance.HIGH });
      }
    },
    getPermission,
    async requestPermission() {
      await requestPermissionsAsync();
      return getPermission();
    },
    openSettings: () => Linking.openSettings(),
    listScheduledIds: async () => (await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    async scheduleNotification({ id, title, body, data, triggerAt }) {
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: true },
        trigger: { type: SchedulableTriggerInputTypes.DATE, date: triggerAt, channelId: CHANNEL_ID },
      });
    },
    cancelNotification: cancelScheduledNotificationAsync,
    async deleteAll() {
      clearLastNotificationResponse();
      await Promise.all([cancelAllScheduledNotificationsAsync(), dismissAllNotificationsAsync()]);
    },
    subscribeToTaps,
  };
}
