import { type ReactNode, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TextInput } from "react-native-paper";

import { FormTextField, type FormTextFieldProps } from "./FormTextField";

export function FormPasswordField<Values extends FieldValues>(props: FormTextFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <FormTextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      maxLength={128}
      right={
        <TextInput.Icon
          icon={isVisible ? "eye-off-outline" : "eye-outline"}
          accessibilityLabel={t(isVisible ? "common.hidePassword" : "common.showPassword")}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
