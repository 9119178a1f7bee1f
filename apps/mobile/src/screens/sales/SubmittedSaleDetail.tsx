import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SaleHeadline, SaleSections } from "./SaleSections";
import { type Milestone, SaleTimeline } from "./SaleTimeline";
import { type Sale, type SlipSummary, useResendSaleEmailMutation } from "../../api";
import type { QueryResult } from "../../api/queryResult";
import { Button } from "../../components/Button";
import { DividedCard } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { ActionBar } from "../../components/layout/ActionBar";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { ListRow } from "../../components/ListRow";
import { Notice } from "../../components/Notice";
import { SectionHeader } from "../../components/SectionHeader";
import { SlipAmount } from "../../components/slips/SlipAmount";
import { useSlipDateText } from "../../components/slips/slipStatus";
import { StaleDataNotice } from "../../components/states/StaleDataNotice";
import type { StatusAppearance } from "../../components/StatusBadge";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useSnackbar } from "../../hooks/useSnackbar";
import { useFormatters } from "../../i18n/formatters";

const EMAIL_APPEARANCES: Record<Sale["emailStatus"], StatusAppearance> = {
  queued: { icon: "email-fast-outline", tone: "info" },
  sent: { icon: "email-check-outline", tone: "success" },
  failed: { icon: "email-alert-outline", tone: "error" },
  cancelled: { icon: "email-off-outline", tone: "neutral" },
};

function SubmittedTimeline({ sale }: { sale: Sale }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { status, acceptedAt, createdAt, decidedAt } = sale;
  const decision: Milestone =
    status === "submitted" || decidedAt === null
      ? { state: "current", title: t("sales.progress.review"), caption: t("sales.progress.inReview") }
      : {
          state: status === "approved" ? "done" : "failed",
          title: t(`sales.progress.${status}`),
          caption: formatDate(decidedAt, "dateAtTime"),
        };

  return (
    <SaleTimeline
      milestones={[
        { state: "done", title: t("sales.progress.signature"), caption: formatDate(acceptedAt, "dateAtTime") },
        { state: "done", title: t("sales.progress.submission"), caption: formatDate(createdAt, "dateAtTime") },
        decision,
      ]}
    />
  );
}

function EmailRow({ sale: { emailStatus, emailRecipient, emailSentAt } }: { sale: Sale }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <ListRow
      leading={<IconTile {...EMAIL_APPEARANCES[emailStatus]} />}
      title={t(`sales.email.status.${emailStatus}`)}
      subtitle={emailSentAt === null ? emailRecipient : `${emailRecipient}\n${formatDate(emailSentAt, "dateAtTime")}`}
    />
  );
}

function FirstSlipRow({ slip }: { slip: SlipSummary }): ReactNode {
  const { t } = useTranslation();
  const dateText = useSlipDateText(slip);
  return (
    <ListRow
      title={t("sales.detail.firstSlip", { number: slip.quotaNumber })}
      subtitle={dateText}
      trailing={<SlipAmount slip={slip} />}
    />
  );
}

function ResendAction({ sale }: { sale: Sale }): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const isOnline = useIsOnline();
  const [resendSaleEmail] = useResendSaleEmailMutation();
  const resend = useAsyncAction(async () => {
    const { emailRecipient } = await resendSaleEmail(sale.id).unwrap();
    showSuccess(t("sales.email.resent", { recipient: emailRecipient }));
  });

  return (
    <ActionBar>
      <Button
        label={t("sales.email.resend")}
        variant={sale.emailStatus === "failed" ? "primary" : "tonal"}
        disabled={!isOnline}
        isLoading={resend.isRunning}
        onPress={resend.run}
      />
    </ActionBar>
  );
}

export function SubmittedSaleDetail({ sale, query }: { sale: Sale; query: QueryResult<unknown> }): ReactNode {
  const { t } = useTranslation();
  const canResend = sale.status !== "rejected";
  return (
    <>
      <ScrollContent onRefresh={query.refetch}>
        <StaleDataNotice query={query} offlineReason={canResend ? t("sales.email.offlineReason") : undefined} />
        <SaleHeadline sale={sale} />
        {sale.rejectReason !== null && (
          <Notice
            tone="error"
            icon="close-circle-outline"
            title={t("sales.detail.rejectionTitle")}
            text={sale.rejectReason}
          />
        )}
        <SubmittedTimeline sale={sale} />
        <SectionHeader title={t("sales.detail.proposalAndSlips")} />
        <DividedCard>
          <EmailRow sale={sale} />
          {sale.firstSlips.map((slip) => (
            <FirstSlipRow key={slip.id} slip={slip} />
          ))}
        </DividedCard>
        <SaleSections sale={sale} />
      </ScrollContent>
      {canResend && <ResendAction sale={sale} />}
    </>
  );
}
