import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LockRow } from "./LockRow";
import { DividedCard } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { SectionHeader } from "../../components/SectionHeader";
import { useUser } from "../../hooks/useUser";

export function SecuritySection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasPassword } = useUser();

  return (
    <>
      <SectionHeader title={t("account.security")} />
      <DividedCard>
        <LockRow />
        <ListRow
          leading={<IconTile icon="lock-outline" />}
          title={t(hasPassword ? "account.password.change" : "account.password.create")}
          subtitle={hasPassword ? undefined : t("account.password.createHint")}
          onPress={() => navigation.navigate("ChangePassword")}
        />
        <ListRow
          leading={<IconTile icon="devices" />}
          title={t("account.devices.title")}
          onPress={() => navigation.navigate("Devices")}
        />
      </DividedCard>
    </>
  );
}
