import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from "@cotalume/mobile/src/device/notifications";

// A browser cannot schedule notifications. The preview stores them in localStorage, where a developer or a test reads them.
const PERMISSION_KEY = "notifications:permission";
const SCHEDULED_KEY = "notifications:scheduled";

function readPermission(): NotificationPermission {
  const value = localStorage.getItem(PERMISSION_KEY);
  return value === "granted" || value === "blocked" ? value : "requestable";
}

function grantPermission(): NotificationPermission {
  localStorage.setItem(PERMISSION_KEY, "granted");
  return "granted";
}

function readScheduled(): LocalNotification[] {
  return JSON.parse(localStorage.getItem(SCHEDULED_KEY) ?? "[]");
}

function replaceScheduled(id: string, replacements: LocalNotification[]): void {
  const others = readScheduled().filter((notification) => notification.id !== id);
  localStorage.setItem(SCHEDULED_KEY, JSON.stringify([...others, ...replacements]));
}

export const browserNotifications: Notifications = {
  createChannel: async () => undefined,
  getPermission: async () => readPermission(),
  requestPermission: async () => grantPermission(),
  openSettings: async () => void grantPermission(),
  listScheduledIds: async () => readScheduled().map(({ id }) => id),
  scheduleNotification: async (notification) => replaceScheduled(notification.id, [notification]),
  cancelNotification: async (id) => replaceScheduled(id, []),
  deleteAll: async () => localStorage.removeItem(SCHEDULED_KEY),
  // Opening the page with `notificationId` in its query acts as a tap that launches the app.
  subscribeToTaps(listener) {
    const tappedId = new URLSearchParams(location.search).get("notificationId");
    const notification = readScheduled().find(({ id }) => id === tappedId);
    if (notification) {
      listener(notification.data);
    }
    return () => undefined;
  },
};
