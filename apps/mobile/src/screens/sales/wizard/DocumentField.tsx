import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AttachedDocument } from "./AttachedDocument";
import { SourceDialog } from "./SourceDialog";
import { type DocumentCapture, useDocumentCapture } from "./useDocumentCapture";
import { Button, ButtonRow } from "../../../components/Button";
import { Icon } from "../../../components/Icon";
import { IconTile } from "../../../components/IconTile";
import { ListRow } from "../../../components/ListRow";
import { type LocalSale, REQUIRED_DOCUMENT_KINDS, type SaleDocument } from "../../../store/localSale";
import { spacing } from "../../../theme";
import { DOCUMENT_ICONS } from "../DocumentRow";

interface EmptyFieldProps {
  kind: SaleDocument["kind"];
  showsMissingError?: boolean;
  capture: DocumentCapture;
}

function EmptyField({ kind, showsMissingError, capture }: EmptyFieldProps): ReactNode {
  const { t } = useTranslation();
  const title = t(`sales.documents.kinds.${kind}`);

  if (!REQUIRED_DOCUMENT_KINDS.includes(kind)) {
    return (
      <ListRow
        leading={<IconTile icon={DOCUMENT_ICONS[kind]} tone="neutral" />}
        title={title}
        subtitle={t("sales.documents.optional")}
        trailing={<Icon name="plus" color="primary" />}
        onPress={capture.sourceDialog.open}
      />
    );
  }
  return (
    <View style={styles.requiredField}>
      <ListRow
        leading={<IconTile icon={DOCUMENT_ICONS[kind]} tone={showsMissingError ? "error" : "primary"} />}
        title={title}
        subtitle={t(showsMissingError ? "sales.documents.missing" : "sales.documents.required")}
        subtitleColor={showsMissingError ? "error" : undefined}
      />
      <ButtonRow>
        <Button
          label={t("sales.documents.takePhoto")}
          icon="camera-outline"
          size="small"
          isLoading={capture.activeSource === "camera"}
          onPress={() => capture.captureFrom("camera")}
        />
        <Button
          label={t("sales.documents.pickFile")}
          icon="paperclip"
          variant="tonal"
          size="small"
          onPress={capture.sourceDialog.open}
        />
      </ButtonRow>
    </View>
  );
}

interface DocumentFieldProps extends Omit<EmptyFieldProps, "capture"> {
  sale: LocalSale;
  document?: SaleDocument;
}

export function DocumentField({ sale, kind, document, showsMissingError }: DocumentFieldProps): ReactNode {
  const { t } = useTranslation();
  const capture = useDocumentCapture(sale, { kind, replacedId: document?.id });

  return (
    <>
      {document ? (
        <AttachedDocument key={document.id} sale={sale} document={document} onReplace={capture.sourceDialog.open} />
      ) : (
        <EmptyField kind={kind} showsMissingError={showsMissingError} capture={capture} />
      )}
      <SourceDialog title={t(`sales.documents.kinds.${kind}`)} capture={capture} />
    </>
  );
}

const styles = StyleSheet.create({
  requiredField: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
