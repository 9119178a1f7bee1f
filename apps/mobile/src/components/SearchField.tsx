import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Searchbar } from "react-native-paper";

import { MIN_TOUCH_SIZE, radius, useColors } from "../theme";

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Searchbar
      aria-label={props.placeholder}
      searchAccessibilityLabel={t("common.search")}
      clearAccessibilityLabel={t("common.clearSearch")}
      icon="magnify"
      clearIcon="close"
      autoCorrect={false}
      maxLength={120}
      placeholderTextColor={colors.textSecondary}
      style={[styles.field, { backgroundColor: colors.surface }]}
      inputStyle={[styles.input, { color: colors.text }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  field: { borderRadius: radius.button },
  input: { minHeight: MIN_TOUCH_SIZE },
});
