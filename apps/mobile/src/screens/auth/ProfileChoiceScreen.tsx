import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AuthLayout } from "./AuthLayout";
import { Icon, type IconName } from "../../components/Icon";
import { IconTile } from "../../components/IconTile";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { useUser } from "../../hooks/useUser";
import { getFirstName } from "../../lib/names";
import { useAppDispatch } from "../../store/hooks";
import { type Profile, profileChosen } from "../../store/sessionSlice";
import { radius, spacing, useColors } from "../../theme";

const PROFILE_ICONS: Record<Profile, IconName> = { member: "wallet-outline", seller: "briefcase-outline" };

function ProfileOption({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const colors = useColors();

  return (
    <Touchable
      onPress={() => dispatch(profileChosen(profile))}
      style={[styles.option, { borderColor: colors.divider }]}
    >
      <IconTile icon={PROFILE_ICONS[profile]} size="large" />
      <View style={styles.optionText}>
        <Text variant="heading">{t(`common.profiles.${profile}`)}</Text>
        <Text color="textSecondary">{t(`auth.profileChoice.${profile}`)}</Text>
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

export function ProfileChoiceScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();

  return (
    <AuthLayout headline={t("common.greeting", { name: getFirstName(user.name) })}>
      <Text variant="title" role="heading">
        {t("auth.profileChoice.title")}
      </Text>
      <Text color="textSecondary">{t("auth.profileChoice.hint")}</Text>
      {user.roles.map((profile) => (
        <ProfileOption key={profile} profile={profile} />
      ))}
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  optionText: { flex: 1 },
});
