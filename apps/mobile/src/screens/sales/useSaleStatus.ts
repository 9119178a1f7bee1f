import { useTranslation } from "react-i18next";

import type { StatusAppearance } from "../../components/StatusBadge";
import { useAppSelector } from "../../store/hooks";
import type { SaleStatus } from "../../store/localSale";
import { selectUploadedPercent } from "../../store/outboxSlice";

const APPEARANCES: Record<SaleStatus, StatusAppearance> = {
  draft: { icon: "pencil-outline", tone: "neutral" },
  pending_sync: { icon: "cloud-upload-outline", tone: "warning" },
  submitted: { icon: "clock-outline", tone: "info" },
  approved: { icon: "check-circle", tone: "success" },
  rejected: { icon: "close-circle", tone: "error" },
};

/** Returns the props of a status badge or label. The sale that is being sent shows its progress. */
export function useSaleStatus({
  id,
  status,
}: {
  id: string;
  status: SaleStatus;
}): StatusAppearance & { label: string } {
  const { t } = useTranslation();
  const percent = useAppSelector((state) => selectUploadedPercent(state, id));
  const isSending = status === "pending_sync" && percent !== null;
  return { ...APPEARANCES[status], label: isSending ? t("sales.sending", { percent }) : t(`sales.status.${status}`) };
}
