import type { ReactNode } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FormSelectField } from "./FormSelectField";
import { FormTextField } from "./FormTextField";
import { formatCep, formatPhone } from "../../lib/masks";
import { type ContactValues, MARITAL_STATUSES, STATE_CODES } from "../../lib/validation";
import { spacing } from "../../theme";

export const EMAIL_INPUT_PROPS = { keyboardType: "email-address", autoCapitalize: "none", autoCorrect: false } as const;

interface ContactFieldsProps {
  /** False when the data is someone else's, so that the phone does not offer its owner's. */
  allowsAutofill: boolean;
}

/** E-mail, phone and marital status of a `<FormProvider>` whose schema includes `contactSchema`. */
export function ContactFields({ allowsAutofill }: ContactFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<ContactValues>();

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label={t("fields.email")}
        autoComplete={allowsAutofill ? "email" : "off"}
        onNext={() => setFocus("phone")}
        {...EMAIL_INPUT_PROPS}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t("fields.phone")}
        format={formatPhone}
        keyboardType="phone-pad"
        autoComplete={allowsAutofill ? "tel" : "off"}
      />
      <FormSelectField
        control={control}
        name="maritalStatus"
        label={t("fields.maritalStatus")}
        options={MARITAL_STATUSES.map((value) => ({ value, label: t(`fields.maritalStatuses.${value}`) }))}
      />
    </>
  );
}

/** The address of a `<FormProvider>` whose schema includes `contactSchema`. */
export function AddressFields({ allowsAutofill }: ContactFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<ContactValues>();

  return (
    <>
      <FormTextField
        control={control}
        name="address.cep"
        label={t("fields.cep")}
        format={formatCep}
        keyboardType="number-pad"
        autoComplete={allowsAutofill ? "postal-code" : "off"}
        onNext={() => setFocus("address.street")}
      />
      <FormTextField
        control={control}
        name="address.street"
        label={t("fields.street")}
        autoCapitalize="words"
        autoComplete={allowsAutofill ? "address-line1" : "off"}
        onNext={() => setFocus("address.number")}
      />
      <View style={styles.row}>
        <FormTextField
          control={control}
          name="address.number"
          label={t("fields.number")}
          keyboardType="numbers-and-punctuation"
          onNext={() => setFocus("address.complement")}
          style={styles.narrowField}
        />
        <FormTextField
          control={control}
          name="address.complement"
          label={t("fields.complement")}
          onNext={() => setFocus("address.district")}
          style={styles.wideField}
        />
      </View>
      <FormTextField
        control={control}
        name="address.district"
        label={t("fields.district")}
        autoCapitalize="words"
        onNext={() => setFocus("address.city")}
      />
      <View style={styles.row}>
        <FormTextField
          control={control}
          name="address.city"
          label={t("fields.city")}
          autoCapitalize="words"
          style={styles.wideField}
        />
        <FormSelectField
          control={control}
          name="address.uf"
          label={t("fields.uf")}
          options={STATE_CODES.map((code) => ({ value: code, label: code }))}
          style={styles.narrowField}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  narrowField: { flex: 2 },
  wideField: { flex: 3 },
});
