import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BID_APPEARANCES, BidReceipt } from "./BidReceipt";
import type { Bid, Quota } from "../../api";
import { Amount } from "../../components/Amount";
import { Button } from "../../components/Button";
import { DividedCard } from "../../components/Card";
import { Dialog } from "../../components/Dialog";
import { ListRow } from "../../components/ListRow";
import { SectionHeader } from "../../components/SectionHeader";
import { StatusLabel } from "../../components/StatusBadge";
import { useDialog } from "../../hooks/useDialog";
import { useFormatters } from "../../i18n/formatters";

function BidRow({ quota, bid }: { quota: Quota; bid: Bid }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatPercent } = useFormatters();
  const receiptDialog = useDialog();

  return (
    <>
      <ListRow
        title={formatPercent(bid.percent)}
        subtitle={t("bids.list.assembly", { date: formatDate(bid.assemblyDate) })}
        trailing={
          <>
            <Amount cents={bid.valueCents} />
            <StatusLabel label={t(`bids.status.${bid.status}`)} {...BID_APPEARANCES[bid.status]} />
          </>
        }
        onPress={receiptDialog.open}
      />
      <Dialog title={t("bids.receipt.title")} {...receiptDialog.props}>
        <BidReceipt quota={quota} bid={bid} />
        <Button label={t("common.close")} variant="tonal" onPress={receiptDialog.close} />
      </Dialog>
    </>
  );
}

/** Renders nothing before the quota's first bid. */
export function BidList({ quota, bids }: { quota: Quota; bids: Bid[] }): ReactNode {
  const { t } = useTranslation();

  if (bids.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t("bids.list.title")} />
      <DividedCard>
        {bids.map((bid) => (
          <BidRow key={bid.id} quota={quota} bid={bid} />
        ))}
      </DividedCard>
    </>
  );
}
