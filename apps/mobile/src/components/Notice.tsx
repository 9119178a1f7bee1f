import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { TextLink } from "./TextLink";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { radius, spacing, type Tone, useColors } from "../theme";

interface NoticeProps {
  text: string;
  /** A first sentence in bold. */
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

export function Notice({ text, title, tone = "info", icon = "information-outline", action }: NoticeProps): ReactNode {
  const colors = useColors();
  useAnnouncement(tone === "error" ? text : undefined);

  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Container`] }]}>
      <Icon name={icon} color={tone} />
      <View style={styles.content}>
        <Text color={tone} role={tone === "error" ? "alert" : undefined} accessibilityLiveRegion="polite">
          {title !== undefined && <Text variant="bodyStrong" color={tone}>{`${title} `}</Text>}
          {text}
        </Text>
        {action && <TextLink color={tone} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.button,
  },
  content: { flex: 1, gap: spacing.xs },
});
