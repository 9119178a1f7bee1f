import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Barcode } from "./Barcode";
import { Button, ButtonRow } from "../../components/Button";
import { Card } from "../../components/Card";
import { Text } from "../../components/Text";
import { useServices } from "../../device/services";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useIsNarrowWindow } from "../../hooks/useIsNarrowWindow";
import { useIsOnline } from "../../hooks/useIsOnline";
import { usePdfAction } from "../../hooks/usePdfAction";
import { useSnackbar } from "../../hooks/useSnackbar";
import { formatTypeableLine } from "../../lib/masks";
import { spacing } from "../../theme";

interface PaymentCardProps {
  barcode: string;
  typeableLine: string;
  pdfUrl: string;
  providerRef: string;
}

export function PaymentCard({ barcode, typeableLine, pdfUrl, providerRef }: PaymentCardProps): ReactNode {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const { showSuccess } = useSnackbar();
  const isNarrow = useIsNarrowWindow();
  const pdfButtonProps = { variant: "tonal", size: "small", disabled: !useIsOnline() } as const;

  const fileName = `boleto-${providerRef}.pdf`;
  const share = usePdfAction("sharePdf", pdfUrl, fileName);
  const save = usePdfAction("savePdf", pdfUrl, fileName);
  const copy = useAsyncAction(async () => {
    await clipboard.copyText(typeableLine);
    showSuccess(t("slips.detail.copied"));
  });

  return (
    <Card>
      <Barcode digits={barcode} />
      <View>
        <Text variant="caption" color="textSecondary" align="center">
          {t("slips.detail.typeableLine")}
        </Text>
        <Text variant={isNarrow ? "bodyStrong" : "heading"} align="center" selectable style={styles.line}>
          {formatTypeableLine(typeableLine)}
        </Text>
      </View>
      <Button label={t("slips.detail.copy")} icon="content-copy" onPress={copy.run} />
      <ButtonRow>
        <Button
          label={t("slips.detail.share")}
          icon="share-variant-outline"
          isLoading={share.isRunning}
          onPress={share.run}
          {...pdfButtonProps}
        />
        <Button
          label={t("slips.detail.save")}
          icon="tray-arrow-down"
          isLoading={save.isRunning}
          onPress={save.run}
          {...pdfButtonProps}
        />
      </ButtonRow>
      <Text variant="caption" color="textSecondary" align="center">
        {t("slips.detail.registrationDelay")}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Keeps each half of the line on one row of a 320 dp screen.
  line: { marginHorizontal: -spacing.md },
});
