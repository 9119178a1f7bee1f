import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { type ProfileChange, useGetDetailsQuery } from "../../api";
import { DividedCard } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import type { Tone } from "../../theme";

const CHANGE_TONES: Record<ProfileChange["status"], Tone> = {
  pending: "warning",
  applied: "success",
  rejected: "error",
};

export function MemberSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const changeStatus = useGetDetailsQuery().data?.latestChange?.status;

  return (
    <DividedCard>
      <ListRow
        leading={<IconTile icon="card-account-details-outline" />}
        title={t("details.title")}
        subtitle={changeStatus ? t(`details.statusHints.${changeStatus}`) : t("details.hint")}
        subtitleColor={changeStatus && CHANGE_TONES[changeStatus]}
        onPress={() => navigation.navigate("Details")}
      />
      <ListRow
        leading={<IconTile icon="bank-outline" />}
        title={t("preferences.title")}
        subtitle={t("preferences.hint")}
        onPress={() => navigation.navigate("PaymentPreferences")}
      />
    </DividedCard>
  );
}
