import type { PaymentPreferences } from "../../api";
import type { StatusAppearance } from "../../components/StatusBadge";

export const DEBIT_APPEARANCES: Record<PaymentPreferences["debitStatus"], StatusAppearance> = {
  none: { icon: "minus-circle-outline", tone: "neutral" },
  requested: { icon: "clock-outline", tone: "warning" },
  active: { icon: "check-circle", tone: "success" },
  refused: { icon: "close-circle", tone: "error" },
};
