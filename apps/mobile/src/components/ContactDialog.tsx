import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useGetAdministratorQuery } from "../api";
import { Dialog, type DialogProps } from "./Dialog";
import { IconTile } from "./IconTile";
import { ListRow } from "./ListRow";
import { useOpenUrl } from "../hooks/useOpenUrl";
import { formatCnpj } from "../lib/masks";
import { QueryContent } from "./states/QueryContent";
import { Skeleton } from "./states/Skeleton";
import { Text } from "./Text";

function ContactOptions(): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const query = useGetAdministratorQuery();

  return (
    <QueryContent query={query} skeleton={<Skeleton heights={[48, 48, 48]} />}>
      {({ name, cnpj, phone, email, privacyPolicyUrl }) => (
        <>
          <Text color="textSecondary">{`${name}\nCNPJ ${formatCnpj(cnpj)}`}</Text>
          <View>
            <ListRow
              leading={<IconTile icon="phone-outline" />}
              title={t("common.contact.call")}
              subtitle={phone}
              onPress={() => openUrl(`tel:${phone.replace(/[^\d+]/g, "")}`)}
            />
            <ListRow
              leading={<IconTile icon="email-outline" />}
              title={t("common.contact.sendEmail")}
              subtitle={email}
              onPress={() => openUrl(`mailto:${email}`)}
            />
            <ListRow
              leading={<IconTile icon="shield-lock-outline" />}
              title={t("common.contact.privacyPolicy")}
              onPress={() => openUrl(privacyPolicyUrl)}
            />
          </View>
        </>
      )}
    </QueryContent>
  );
}

export function ContactDialog(props: Omit<DialogProps, "title">): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog title={t("common.contact.title")} {...props}>
      <ContactOptions />
    </Dialog>
  );
}
