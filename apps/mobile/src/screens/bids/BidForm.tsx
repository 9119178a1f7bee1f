import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { BidConfirmationDialog } from "./BidConfirmationDialog";
import { BidList } from "./BidList";
import { buildBidSchema, findPercentError, parsePercent } from "./bidPercent";
import type { OfferProps } from "./offerProps";
import { PercentCard } from "./PercentCard";
import { WinningBidsChart } from "./WinningBidsChart";
import type { NextAssembly } from "../../api";
import { Button } from "../../components/Button";
import { UnsavedChangesGuard } from "../../components/form/UnsavedChangesGuard";
import { ActionBar } from "../../components/layout/ActionBar";
import { FormContent } from "../../components/layout/ScrollContent";
import { useDialog } from "../../hooks/useDialog";
import { useIsOnline } from "../../hooks/useIsOnline";

export function BidForm({ quota, offer, header, assembly }: OfferProps & { assembly: NextAssembly }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const confirmationDialog = useDialog();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(buildBidSchema(offer.terms)),
    defaultValues: { percent: "" },
    mode: "onChange",
  });
  const text = useWatch({ control, name: "percent" });
  const percent = parsePercent(text);
  const isAllowed = findPercentError(text, offer.terms) === null;

  const reviewBid = handleSubmit(() => {
    Keyboard.dismiss();
    confirmationDialog.open();
  });

  return (
    <>
      <FormContent>
        {header}
        <PercentCard control={control} quota={quota} terms={offer.terms} />
        <WinningBidsChart winningPercents={offer.winningPercents} ownPercent={isAllowed ? percent : null} />
        <BidList quota={quota} bids={offer.bids} />
      </FormContent>
      <ActionBar>
        <Button label={t("bids.form.review")} disabled={!isOnline} onPress={() => void reviewBid()} />
      </ActionBar>
      {percent !== null && (
        <BidConfirmationDialog
          // Another percent starts without the error of the previous one.
          key={percent}
          quota={quota}
          assembly={assembly}
          percent={percent}
          {...confirmationDialog.props}
        />
      )}
      <UnsavedChangesGuard hasChanges={text !== ""} />
    </>
  );
}
