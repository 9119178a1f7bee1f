import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "../../../components/Button";
import { ActionBar } from "../../../components/layout/ActionBar";
import { FormContent } from "../../../components/layout/ScrollContent";
import { OfflineNotice } from "../../../components/states/OfflineNotice";
import { Text } from "../../../components/Text";
import { getCorrectionStep, SALE_STEPS, type SaleRefusal, type SaleStep } from "../../../store/localSale";
import { spacing } from "../../../theme";
import { RefusalNotice } from "../RefusalNotice";

interface StepLayoutProps {
  step: SaleStep;
  title: string;
  /** Shown only in the step where its cause is corrected. */
  refusal?: SaleRefusal | null;
  continueLabel?: string;
  canContinue?: boolean;
  onContinue(): void;
  /** Pinned above the buttons. */
  footer?: ReactNode;
  children: ReactNode;
}

export function StepLayout({
  step,
  title,
  refusal,
  continueLabel,
  canContinue = true,
  onContinue,
  footer,
  children,
}: StepLayoutProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stepIndex = SALE_STEPS.indexOf(step);

  return (
    <>
      <FormContent>
        <View>
          <Text variant="caption" color="textSecondary">
            {t("sales.wizard.stepCount", { step: stepIndex + 1, total: SALE_STEPS.length })}
          </Text>
          <Text variant="title" role="heading">
            {title}
          </Text>
        </View>
        <OfflineNotice text={t("sales.wizard.offline")} />
        {refusal && getCorrectionStep(refusal) === step && <RefusalNotice refusal={refusal} />}
        {children}
      </FormContent>
      <ActionBar>
        {footer}
        <View style={styles.buttons}>
          {stepIndex > 0 && (
            <Button label={t("common.back")} variant="tonal" onPress={() => navigation.goBack()} style={styles.back} />
          )}
          <Button
            label={continueLabel ?? t("sales.wizard.continue")}
            disabled={!canContinue}
            onPress={onContinue}
            style={styles.continue}
          />
        </View>
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  back: { flexGrow: 1 },
  continue: { flexGrow: 3 },
});
