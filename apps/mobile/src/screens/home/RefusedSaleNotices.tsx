import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../components/Notice";
import { useRefusalMessage } from "../../hooks/useRefusalMessage";
import { getFirstName } from "../../lib/names";
import { useAppSelector } from "../../store/hooks";
import { selectLocalSales } from "../../store/localSalesSlice";

/** The outbox works in the background, so a sale that it returned to draft would otherwise go unnoticed. */
export function RefusedSaleNotices(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getRefusalMessage = useRefusalMessage();
  const sales = useAppSelector(selectLocalSales);

  return sales.map(
    ({ id, client, refusal }) =>
      refusal && (
        <Notice
          key={id}
          tone="warning"
          icon="alert-outline"
          title={t("home.refusedSale", { name: getFirstName(client.name) })}
          text={getRefusalMessage(refusal)}
          action={{ label: t("home.viewSale"), onPress: () => navigation.navigate("SaleDetail", { saleId: id }) }}
        />
      ),
  );
}
