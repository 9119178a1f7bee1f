import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { useSnackbar } from "../../../hooks/useSnackbar";
import { useUser } from "../../../hooks/useUser";
import { type AppThunk, useAppDispatch } from "../../../store/hooks";
import type { LocalSale, QuotaSelection } from "../../../store/localSale";
import { queueSale, saveQuotaSelection, updateDraft } from "../../../store/saleThunks";

/** Each method resolves to whether it succeeded, and has already told the seller of a failure. */
export interface DraftWriter {
  saveSelection(selection: QuotaSelection): Promise<boolean>;
  saveChanges(changes: Partial<LocalSale>): Promise<boolean>;
  queueSale(): Promise<boolean>;
}

export interface StepProps {
  sale: LocalSale;
  writer: DraftWriter;
}

/** `writer` keeps its identity between renders. */
export function useDraftWriter(saleId: string): { writer: DraftWriter; hasWriteFailed: boolean } {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showError } = useSnackbar();
  const sellerId = useUser().id;
  const [hasWriteFailed, setHasWriteFailed] = useState(false);

  const writer = useMemo((): DraftWriter => {
    async function runWrite(write: AppThunk): Promise<boolean> {
      try {
        await dispatch(write);
        setHasWriteFailed(false);
        return true;
      } catch {
        setHasWriteFailed(true);
        showError(t("sales.wizard.saveFailed"));
        return false;
      }
    }

    const key = { id: saleId, sellerId };
    return {
      saveSelection: (selection) => runWrite(saveQuotaSelection(key, selection)),
      saveChanges: (changes) => runWrite(updateDraft(key, () => changes)),
      queueSale: () => runWrite(queueSale(key)),
    };
  }, [dispatch, saleId, sellerId, showError, t]);

  return { writer, hasWriteFailed };
}
