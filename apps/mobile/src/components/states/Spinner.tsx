import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, type ActivityIndicatorProps } from "react-native";

import { useColors } from "../../theme";

export function Spinner(props: Pick<ActivityIndicatorProps, "color" | "style">): ReactNode {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t("common.loading")} color={useColors().primary} {...props} />;
}

/** Replaces a busy button's icon. Paper's own spinner has no label for screen readers. */
export function renderSpinner({ color }: { color: string }): ReactNode {
  return <Spinner color={color} />;
}
