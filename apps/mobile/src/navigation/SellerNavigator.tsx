import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ACCOUNT_SCREENS } from "./accountScreens";
import { SCREEN_OPTIONS, Stack } from "./stack";
import { buildTabOptions, renderTabBar } from "./TabBar";
import type { SellerTabParamList } from "./types";
import { AccountScreen } from "../screens/account/AccountScreen";
import { ClientStatementScreen } from "../screens/portfolio/ClientStatementScreen";
import { PortfolioScreen } from "../screens/portfolio/PortfolioScreen";
import { QuotaDetailScreen } from "../screens/statement/QuotaDetailScreen";

const Tabs = createBottomTabNavigator<SellerTabParamList>();

function SellerTabs(): ReactNode {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={SCREEN_OPTIONS}>
      <Tabs.Screen
        name="Portfolio"
        component={PortfolioScreen}
        options={buildTabOptions(t("portfolio.tab"), "account-group-outline")}
      />
      <Tabs.Screen
        name="Account"
        component={AccountScreen}
        options={buildTabOptions(t("account.tab"), "account-circle-outline")}
      />
    </Tabs.Navigator>
  );
}

export function SellerNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="SellerTabs" component={SellerTabs} />
      {ACCOUNT_SCREENS}
      <Stack.Screen name="ClientStatement" component={ClientStatementScreen} />
      <Stack.Screen name="QuotaDetail" component={QuotaDetailScreen} />
    </Stack.Navigator>
  );
}
