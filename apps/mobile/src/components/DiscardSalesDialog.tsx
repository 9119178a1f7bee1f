import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "./ConfirmDialog";
import type { DialogProps } from "./Dialog";
import { useAsyncAction } from "../hooks/useAsyncAction";
import { useUser } from "../hooks/useUser";
import { useAppDispatch } from "../store/hooks";
import { deleteLocalSale } from "../store/saleThunks";

interface DiscardSalesDialogProps extends Omit<DialogProps, "title"> {
  saleIds: string[];
  onDiscarded(): void;
}

export function DiscardSalesDialog({ saleIds, onDiscarded, ...dialogProps }: DiscardSalesDialogProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sellerId = useUser().id;
  const deletion = useAsyncAction(async () => {
    await Promise.all(saleIds.map((id) => dispatch(deleteLocalSale({ id, sellerId }))));
    onDiscarded();
  }, "inline");

  return (
    <ConfirmDialog
      title={t("sales.discard.title")}
      message={t("sales.discard.message")}
      confirmLabel={t("sales.discard.confirm")}
      isDestructive
      action={deletion}
      {...dialogProps}
    />
  );
}
