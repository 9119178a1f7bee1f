import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { EditableDetails } from "./formValues";
import { DividedCard } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { Text } from "../../components/Text";
import { useIsNarrowWindow } from "../../hooks/useIsNarrowWindow";
import { formatAddress } from "../../lib/address";
import { formatPhone } from "../../lib/masks";
import { spacing } from "../../theme";

const FIELDS = [
  { name: "email", labelKey: "fields.email", icon: "email-outline" },
  { name: "phone", labelKey: "fields.phone", icon: "phone-outline" },
  { name: "maritalStatus", labelKey: "fields.maritalStatus", icon: "account-heart-outline" },
  { name: "address", labelKey: "fields.address", icon: "map-marker-outline" },
] as const;

function formatDetails(details: EditableDetails, t: TFunction): Record<keyof EditableDetails, string> {
  const { email, phone, maritalStatus, address } = details;
  return {
    email,
    phone: formatPhone(phone),
    maritalStatus: maritalStatus ? t(`fields.maritalStatuses.${maritalStatus}`) : t("details.notInformed"),
    address: address ? formatAddress(address) : t("details.notInformed"),
  };
}

interface ChangedFieldsProps {
  registered: EditableDetails;
  requested: EditableDetails;
}

export function ChangedFields({ registered, requested }: ChangedFieldsProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const oldValues = formatDetails(registered, t);
  const newValues = formatDetails(requested, t);

  return (
    <DividedCard>
      {FIELDS.filter(({ name }) => oldValues[name] !== newValues[name]).map(({ name, labelKey, icon }) => (
        <View key={name} accessible style={styles.row}>
          {!isNarrow && <IconTile icon={icon} />}
          <View style={styles.text}>
            <Text variant="caption" color="textSecondary">
              {t(labelKey)}
            </Text>
            <Text variant="bodyStrong">{newValues[name]}</Text>
            <Text variant="caption" color="textSecondary">
              {t("details.pending.previousValue", { value: oldValues[name] })}
            </Text>
          </View>
        </View>
      ))}
    </DividedCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md, paddingVertical: spacing.lg },
  text: { flex: 1, gap: spacing.xs },
});
