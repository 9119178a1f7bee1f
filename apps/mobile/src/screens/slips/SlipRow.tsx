import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { SlipSummary } from "../../api";
import type { IconName } from "../../components/Icon";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { SlipAmount } from "../../components/slips/SlipAmount";
import { useSlipDateText } from "../../components/slips/slipStatus";
import { useIsNarrowWindow } from "../../hooks/useIsNarrowWindow";

const TYPE_ICONS: Record<SlipSummary["type"], IconName> = {
  open: "barcode",
  first: "barcode",
  balance: "check-decagram-outline",
  anticipation: "fast-forward-outline",
};

export function SlipRow({ slip }: { slip: SlipSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const dateText = useSlipDateText(slip);
  const isPayable = slip.status === "issued";

  return (
    <ListRow
      leading={!isNarrow && <IconTile icon={TYPE_ICONS[slip.type]} tone={isPayable ? "primary" : "neutral"} />}
      title={t(`slips.types.${slip.type}`)}
      subtitle={`${t("common.quotaLabel", { group: slip.groupCode, number: slip.quotaNumber })}\n${dateText}`}
      trailing={<SlipAmount slip={slip} />}
      onPress={() => navigation.navigate("SlipDetail", { slipId: slip.id })}
    />
  );
}
