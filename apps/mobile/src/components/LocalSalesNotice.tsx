import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DiscardSalesDialog } from "./DiscardSalesDialog";
import { Notice } from "./Notice";
import { useDialog } from "../hooks/useDialog";
import { useUser } from "../hooks/useUser";
import { useAppDispatch, useAppSelector } from "../store/hooks";
import { selectLoadStatus, selectUnreadableSaleIds } from "../store/localSalesSlice";
import { restoreLocalSales } from "../sync/localSales";

/** Renders nothing unless some of the sales stored on the phone could not be read. */
export function LocalSalesNotice(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const seller = useUser();
  const loadStatus = useAppSelector(selectLoadStatus);
  const unreadableIds = useAppSelector(selectUnreadableSaleIds);
  const discardDialog = useDialog();

  if (loadStatus === "failed") {
    const action = { label: t("common.retry"), onPress: () => void dispatch(restoreLocalSales(seller.id)) };
    return <Notice tone="error" icon="file-alert-outline" text={t("sales.storage.loadFailed")} action={action} />;
  }
  return (
    <>
      {unreadableIds.length > 0 && (
        <Notice
          tone="error"
          icon="file-alert-outline"
          title={t("sales.storage.unreadable", { count: unreadableIds.length })}
          text={t("sales.storage.unreadableHint")}
          action={{ label: t("sales.storage.discardUnreadable"), onPress: discardDialog.open }}
        />
      )}
      <DiscardSalesDialog saleIds={unreadableIds} onDiscarded={discardDialog.close} {...discardDialog.props} />
    </>
  );
}
