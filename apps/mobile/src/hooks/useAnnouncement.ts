import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Makes VoiceOver speak `text`. iOS has no live regions; on Android, `accessibilityLiveRegion` does this job. */
export function announceText(text: string): void {
  if (Platform.OS === "ios") {
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }
}

/** Announces `text` when it appears or changes. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text !== undefined) {
      announceText(text);
    }
  }, [text]);
}
