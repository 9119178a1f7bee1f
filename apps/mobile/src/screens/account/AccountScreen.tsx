import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppearanceSection } from "./AppearanceSection";
import { MemberSection } from "./MemberSection";
import { ProfileSection } from "./ProfileSection";
import { SecuritySection } from "./SecuritySection";
import { SignOutButton } from "./SignOutButton";
import { SupportSection } from "./SupportSection";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { TabTitle } from "../../components/layout/TopBar";
import { Text } from "../../components/Text";
import { useServices } from "../../device/services";
import { useAppSelector } from "../../store/hooks";
import { selectActiveProfile } from "../../store/sessionSlice";
import { RemindersSection } from "../reminders/RemindersSection";

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { deviceInfo } = useServices();
  const isMemberProfile = useAppSelector(selectActiveProfile) === "member";

  return (
    <Screen>
      <TabTitle title={t("account.tab")} />
      <ScrollContent>
        <ProfileSection />
        {isMemberProfile && <MemberSection />}
        {isMemberProfile && <RemindersSection />}
        <SecuritySection />
        <AppearanceSection />
        <SupportSection />
        <SignOutButton />
        <Text variant="caption" color="textSecondary" align="center">
          {t("account.version", { version: deviceInfo.appVersion })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
