import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "../../components/Avatar";
import { DividedCard } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { useProfileSwitch } from "../../hooks/useProfileSwitch";
import { useUser } from "../../hooks/useUser";
import { formatCpf } from "../../lib/masks";
import { getInitials } from "../../lib/names";

export function ProfileSection(): ReactNode {
  const { t } = useTranslation();
  const { name, cpf, sellerCode } = useUser();
  const profileSwitch = useProfileSwitch();
  const sellerCodeLine = sellerCode === null ? "" : `\n${t("account.sellerCode", { code: sellerCode })}`;

  return (
    <DividedCard>
      <ListRow
        leading={<Avatar label={getInitials(name)} />}
        title={name}
        subtitle={`CPF ${formatCpf(cpf)}${sellerCodeLine}`}
      />
      {profileSwitch && (
        <ListRow
          leading={<IconTile icon="swap-horizontal" />}
          title={t(`common.switchToProfile.${profileSwitch.otherProfile}`)}
          onPress={profileSwitch.switchProfile}
        />
      )}
    </DividedCard>
  );
}
