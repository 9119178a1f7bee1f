import type { ReactNode } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { buildFormValues, type DetailsValues } from "./formValues";
import type { ProfileChange } from "../../api";
import { Notice } from "../../components/Notice";
import { useSnackbar } from "../../hooks/useSnackbar";
import { useFormatters } from "../../i18n/formatters";

/** The back office's decision on `change`. It belongs inside the details form, which it can fill. */
export function DecisionNotice({ change }: { change: ProfileChange }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { showSuccess } = useSnackbar();
  const { reset } = useFormContext<DetailsValues>();

  function restoreRejectedValues(): void {
    reset(buildFormValues(change.payload), { keepDefaultValues: true, keepDirtyValues: false });
    showSuccess(t("details.rejected.restored"));
  }

  if (change.decidedAt === null) {
    return null;
  }
  return change.status === "applied" ? (
    <Notice
      tone="success"
      icon="check-circle-outline"
      title={t("details.applied.title")}
      text={t("details.applied.message", { date: formatDate(change.decidedAt) })}
    />
  ) : (
    <Notice
      tone="error"
      icon="close-circle-outline"
      title={t("details.rejected.title")}
      text={change.rejectReason ?? ""}
      action={{ label: t("details.rejected.action"), onPress: restoreRejectedValues }}
    />
  );
}
