import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActiveReservations } from "./ActiveReservations";
import { CountTiles } from "./CountTiles";
import { RefusedSaleNotices } from "./RefusedSaleNotices";
import { useGetSellerSummaryQuery } from "../../api";
import { BrandHeader, HeaderFigure } from "../../components/layout/BrandHeader";
import { Greeting } from "../../components/layout/Greeting";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { LocalSalesNotice } from "../../components/LocalSalesNotice";
import { QuickAction, QuickActions } from "../../components/QuickActions";
import { LoadFailureNotice } from "../../components/states/LoadFailureNotice";
import { HeaderFigureSkeleton } from "../../components/states/Skeleton";
import { StaleDataNotice } from "../../components/states/StaleDataNotice";
import { useActiveReservations } from "../../hooks/useActiveReservations";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useFormatters } from "../../i18n/formatters";

/** The sales on the phone need no server, so a failed request never replaces this screen. */
export function SellerHomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const summaryQuery = useGetSellerSummaryQuery();
  const reservationQuery = useActiveReservations();
  const summary = summaryQuery.data;

  const header = (
    <BrandHeader>
      <Greeting />
      {summaryQuery.isLoading && <HeaderFigureSkeleton />}
      {summary && (
        <HeaderFigure
          label={t("home.creditSold", { month: formatDate(summary.monthStartDate, "month") })}
          cents={summary.creditSold}
        />
      )}
    </BrandHeader>
  );

  return (
    <Screen tone="brand">
      <ScrollContent
        header={header}
        onRefresh={() => Promise.all([summaryQuery.refetch(), reservationQuery.refetch()])}
      >
        <StaleDataNotice query={summaryQuery} offlineReason={t("reservations.offlineReason")} />
        <LoadFailureNotice query={summary ? reservationQuery : summaryQuery} />
        <LocalSalesNotice />
        <RefusedSaleNotices />
        <QuickActions>
          <QuickAction
            icon="bookmark-plus-outline"
            label={t("reservations.new.title")}
            disabled={!isOnline}
            onPress={() => navigation.navigate("NewReservation")}
          />
          <QuickAction icon="file-sign" label={t("sales.newSale")} onPress={() => navigation.navigate("SaleWizard")} />
          <QuickAction
            icon="account-group-outline"
            label={t("portfolio.tab")}
            onPress={() => navigation.navigate("SellerTabs", { screen: "Portfolio" })}
          />
        </QuickActions>
        <CountTiles summary={summary} />
        <ActiveReservations reservations={reservationQuery.currentData} />
      </ScrollContent>
    </Screen>
  );
}
