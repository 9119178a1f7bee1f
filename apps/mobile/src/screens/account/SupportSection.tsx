import { useNavigation } from "@react-navigation/native";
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
  const navigation = useNavigation();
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
        <ListRow
          leading={<IconTile icon="delete-outline" tone="error" />}
          title={t("account.deletion.action")}
          onPress={() => navigation.navigate("Deletion")}
        />
      </DividedCard>
      <ContactDialog {...contactDialog.props} />
    </>
  );
}
