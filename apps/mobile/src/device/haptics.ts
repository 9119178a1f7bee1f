import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

export interface Haptics {
  playSuccess(): void;
}

export const nativeHaptics: Haptics = {
  playSuccess() {
    // A phone without a vibration motor rejects, and the visual confirmation is enough.
    notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
  },
};
