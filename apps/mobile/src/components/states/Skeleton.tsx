import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type DimensionValue, StyleSheet, View } from "react-native";

import { type ColorName, radius, spacing, useColors } from "../../theme";
import { Card, DividedCard } from "../Card";
import { Content } from "../layout/ScrollContent";

const LIST_ROW_COUNT = 6;
const CARD_TITLE_HEIGHT = 64;
const DETAIL_ROW_HEIGHT = 36;

interface ShapeProps {
  width: DimensionValue;
  height: number;
  color?: ColorName;
}

function Shape({ width, height, color = "neutralContainer" }: ShapeProps): ReactNode {
  const colors = useColors();
  return <View style={[styles.shape, { width, height, backgroundColor: colors[color] }]} />;
}

function TextLines(): ReactNode {
  return (
    <View style={styles.lines}>
      <Shape width="65%" height={14} />
      <Shape width="40%" height={10} />
    </View>
  );
}

function DetailRows({ rowCount }: { rowCount: number }): ReactNode {
  return Array.from({ length: rowCount }, (_, index) => (
    <View key={index} style={styles.detailRow}>
      <Shape width={index % 2 === 0 ? "50%" : "35%"} height={12} />
      <Shape width="22%" height={12} />
    </View>
  ));
}

function LoadingRegion({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={styles.region}>
      <Content>{children}</Content>
    </View>
  );
}

/** One placeholder card per height. */
export function Skeleton({ heights }: { heights: number[] }): ReactNode {
  return (
    <LoadingRegion>
      {heights.map((minHeight, index) => (
        <Card key={index} style={{ minHeight }}>
          <TextLines />
          <DetailRows rowCount={Math.floor((minHeight - CARD_TITLE_HEIGHT) / DETAIL_ROW_HEIGHT)} />
        </Card>
      ))}
    </LoadingRegion>
  );
}

export function ListSkeleton(): ReactNode {
  return (
    <LoadingRegion>
      <DividedCard>
        {Array.from({ length: LIST_ROW_COUNT }, (_, index) => (
          <View key={index} style={styles.row}>
            <Shape width={40} height={40} />
            <TextLines />
            <Shape width={72} height={14} />
          </View>
        ))}
      </DividedCard>
    </LoadingRegion>
  );
}

export function HeaderFigureSkeleton(): ReactNode {
  return (
    <>
      <Shape width="45%" height={14} color="headerContainer" />
      <Shape width="70%" height={32} color="headerContainer" />
    </>
  );
}

/** The placeholder for the figures of a `<BrandHeader>`. */
export function HeaderSkeleton(): ReactNode {
  return (
    <>
      <HeaderFigureSkeleton />
      <Shape width="90%" height={32} color="headerContainer" />
    </>
  );
}

const styles = StyleSheet.create({
  region: { flexShrink: 1, overflow: "hidden" },
  shape: { borderRadius: radius.pill },
  lines: { flexGrow: 1, gap: spacing.sm },
  detailRow: { flexDirection: "row", justifyContent: "space-between", paddingTop: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.md },
});
