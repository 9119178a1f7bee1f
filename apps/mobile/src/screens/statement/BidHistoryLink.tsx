import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useGetBidOfferQuery } from "../../api";
import { DividedCard } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";

/** Leads to the bid receipts of a quota that has no actions left. Renders nothing if the quota never bid. */
export function BidHistoryLink({ quotaId }: { quotaId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bidCount = useGetBidOfferQuery(quotaId).currentData?.bids.length ?? 0;

  if (bidCount === 0) {
    return null;
  }
  return (
    <DividedCard>
      <ListRow
        leading={<IconTile icon="gavel" />}
        title={t("bids.list.title")}
        subtitle={t("bids.list.receiptCount", { count: bidCount })}
        onPress={() => navigation.navigate("BidOffer", { quotaId })}
      />
    </DividedCard>
  );
}
