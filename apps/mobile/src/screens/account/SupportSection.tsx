import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DividedCard } from "../../components/Card";
import { ContactDialog } from "../../components/ContactDialog";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { SectionHeader } from "../../components/SectionHeader";
import { useDialog } from "../../hooks/useDialog";

export function SupportSection(): ReactNode {
  const { t } = useTranslation();
  const contactDialog = useDialog();

  return (
    <>
      <SectionHeader title={t("common.contact.helpAndPrivacy")} />
      <DividedCard>
        <ListRow
          leading={<IconTile icon="headset" />}
          title={t("common.contact.title")}
          subtitle={t("account.contactHint")}
          onPress={contactDialog.open}
        />
      </DividedCard>
      <ContactDialog {...contactDialog.props} />
    </>
  );
}
