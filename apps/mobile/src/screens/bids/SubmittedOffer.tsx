import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BidList } from "./BidList";
import { BidReceipt } from "./BidReceipt";
import type { OfferProps } from "./offerProps";
import { WinningBidsChart } from "./WinningBidsChart";
import { type Bid, useCancelBidMutation } from "../../api";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { ActionBar } from "../../components/layout/ActionBar";
import { ScrollContent } from "../../components/layout/ScrollContent";
import type { Refresh } from "../../components/layout/useRefreshControl";
import { Notice } from "../../components/Notice";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDialog } from "../../hooks/useDialog";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useSnackbar } from "../../hooks/useSnackbar";
import { useFormatters } from "../../i18n/formatters";

interface SubmittedOfferProps extends OfferProps {
  bid: Bid;
  onRefresh: Refresh;
}

export function SubmittedOffer({ quota, offer, header, bid, onRefresh }: SubmittedOfferProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { showSuccess } = useSnackbar();
  const isOnline = useIsOnline();
  const cancellationDialog = useDialog();
  const [cancelBid] = useCancelBidMutation();

  const cancellation = useAsyncAction(async () => {
    await cancelBid(bid.id).unwrap();
    cancellationDialog.close();
    showSuccess(t("bids.cancellation.success"));
  }, "inline");

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        {header}
        {!bid.isCancellable && (
          <Notice
            tone={cancellation.error ? "error" : "info"}
            icon="lock-clock"
            text={t("bids.receipt.cutoffPassed")}
          />
        )}
        <Card>
          <BidReceipt quota={quota} bid={bid} />
        </Card>
        <WinningBidsChart winningPercents={offer.winningPercents} ownPercent={bid.percent} />
        <BidList quota={quota} bids={offer.bids} />
      </ScrollContent>
      {bid.isCancellable && (
        <ActionBar>
          <Button
            label={t("bids.cancellation.action")}
            variant="tonal"
            disabled={!isOnline}
            onPress={cancellationDialog.open}
          />
        </ActionBar>
      )}
      <ConfirmDialog
        title={t("bids.cancellation.title", { percent: formatPercent(bid.percent) })}
        message={t("bids.cancellation.message")}
        confirmLabel={t("bids.cancellation.confirm")}
        dismissLabel={t("bids.cancellation.keep")}
        isDestructive
        action={cancellation}
        isVisible={cancellationDialog.props.isVisible && bid.isCancellable}
        onDismiss={cancellationDialog.close}
      />
    </>
  );
}
