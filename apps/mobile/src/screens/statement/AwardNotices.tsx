import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Quota } from "../../api";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { useFormatters } from "../../i18n/formatters";
import { countDaysBetween } from "../../lib/dates";
import { radius, spacing, useColors } from "../../theme";

const RECENT_AWARD_DAYS = 30;

function AwardNotice({ quota, date }: { quota: Quota; date: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const colors = useColors();
  const { id, groupCode, number } = quota;

  return (
    <Touchable onPress={() => navigation.navigate("QuotaDetail", { quotaId: id })}>
      <Card style={[styles.card, { backgroundColor: colors.accent }]}>
        <View style={[styles.icon, { backgroundColor: colors.header }]}>
          <Icon name="star-four-points" color="accent" />
        </View>
        <View style={styles.text}>
          <Text variant="heading" color="header" accessibilityLiveRegion="polite">
            {t("statement.award.title")}
          </Text>
          <Text variant="caption" color="header">
            {t("statement.award.message", { group: groupCode, number, date: formatDate(date, "long") })}
          </Text>
        </View>
        <Icon name="chevron-right" color="header" />
      </Card>
    </Touchable>
  );
}

/** Announces recent awards above the list, where the awarded quota can be far down. */
export function AwardNotices({ quotas, today }: { quotas: Quota[]; today: string }): ReactNode {
  return quotas.map((quota) => {
    const { id, status, contemplatedAt } = quota;
    const isRecent = contemplatedAt !== null && countDaysBetween(contemplatedAt, today) <= RECENT_AWARD_DAYS;
    return isRecent && status !== "cancelled" && <AwardNotice key={id} quota={quota} date={contemplatedAt} />;
  });
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  icon: { width: 44, height: 44, alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
  text: { flex: 1, gap: spacing.xs },
});
