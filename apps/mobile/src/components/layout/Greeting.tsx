import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useProfileSwitch } from "../../hooks/useProfileSwitch";
import { useUser } from "../../hooks/useUser";
import { getFirstName, getInitials } from "../../lib/names";
import { MIN_TOUCH_SIZE, radius, spacing, useColors } from "../../theme";
import { Avatar } from "../Avatar";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

function ProfileChip(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const profileSwitch = useProfileSwitch();

  if (profileSwitch === null) {
    return null;
  }
  const { activeProfile, otherProfile, switchProfile } = profileSwitch;
  return (
    <Touchable
      aria-label={t(`common.switchToProfile.${otherProfile}`)}
      onPress={switchProfile}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, { backgroundColor: colors.headerContainer }]}>
        <Text variant="captionStrong" color="onHeader" maxFontSizeMultiplier={1.3}>
          {t(`common.profiles.${activeProfile}`)}
        </Text>
        <Icon name="swap-horizontal" size={16} color="onHeader" />
      </View>
    </Touchable>
  );
}

/** The first line of each profile's home header. */
export function Greeting(): ReactNode {
  const { t } = useTranslation();
  const { name } = useUser();
  return (
    <View style={styles.greeting}>
      <Avatar label={getInitials(name)} tone="header" />
      <Text variant="heading" color="onHeader" role="heading" style={styles.name}>
        {t("common.greeting", { name: getFirstName(name) })}
      </Text>
      <ProfileChip />
    </View>
  );
}

const styles = StyleSheet.create({
  greeting: { flexDirection: "row", alignItems: "center", gap: spacing.md, minHeight: MIN_TOUCH_SIZE },
  name: { flex: 1 },
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
});
