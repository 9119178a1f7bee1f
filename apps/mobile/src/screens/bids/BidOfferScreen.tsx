import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BidForm } from "./BidForm";
import { BlockedOffer } from "./BlockedOffer";
import { SubmittedOffer } from "./SubmittedOffer";
import { type BidOffer, type Quota, useGetBidOfferQuery } from "../../api";
import { Screen } from "../../components/layout/Screen";
import { TopBar } from "../../components/layout/TopBar";
import { NextAssemblyCard } from "../../components/NextAssemblyCard";
import { QueryContent } from "../../components/states/QueryContent";
import { Skeleton } from "../../components/states/Skeleton";
import { StaleDataNotice } from "../../components/states/StaleDataNotice";
import { useQuota } from "../../hooks/useQuota";
import type { ScreenProps } from "../../navigation/types";

export function BidOfferScreen({ route }: ScreenProps<"BidOffer">): ReactNode {
  const { t } = useTranslation();
  const { quotaId } = route.params;
  const quotaQuery = useQuota(quotaId);
  // The cutoff passes without a live update.
  const offerQuery = useGetBidOfferQuery(quotaId, { refetchOnMountOrArgChange: true });
  const skeleton = <Skeleton heights={[64, 250, 240]} />;

  function getTitle(): string {
    const terms = offerQuery.currentData?.terms;
    if (terms?.blockingReason === "bid_quota_not_active") {
      return t("bids.historyTitle");
    }
    return t(terms?.submittedBid ? "bids.submittedTitle" : "bids.title");
  }

  function renderOffer(quota: Quota, offer: BidOffer): ReactNode {
    const { assembly, submittedBid, blockingReason } = offer.terms;
    const header = (
      <>
        <StaleDataNotice query={offerQuery} offlineReason={t("bids.offlineReason")} />
        {assembly && quota.status === "active" && <NextAssemblyCard assembly={assembly} />}
      </>
    );
    const props = { quota, offer, header };

    if (submittedBid !== null) {
      return <SubmittedOffer {...props} bid={submittedBid} onRefresh={offerQuery.refetch} />;
    }
    if (blockingReason !== null) {
      return <BlockedOffer {...props} reason={blockingReason} onRefresh={offerQuery.refetch} />;
    }
    return assembly && <BidForm {...props} assembly={assembly} />;
  }

  return (
    <Screen>
      <TopBar title={getTitle()} />
      <QueryContent query={quotaQuery} skeleton={skeleton}>
        {({ quota }) => (
          <QueryContent query={offerQuery} skeleton={skeleton}>
            {(offer) => renderOffer(quota, offer)}
          </QueryContent>
        )}
      </QueryContent>
    </Screen>
  );
}
