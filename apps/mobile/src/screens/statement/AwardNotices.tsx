import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Quota } from "../../api";
import { Notice } from "../../components/Notice";
import { useFormatters } from "../../i18n/formatters";
import { countDaysBetween } from "../../lib/dates";

const RECENT_AWARD_DAYS = 30;

/** Announces recent awards above the list, where the awarded quota can be far down. */
export function AwardNotices({ quotas, today }: { quotas: Quota[]; today: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();

  return quotas.map(({ id, groupCode, number, status, contemplatedAt }) => {
    const isRecent = contemplatedAt !== null && countDaysBetween(contemplatedAt, today) <= RECENT_AWARD_DAYS;
    if (!isRecent || status === "cancelled") {
      return null;
    }
    return (
      <Notice
        key={id}
        tone="warning"
        icon="star-four-points-outline"
        title={t("statement.award.title")}
        text={t("statement.award.message", { group: groupCode, number, date: formatDate(contemplatedAt, "long") })}
        action={{
          label: t("statement.award.viewQuota"),
          onPress: () => navigation.navigate("QuotaDetail", { quotaId: id }),
        }}
      />
    );
  });
}
