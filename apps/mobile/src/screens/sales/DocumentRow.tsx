import { useNavigation } from "@react-navigation/native";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { IconName } from "../../components/Icon";
import { IconTile } from "../../components/IconTile";
import { ListRow, type ListRowProps } from "../../components/ListRow";
import type { SaleDocument } from "../../store/localSale";

export const DOCUMENT_ICONS: Record<SaleDocument["kind"], IconName> = {
  id_front: "card-account-details-outline",
  id_back: "card-bulleted-outline",
  address_proof: "home-city-outline",
  other: "file-outline",
};

function formatFileSize(t: TFunction, sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  if (kilobytes < 1000) {
    return t("sales.documents.kilobytes", { size: kilobytes });
  }
  const [whole, tenths] = (kilobytes / 1024).toFixed(1).split(".");
  return t("sales.documents.megabytes", { whole, tenths });
}

interface DocumentRowProps extends Pick<ListRowProps, "leading" | "trailing"> {
  document: SaleDocument;
}

/** Opens the document's preview. */
export function DocumentRow({ document, ...rowProps }: DocumentRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const size = formatFileSize(t, document.sizeBytes);

  return (
    <ListRow
      leading={<IconTile icon={DOCUMENT_ICONS[document.kind]} />}
      title={t(`sales.documents.kinds.${document.kind}`)}
      subtitle={t(`sales.documents.${document.mime === "application/pdf" ? "pdf" : "photo"}`, { size })}
      onPress={() => navigation.navigate("DocumentPreview", { document })}
      {...rowProps}
    />
  );
}
