import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SLIP_APPEARANCES } from "./slipStatus";
import type { SlipSummary } from "../../api";
import { Amount } from "../Amount";
import { StatusLabel } from "../StatusBadge";

/** The amount above the status, at the end of a slip's row. */
export function SlipAmount({ slip: { amount, status } }: { slip: SlipSummary }): ReactNode {
  const { t } = useTranslation();
  const label = t(status === "issued" ? "slips.list.filters.issued" : `slips.status.${status}`);
  return (
    <>
      <Amount cents={amount} />
      <StatusLabel label={label} {...SLIP_APPEARANCES[status]} />
    </>
  );
}
