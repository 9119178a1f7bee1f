import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Quota, SlipSelection } from "../../api";
import { QuickAction, QuickActions } from "../../components/QuickActions";
import { useIsOnline } from "../../hooks/useIsOnline";

/** The bid screen also holds the cached receipts, so it opens offline and disables its own actions. */
export function QuotaActions({ quota }: { quota: Quota }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const disabled = !useIsOnline();

  function openSlipForm(type: SlipSelection["type"]): void {
    navigation.navigate("GenerateSlip", { quotaId: quota.id, type });
  }

  return (
    <QuickActions>
      <QuickAction
        icon="barcode"
        label={t("statement.actions.pay")}
        disabled={disabled}
        onPress={() => openSlipForm("open")}
      />
      <QuickAction
        icon="gavel"
        label={t(quota.status === "active" && !disabled ? "statement.actions.bid" : "bids.historyTitle")}
        onPress={() => navigation.navigate("BidOffer", { quotaId: quota.id })}
      />
      <QuickAction
        icon="fast-forward-outline"
        label={t("statement.actions.anticipate")}
        disabled={disabled}
        onPress={() => openSlipForm("anticipation")}
      />
      <QuickAction
        icon="check-decagram-outline"
        label={t("statement.actions.payOff")}
        disabled={disabled}
        onPress={() => openSlipForm("balance")}
      />
    </QuickActions>
  );
}
