import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DueDateCard } from "./DueDateCard";
import { SlipWarnings } from "./SlipWarnings";
import type { SlipDraft } from "./useSlipDraft";
import type { Quota, SlipQuote } from "../../api";
import { HeadlineAmount } from "../../components/Amount";
import { Button } from "../../components/Button";
import { ActionBar } from "../../components/layout/ActionBar";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { ErrorNotice } from "../../components/states/ErrorNotice";
import { OfflineNotice } from "../../components/states/OfflineNotice";
import { Text } from "../../components/Text";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useFormatters } from "../../i18n/formatters";

/** The props of the form of each slip type. */
export interface SlipTypeFormProps {
  quota: Quota;
  /** The quote for every installment that this type of slip may cover. */
  fullQuote: SlipQuote;
}

export function SlipTotal({ label, quota, cents }: { label: string; quota: Quota; cents: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible>
      <Text color="textSecondary">
        {t("slips.generate.totalLabel", { label, group: quota.groupCode, number: quota.number })}
      </Text>
      <HeadlineAmount cents={cents} />
    </View>
  );
}

interface SlipFormProps {
  draft: SlipDraft;
  /** The card with the total. The warnings follow it, so that they are seen without scrolling. */
  summary: ReactNode;
  children: ReactNode;
}

export function SlipForm({ draft, summary, children }: SlipFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatCurrency } = useFormatters();
  const isOnline = useIsOnline();
  const { totalCents, preview, previewError, submission } = draft;
  const needsRetry = isOnline && !draft.isReady && previewError !== undefined;

  return (
    <>
      <ScrollContent>
        {summary}
        {preview && <SlipWarnings preview={preview} />}
        {children}
        {preview && <DueDateCard dueDate={preview.quote.dueDate} />}
      </ScrollContent>
      <ActionBar>
        <OfflineNotice text={t("slips.offlineReason")} />
        {isOnline && <ErrorNotice error={needsRetry ? previewError : submission.error} />}
        {needsRetry ? (
          <Button label={t("common.retry")} onPress={draft.retryPreview} />
        ) : (
          <Button
            label={
              totalCents > 0
                ? t("slips.generate.submit", { amount: formatCurrency(totalCents) })
                : t("slips.open.selectOne")
            }
            disabled={!isOnline || !(draft.isReady || submission.isRunning)}
            isLoading={submission.isRunning}
            onPress={submission.run}
          />
        )}
      </ActionBar>
    </>
  );
}
