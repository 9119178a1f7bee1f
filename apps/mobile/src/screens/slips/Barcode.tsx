import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Path, Svg } from "react-native-svg";

import { encodeBarcode } from "../../lib/barcode";
import { radius, spacing, useColors } from "../../theme";

const HEIGHT = 52;

export function Barcode({ digits }: { digits: string }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();

  let path = "";
  let totalWidth = 0;
  encodeBarcode(digits).forEach((width, index) => {
    const isBar = index % 2 === 0;
    path += isBar ? `M${totalWidth} 0h${width}v${HEIGHT}h-${width}z` : "";
    totalWidth += width;
  });

  return (
    <View
      accessible
      role="img"
      aria-label={t("slips.detail.barcode")}
      style={[styles.quietZone, { backgroundColor: colors.barcodeBackground }]}
    >
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${totalWidth} ${HEIGHT}`} preserveAspectRatio="none">
        <Path d={path} fill={colors.barcode} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  quietZone: { padding: spacing.md, borderRadius: radius.chip },
});
