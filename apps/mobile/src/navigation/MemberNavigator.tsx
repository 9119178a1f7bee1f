import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ACCOUNT_SCREENS } from "./accountScreens";
import { SCREEN_OPTIONS, Stack } from "./stack";
import { buildTabOptions, renderTabBar } from "./TabBar";
import type { MemberTabParamList } from "./types";
import { useReminderNavigation } from "./useReminderNavigation";
import { AccountScreen } from "../screens/account/AccountScreen";
import { AssembliesScreen } from "../screens/assemblies/AssembliesScreen";
import { BidOfferScreen } from "../screens/bids/BidOfferScreen";
import { DetailsScreen } from "../screens/details/DetailsScreen";
import { DirectDebitScreen } from "../screens/preferences/DirectDebitScreen";
import { PaymentPreferencesScreen } from "../screens/preferences/PaymentPreferencesScreen";
import { GenerateSlipScreen } from "../screens/slips/GenerateSlipScreen";
import { SlipDetailScreen } from "../screens/slips/SlipDetailScreen";
import { SlipListScreen } from "../screens/slips/SlipListScreen";
import { QuotaDetailScreen } from "../screens/statement/QuotaDetailScreen";
import { StatementScreen } from "../screens/statement/StatementScreen";

const Tabs = createBottomTabNavigator<MemberTabParamList>();

function MemberTabs(): ReactNode {
  const { t } = useTranslation();
  useReminderNavigation();

  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={SCREEN_OPTIONS}>
      <Tabs.Screen
        name="Statement"
        component={StatementScreen}
        options={buildTabOptions(t("statement.tab"), "wallet-outline")}
      />
      <Tabs.Screen name="Slips" component={SlipListScreen} options={buildTabOptions(t("slips.tab"), "barcode")} />
      <Tabs.Screen
        name="Assemblies"
        component={AssembliesScreen}
        options={buildTabOptions(t("assemblies.tab"), "calendar-month-outline")}
      />
      <Tabs.Screen
        name="Account"
        component={AccountScreen}
        options={buildTabOptions(t("account.tab"), "account-circle-outline")}
      />
    </Tabs.Navigator>
  );
}

export function MemberNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="MemberTabs" component={MemberTabs} />
      {ACCOUNT_SCREENS}
      <Stack.Screen name="QuotaDetail" component={QuotaDetailScreen} />
      <Stack.Screen name="GenerateSlip" component={GenerateSlipScreen} />
      <Stack.Screen name="SlipDetail" component={SlipDetailScreen} />
      <Stack.Screen name="BidOffer" component={BidOfferScreen} />
      <Stack.Screen name="Details" component={DetailsScreen} />
      <Stack.Screen name="PaymentPreferences" component={PaymentPreferencesScreen} />
      <Stack.Screen name="DirectDebit" component={DirectDebitScreen} />
    </Stack.Navigator>
  );
}
