import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { ExpiryNotice } from "./ExpiryNotice";
import { StepLayout } from "./StepLayout";
import type { StepProps } from "./useDraftWriter";
import { Amount } from "../../../components/Amount";
import { Card, DividedCard } from "../../../components/Card";
import { ChoiceCard } from "../../../components/ChoiceCard";
import { DetailRow } from "../../../components/DetailRow";
import { IconButton } from "../../../components/IconButton";
import { IconTile } from "../../../components/IconTile";
import { ListRow } from "../../../components/ListRow";
import { SectionHeader } from "../../../components/SectionHeader";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { useFormatters } from "../../../i18n/formatters";
import { getFirstName } from "../../../lib/names";
import { calculateTotalCredit, type SaleStep } from "../../../store/localSale";
import { spacing } from "../../../theme";
import { DocumentRow } from "../DocumentRow";
import { ClientFacts, QuotaFacts } from "../SaleFacts";

function ReviewCard({ title, onEdit, children }: { title: string; onEdit(): void; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.cardHeader}>
        <SectionHeader title={title} />
        <IconButton
          icon="pencil-outline"
          label={t("sales.review.edit", { section: title })}
          color="primary"
          onPress={onEdit}
        />
      </View>
      {children}
    </Card>
  );
}

function Disclosures(): ReactNode {
  const { t } = useTranslation();
  return (
    <DividedCard>
      <ListRow
        leading={<IconTile icon="undo-variant" tone="info" />}
        title={t("sales.review.withdrawalTitle")}
        subtitle={t("sales.review.withdrawal")}
      />
      <ListRow
        leading={<IconTile icon="calendar-question-outline" tone="info" />}
        title={t("sales.review.noAwardDateTitle")}
        subtitle={t("sales.review.noAwardDate")}
      />
    </DividedCard>
  );
}

function Signature({ sale: { client, acceptedAt }, writer }: StepProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <ChoiceCard
      role="checkbox"
      title={t("sales.review.signature", { name: client.name })}
      subtitle={
        acceptedAt === null
          ? t("sales.review.signatureHint")
          : t("sales.review.acceptedAt", { time: formatDate(acceptedAt, "dateAtTime") })
      }
      isSelected={acceptedAt !== null}
      onPress={() => void writer.saveChanges({ acceptedAt: acceptedAt === null ? new Date().toISOString() : null })}
    />
  );
}

export function ReviewStep({ sale, writer, onQueued }: StepProps & { onQueued(): void }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { group, quotas, expiresAt } = sale.selection;
  const isSigned = sale.acceptedAt !== null;
  const submitLabel = t(isOnline ? "sales.review.submit" : "sales.review.submitOffline");

  const openStep = (step: SaleStep): void => void writer.saveChanges({ step });
  const submission = useAsyncAction(async () => {
    if (await writer.queueSale()) {
      onQueued();
    }
  });

  return (
    <StepLayout
      step="review"
      title={t("sales.review.title", { name: getFirstName(sale.client.name) })}
      refusal={sale.refusal}
      canContinue={isSigned}
      continueLabel={isSigned ? submitLabel : t("sales.review.signatureMissing")}
      onContinue={submission.run}
    >
      <ExpiryNotice expiresAt={expiresAt} />
      <ReviewCard title={t("sales.review.quotas")} onEdit={() => openStep("reservation")}>
        <QuotaFacts group={group} quotas={quotas} />
        <Divider bold />
        <DetailRow
          isEmphasized
          label={t("reservations.totalCredit")}
          value={<Amount cents={calculateTotalCredit(sale.selection)} />}
        />
        <DetailRow
          isEmphasized
          label={t("sales.payment.total")}
          value={<Amount cents={group.plan.installment.amount * quotas.length} />}
        />
      </ReviewCard>
      <ReviewCard title={t("sales.client.heading")} onEdit={() => openStep("client")}>
        <ClientFacts client={sale.client} />
      </ReviewCard>
      <ReviewCard title={t("sales.documents.heading")} onEdit={() => openStep("documents")}>
        <View style={styles.documents}>
          {sale.documents.map((document) => (
            <DocumentRow key={document.id} document={document} />
          ))}
        </View>
      </ReviewCard>
      <Disclosures />
      <Signature sale={sale} writer={writer} />
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  cardHeader: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    margin: -spacing.md,
    marginLeft: 0,
  },
  documents: { marginVertical: -spacing.sm },
});
