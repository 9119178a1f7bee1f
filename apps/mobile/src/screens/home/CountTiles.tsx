import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { SellerSummary } from "../../api";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import type { StatusAppearance } from "../../components/StatusBadge";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { useAppSelector } from "../../store/hooks";
import type { LocalSale } from "../../store/localSale";
import { selectLoadStatus, selectLocalSaleCount } from "../../store/localSalesSlice";
import { spacing } from "../../theme";

interface CountTileProps extends StatusAppearance {
  label: string;
  /** Undefined until it is loaded. */
  count?: number;
  onPress(): void;
}

function CountTile({ label, count, onPress, ...appearance }: CountTileProps): ReactNode {
  const countText = count ?? "–";
  return (
    <Touchable aria-label={`${label}: ${countText}`} onPress={onPress} style={styles.tile}>
      <Card style={styles.card}>
        <View style={styles.figure}>
          <Text variant="title">{countText}</Text>
          <IconTile {...appearance} />
        </View>
        <Text color="textSecondary" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </Card>
    </Touchable>
  );
}

function LocalSaleTile({ status, ...appearance }: StatusAppearance & Pick<LocalSale, "status">): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLoaded = useAppSelector(selectLoadStatus) === "loaded";
  const count = useAppSelector((state) => selectLocalSaleCount(state, status));
  return (
    <CountTile
      label={t(`sales.list.filters.${status}`)}
      count={isLoaded ? count : undefined}
      onPress={() => navigation.navigate("SellerTabs", { screen: "Sales", params: { status } })}
      {...appearance}
    />
  );
}

export function CountTiles({ summary }: { summary?: SellerSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.tiles}>
      <CountTile
        icon="bookmark-outline"
        tone="primary"
        label={t("home.activeReservations")}
        count={summary?.activeReservationCount}
        onPress={() => navigation.navigate("ReservationList")}
      />
      <LocalSaleTile status="draft" icon="pencil-outline" tone="neutral" />
      <LocalSaleTile status="pending_sync" icon="cloud-upload-outline" tone="warning" />
      <CountTile
        icon="account-group-outline"
        tone="info"
        label={t("home.clients")}
        count={summary?.clientCount}
        onPress={() => navigation.navigate("SellerTabs", { screen: "Portfolio" })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  tile: { flexGrow: 1, flexBasis: "45%" },
  card: { flexGrow: 1, gap: spacing.sm },
  figure: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
