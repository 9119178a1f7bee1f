import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DEBIT_APPEARANCES } from "./debitStatus";
import { SlipEmailDialog } from "./SlipEmailDialog";
import { usePreferencesCache } from "./usePreferencesCache";
import { type PaymentPreferences, useDisableDigitalSlipMutation } from "../../api";
import { DividedCard } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { SectionHeader } from "../../components/SectionHeader";
import { StatusLabel } from "../../components/StatusBadge";
import { SwitchRow } from "../../components/SwitchRow";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDialog } from "../../hooks/useDialog";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useSnackbar } from "../../hooks/useSnackbar";

export function QuotaPreferences({ preferences }: { preferences: PaymentPreferences }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { showSuccess } = useSnackbar();
  const { storePreferences } = usePreferencesCache();
  const [disableDigitalSlip] = useDisableDigitalSlipMutation();
  const emailDialog = useDialog();
  const { quotaId, groupCode, quotaNumber, digitalSlip, slipEmail, debitStatus } = preferences;

  const optOut = useAsyncAction(async () => {
    storePreferences(await disableDigitalSlip(quotaId).unwrap());
    showSuccess(t("preferences.digitalSlip.disabled"));
  });

  return (
    <>
      <SectionHeader title={t("common.quotaLabel", { group: groupCode, number: quotaNumber })} />
      <DividedCard>
        <SwitchRow
          leading={<IconTile icon="barcode" />}
          title={t("preferences.digitalSlip.title")}
          subtitle={t(
            debitStatus === "active" ? "preferences.digitalSlip.hintWithDebit" : "preferences.digitalSlip.hint",
          )}
          value={digitalSlip && !optOut.isRunning}
          disabled={!isOnline || optOut.isRunning}
          onChange={(isEnabled) => (isEnabled ? emailDialog.open() : optOut.run())}
        />
        {slipEmail !== null && (
          <ListRow
            leading={<IconTile icon="email-outline" />}
            title={t("preferences.digitalSlip.email")}
            subtitle={slipEmail}
            trailing={isOnline && <Icon name="pencil-outline" />}
            disabled={!isOnline}
            onPress={emailDialog.open}
          />
        )}
        <ListRow
          leading={<IconTile icon="bank-outline" />}
          title={t("preferences.debit.title")}
          footer={
            <StatusLabel label={t(`preferences.debit.status.${debitStatus}`)} {...DEBIT_APPEARANCES[debitStatus]} />
          }
          onPress={() => navigation.navigate("DirectDebit", { quotaId })}
        />
      </DividedCard>
      {emailDialog.props.isVisible && <SlipEmailDialog preferences={preferences} onDismiss={emailDialog.close} />}
    </>
  );
}
