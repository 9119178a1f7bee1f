import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";

import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { Icon } from "../../../components/Icon";
import { IconButton } from "../../../components/IconButton";
import { Text } from "../../../components/Text";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useDialog } from "../../../hooks/useDialog";
import { useIsNarrowWindow } from "../../../hooks/useIsNarrowWindow";
import { useRefusalMessage } from "../../../hooks/useRefusalMessage";
import { removeDocument } from "../../../store/documentThunks";
import { useAppDispatch } from "../../../store/hooks";
import type { LocalSale, SaleDocument } from "../../../store/localSale";
import { radius, spacing, useColors } from "../../../theme";
import { DOCUMENT_ICONS, DocumentRow } from "../DocumentRow";
import { useDocumentUri } from "../useDocumentUri";

function ThumbnailImage({ document }: { document: SaleDocument }): ReactNode {
  const uri = useDocumentUri(document).currentData;
  return (
    uri !== undefined && <Image aria-hidden source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
  );
}

function Thumbnail({ document }: { document: SaleDocument }): ReactNode {
  const backgroundColor = useColors().neutralContainer;
  const width = useIsNarrowWindow() ? 40 : 72;
  const isPdf = document.mime === "application/pdf";
  return (
    <View style={[styles.thumbnail, { width, backgroundColor }]}>
      <Icon name={isPdf ? "file-pdf-box" : DOCUMENT_ICONS[document.kind]} size={28} />
      {!isPdf && <ThumbnailImage document={document} />}
    </View>
  );
}

interface AttachedDocumentProps {
  sale: LocalSale;
  document: SaleDocument;
  onReplace(): void;
}

export function AttachedDocument({ sale, document, onReplace }: AttachedDocumentProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getRefusalMessage = useRefusalMessage();
  const removalDialog = useDialog();
  const removal = useAsyncAction(() => dispatch(removeDocument(sale, document.id)), "inline");
  const kind = t(`sales.documents.kinds.${document.kind}`);

  return (
    <>
      <View style={styles.row}>
        <View style={styles.document}>
          <DocumentRow document={document} leading={<Thumbnail document={document} />} trailing={null} />
        </View>
        <IconButton
          icon="camera-retake-outline"
          label={t("sales.documents.replace", { kind })}
          color="textSecondary"
          onPress={onReplace}
        />
        <IconButton
          icon="trash-can-outline"
          label={t("sales.documents.remove", { kind })}
          color="textSecondary"
          onPress={removalDialog.open}
        />
      </View>
      {sale.refusal?.documentId === document.id && (
        <Text variant="caption" color="error" style={styles.refusal}>
          {getRefusalMessage(sale.refusal)}
        </Text>
      )}
      <ConfirmDialog
        title={t("sales.documents.removal.title")}
        message={t("sales.documents.removal.message", { kind })}
        confirmLabel={t("sales.documents.removal.confirm")}
        isDestructive
        action={removal}
        {...removalDialog.props}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", marginRight: -spacing.md, paddingVertical: spacing.xs },
  document: { flex: 1 },
  thumbnail: {
    height: 52,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.chip,
    overflow: "hidden",
  },
  refusal: { paddingBottom: spacing.lg },
});
