import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppearanceSection } from "./AppearanceSection";
import { ProfileSection } from "./ProfileSection";
import { SecuritySection } from "./SecuritySection";
import { SignOutButton } from "./SignOutButton";
import { SupportSection } from "./SupportSection";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { TabTitle } from "../../components/layout/TopBar";
import { Text } from "../../components/Text";
import { useServices } from "../../device/services";

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { deviceInfo } = useServices();

  return (
    <Screen>
      <TabTitle title={t("account.tab")} />
      <ScrollContent>
        <ProfileSection />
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
