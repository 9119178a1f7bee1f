import type { ReactNode } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormPasswordField } from "./FormPasswordField";
import type { PasswordValues } from "../../lib/validation";

interface NewPasswordFieldsProps {
  form: UseFormReturn<PasswordValues>;
  onSubmit(): void;
}

export function NewPasswordFields({ form: { control, setFocus }, onSubmit }: NewPasswordFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormPasswordField
        control={control}
        name="newPassword"
        label={t("auth.newPassword.label")}
        hint={t("validation.passwordTooShort")}
        autoComplete="new-password"
        onNext={() => setFocus("confirmation")}
      />
      <FormPasswordField
        control={control}
        name="confirmation"
        label={t("auth.newPassword.confirmation")}
        autoComplete="new-password"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
