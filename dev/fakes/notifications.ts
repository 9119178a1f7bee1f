import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from "@cotalume/mobile/src/device/notifications";

export class FakeNotifications implements Notifications {
  permission: NotificationPermission = "granted";
  /** What the user chooses in the system's dialog. */
  permissionAnswer: NotificationPermission = "granted";
  readonly scheduled = new Map<string, LocalNotification>();
  readonly createChannel = jest.fn().mockResolvedValue(undefined);
  readonly openSettings = jest.fn().mockResolvedValue(undefined);
  readonly requestPermission = jest.fn(async () => {
    this.permission = this.permissionAnswer;
    return this.permission;
  });
  private tapListener: ((data: unknown) => void) | null = null;
  private readonly unreportedTaps: unknown[] = [];

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async listScheduledIds(): Promise<string[]> {
    return [...this.scheduled.keys()];
  }

  async scheduleNotification(notification: LocalNotification): Promise<void> {
    this.scheduled.set(notification.id, notification);
  }

  async cancelNotification(id: string): Promise<void> {
    this.scheduled.delete(id);
  }

  async deleteAll(): Promise<void> {
    this.scheduled.clear();
    this.unreportedTaps.length = 0;
  }

  subscribeToTaps(listener: (data: unknown) => void): () => void {
    this.tapListener = listener;
    this.unreportedTaps.splice(0).forEach(listener);
    return () => {
      this.tapListener = null;
    };
  }

  /** Before the app has subscribed, this is the tap that launches it. */
  tapNotification(data: unknown): void {
    if (this.tapListener) {
      this.tapListener(data);
    } else {
      this.unreportedTaps.push(data);
    }
  }
}
