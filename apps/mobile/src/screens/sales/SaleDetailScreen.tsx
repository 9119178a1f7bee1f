import { skipToken } from "@reduxjs/toolkit/query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LocalSaleDetail } from "./LocalSaleDetail";
import { SubmittedSaleDetail } from "./SubmittedSaleDetail";
import { useGetSaleQuery } from "../../api";
import { DiscardSalesDialog } from "../../components/DiscardSalesDialog";
import { IconButton } from "../../components/IconButton";
import { Screen } from "../../components/layout/Screen";
import { TopBar } from "../../components/layout/TopBar";
import { QueryContent } from "../../components/states/QueryContent";
import { Skeleton } from "../../components/states/Skeleton";
import { useDialog } from "../../hooks/useDialog";
import { useSnackbar } from "../../hooks/useSnackbar";
import type { ScreenProps } from "../../navigation/types";
import { useAppSelector } from "../../store/hooks";
import { selectLocalSale } from "../../store/localSalesSlice";

/** Follows one sale from the phone to the server, under the same id. */
export function SaleDetailScreen({ navigation, route }: ScreenProps<"SaleDetail">): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const discardDialog = useDialog();
  const { saleId } = route.params;
  const localSale = useAppSelector((state) => selectLocalSale(state, saleId));
  const query = useGetSaleQuery(localSale ? skipToken : saleId);
  const number = query.currentData?.proposalNumber;

  function leaveDiscardedSale(): void {
    discardDialog.close();
    navigation.goBack();
    showSuccess(t("sales.discard.done"));
  }

  return (
    <Screen>
      <TopBar
        title={number === undefined ? t("sales.detail.title") : t("sales.detail.proposalTitle", { number })}
        trailing={
          localSale?.status === "draft" && (
            <IconButton icon="trash-can-outline" label={t("sales.discard.action")} onPress={discardDialog.open} />
          )
        }
      />
      {localSale ? (
        <LocalSaleDetail sale={localSale} />
      ) : (
        <QueryContent query={query} skeleton={<Skeleton heights={[120, 170, 130]} />}>
          {(sale) => <SubmittedSaleDetail sale={sale} query={query} />}
        </QueryContent>
      )}
      <DiscardSalesDialog saleIds={[saleId]} onDiscarded={leaveDiscardedSale} {...discardDialog.props} />
    </Screen>
  );
}
