import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ACCOUNT_SCREENS } from "./accountScreens";
import { SCREEN_OPTIONS, Stack } from "./stack";
import { buildTabOptions, renderTabBar } from "./TabBar";
import type { SellerTabParamList } from "./types";
import { AccountScreen } from "../screens/account/AccountScreen";
import { SellerHomeScreen } from "../screens/home/SellerHomeScreen";
import { ClientStatementScreen } from "../screens/portfolio/ClientStatementScreen";
import { PortfolioScreen } from "../screens/portfolio/PortfolioScreen";
import { NewReservationScreen } from "../screens/reservations/NewReservationScreen";
import { ReservationDetailScreen } from "../screens/reservations/ReservationDetailScreen";
import { ReservationListScreen } from "../screens/reservations/ReservationListScreen";
import { DocumentPreviewScreen } from "../screens/sales/DocumentPreviewScreen";
import { SaleDetailScreen } from "../screens/sales/SaleDetailScreen";
import { SaleListScreen } from "../screens/sales/SaleListScreen";
import { SaleWizardScreen } from "../screens/sales/wizard/SaleWizardScreen";
import { QuotaDetailScreen } from "../screens/statement/QuotaDetailScreen";

const Tabs = createBottomTabNavigator<SellerTabParamList>();

function SellerTabs(): ReactNode {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={SCREEN_OPTIONS}>
      <Tabs.Screen name="Home" component={SellerHomeScreen} options={buildTabOptions(t("home.tab"), "home-outline")} />
      <Tabs.Screen name="Sales" component={SaleListScreen} options={buildTabOptions(t("sales.tab"), "file-sign")} />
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
      <Stack.Screen name="ReservationList" component={ReservationListScreen} />
      <Stack.Screen name="ReservationDetail" component={ReservationDetailScreen} />
      <Stack.Screen name="NewReservation" component={NewReservationScreen} />
      <Stack.Screen name="SaleWizard" component={SaleWizardScreen} />
      <Stack.Screen name="SaleDetail" component={SaleDetailScreen} />
      <Stack.Screen name="DocumentPreview" component={DocumentPreviewScreen} />
      <Stack.Screen name="ClientStatement" component={ClientStatementScreen} />
      <Stack.Screen name="QuotaDetail" component={QuotaDetailScreen} />
    </Stack.Navigator>
  );
}
