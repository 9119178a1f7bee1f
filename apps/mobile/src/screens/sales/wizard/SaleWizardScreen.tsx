import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ClientStep } from "./ClientStep";
import { DocumentsStep } from "./DocumentsStep";
import { PaymentStep } from "./PaymentStep";
import { ReservationStep } from "./ReservationStep";
import { ReviewStep } from "./ReviewStep";
import { useDraftWriter } from "./useDraftWriter";
import { UnsavedChangesGuard } from "../../../components/form/UnsavedChangesGuard";
import { Screen } from "../../../components/layout/Screen";
import { TopBar } from "../../../components/layout/TopBar";
import { Text } from "../../../components/Text";
import { useServices } from "../../../device/services";
import type { ScreenProps } from "../../../navigation/types";
import { useAppSelector } from "../../../store/hooks";
import { SALE_STEPS } from "../../../store/localSale";
import { selectLocalSale } from "../../../store/localSalesSlice";
import { radius, spacing, useColors } from "../../../theme";

function StepIndicator({ stepIndex }: { stepIndex: number }): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.indicator}>
      {SALE_STEPS.map((step, index) => (
        <View
          key={step}
          style={[styles.segment, { backgroundColor: index <= stepIndex ? colors.primary : colors.neutralContainer }]}
        />
      ))}
    </View>
  );
}

function SaveStatus({ hasFailed }: { hasFailed: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Text
      variant="caption"
      color={hasFailed ? "error" : "textSecondary"}
      maxFontSizeMultiplier={1.3}
      style={styles.saveStatus}
    >
      {t(hasFailed ? "sales.wizard.notSaved" : "sales.wizard.saved")}
    </Text>
  );
}

export function SaleWizardScreen({ navigation, route }: ScreenProps<"SaleWizard">): ReactNode {
  const { t } = useTranslation();
  const { crypto, haptics } = useServices();
  const [saleId] = useState(() => route.params?.saleId ?? crypto.generateId());
  const sale = useAppSelector((state) => selectLocalSale(state, saleId));
  const { writer, hasWriteFailed } = useDraftWriter(saleId);

  const reservationId = route.params?.reservationId;
  const stepIndex = SALE_STEPS.indexOf(sale?.step ?? "reservation");
  const previousStep = SALE_STEPS[stepIndex - 1];
  const hasUnsavedText = hasWriteFailed && sale?.step === "client";

  // Android's back button and "Voltar" send GO_BACK. The close button and the iOS swipe send POP, which leaves.
  useEffect(
    () =>
      navigation.addListener("beforeRemove", (event) => {
        if (event.data.action.type === "GO_BACK" && previousStep !== undefined && !hasUnsavedText) {
          event.preventDefault();
          void writer.saveChanges({ step: previousStep });
        }
      }),
    [navigation, previousStep, hasUnsavedText, writer],
  );

  function openQueuedSale(): void {
    haptics.playSuccess();
    navigation.popTo("SaleDetail", { saleId });
  }

  return (
    <Screen>
      <TopBar
        navigationIcon="close"
        onNavigate={() => navigation.pop()}
        title={t("sales.newSale")}
        trailing={sale && <SaveStatus hasFailed={hasWriteFailed} />}
      />
      <StepIndicator stepIndex={stepIndex} />
      {stepIndex === 0 && (
        <ReservationStep
          key={reservationId}
          sale={sale}
          saleId={saleId}
          suggestedReservationId={reservationId}
          writer={writer}
        />
      )}
      {sale?.step === "client" && <ClientStep sale={sale} writer={writer} />}
      {sale?.step === "documents" && <DocumentsStep sale={sale} writer={writer} />}
      {sale?.step === "payment" && <PaymentStep sale={sale} writer={writer} />}
      {sale?.step === "review" && <ReviewStep sale={sale} writer={writer} onQueued={openQueuedSale} />}
      <UnsavedChangesGuard hasChanges={hasUnsavedText} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: "row", gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  segment: { flex: 1, height: 4, borderRadius: radius.pill },
  saveStatus: { paddingRight: spacing.md },
});
