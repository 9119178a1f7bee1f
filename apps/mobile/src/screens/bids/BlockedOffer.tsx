import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BidList } from "./BidList";
import { BidReceipt } from "./BidReceipt";
import type { OfferProps } from "./offerProps";
import type { BidTerms } from "../../api";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { ActionBar } from "../../components/layout/ActionBar";
import { ScrollContent } from "../../components/layout/ScrollContent";
import type { Refresh } from "../../components/layout/useRefreshControl";
import { Notice } from "../../components/Notice";
import { EmptyState } from "../../components/states/EmptyState";
import type { StatusAppearance } from "../../components/StatusBadge";
import { useIsOnline } from "../../hooks/useIsOnline";

type BlockingReason = NonNullable<BidTerms["blockingReason"]>;

const APPEARANCES: Record<BlockingReason, StatusAppearance> = {
  bid_already_submitted: { icon: "gavel", tone: "info" },
  bid_assembly_not_scheduled: { icon: "calendar-blank-outline", tone: "primary" },
  bid_cutoff_passed: { icon: "lock-clock", tone: "warning" },
  bid_maximum_too_low: { icon: "check-decagram-outline", tone: "primary" },
  bid_quota_not_active: { icon: "gavel", tone: "neutral" },
  bid_quota_overdue: { icon: "alert-circle-outline", tone: "error" },
};

interface BlockedOfferProps extends OfferProps {
  reason: BlockingReason;
  onRefresh: Refresh;
}

function BlockingExplanation({
  quota,
  offer,
  reason,
}: Pick<BlockedOfferProps, "quota" | "offer" | "reason">): ReactNode {
  const { t } = useTranslation();
  const message = t(`errors.${reason}`);
  const winningBid = offer.bids.find(({ status }) => status === "winner");
  const isHistory = reason === "bid_quota_not_active" && offer.bids.length > 0;

  if (!isHistory) {
    return <EmptyState title={t(`bids.blocked.titles.${reason}`)} message={message} {...APPEARANCES[reason]} />;
  }
  return (
    <>
      {winningBid && (
        <Card>
          <BidReceipt quota={quota} bid={winningBid} />
        </Card>
      )}
      <Notice text={message} />
    </>
  );
}

export function BlockedOffer({ quota, offer, header, reason, onRefresh }: BlockedOfferProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        {header}
        <BlockingExplanation quota={quota} offer={offer} reason={reason} />
        <BidList quota={quota} bids={offer.bids} />
      </ScrollContent>
      {reason === "bid_quota_overdue" && (
        <ActionBar>
          <Button
            label={t("bids.blocked.payOverdue")}
            disabled={!isOnline}
            onPress={() => navigation.navigate("GenerateSlip", { quotaId: quota.id, type: "open" })}
          />
        </ActionBar>
      )}
    </>
  );
}
