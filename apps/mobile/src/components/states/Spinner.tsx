import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native";

import { useColors } from "../../theme";

export function Spinner({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t("common.loading")} color={useColors().primary} style={style} />;
}
