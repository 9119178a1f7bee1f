import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Divider } from "react-native-paper";

import { StepLayout } from "./StepLayout";
import type { StepProps } from "./useDraftWriter";
import { HeadlineAmount } from "../../../components/Amount";
import { Card, DividedCard } from "../../../components/Card";
import { IconButton } from "../../../components/IconButton";
import { IconTile } from "../../../components/IconTile";
import { ListRow } from "../../../components/ListRow";
import { Notice } from "../../../components/Notice";
import { InstallmentComposition } from "../../../components/statement/InstallmentComposition";
import { Text } from "../../../components/Text";
import { useIsNarrowWindow } from "../../../hooks/useIsNarrowWindow";
import { useFormatters } from "../../../i18n/formatters";

export function PaymentStep({ sale, writer }: StepProps): ReactNode {
  const { t } = useTranslation();
  const { formatCurrency } = useFormatters();
  const isNarrow = useIsNarrowWindow();
  const { installment } = sale.selection.group.plan;
  const quotaCount = sale.selection.quotas.length;

  return (
    <StepLayout
      step="payment"
      title={t("sales.payment.title")}
      onContinue={() => void writer.saveChanges({ step: "review" })}
    >
      <Card>
        <View accessible>
          <Text color="textSecondary">{t("sales.payment.total")}</Text>
          <HeadlineAmount cents={installment.amount * quotaCount} />
          <Text variant="caption" color="textSecondary">
            {t("sales.payment.slips", { count: quotaCount, amount: formatCurrency(installment.amount) })}
          </Text>
        </View>
        <Divider bold />
        <Text variant="bodyStrong">{t("sales.payment.composition")}</Text>
        <InstallmentComposition installment={installment} />
      </Card>
      <DividedCard>
        <ListRow
          leading={!isNarrow && <IconTile icon="email-outline" />}
          title={sale.client.email}
          subtitle={t("sales.payment.recipient")}
          trailing={
            <IconButton
              icon="pencil-outline"
              label={t("sales.payment.changeEmail")}
              color="primary"
              onPress={() => void writer.saveChanges({ step: "client" })}
            />
          }
        />
      </DividedCard>
      <Notice icon="shield-check-outline" text={t("sales.payment.slipOnly")} />
    </StepLayout>
  );
}
