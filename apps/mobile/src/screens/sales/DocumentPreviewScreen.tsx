import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet } from "react-native";

import { useDocumentUri } from "./useDocumentUri";
import { Button } from "../../components/Button";
import { ActionBar } from "../../components/layout/ActionBar";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { TopBar } from "../../components/layout/TopBar";
import { EmptyState } from "../../components/states/EmptyState";
import { QueryContent } from "../../components/states/QueryContent";
import { Skeleton } from "../../components/states/Skeleton";
import { useServices } from "../../device/services";
import { useSnackbar } from "../../hooks/useSnackbar";
import { useSystemSheet } from "../../hooks/useSystemSheet";
import type { ScreenProps } from "../../navigation/types";
import { spacing } from "../../theme";

export function DocumentPreviewScreen({ route }: ScreenProps<"DocumentPreview">): ReactNode {
  const { t } = useTranslation();
  const { temporaryFiles } = useServices();
  const { showError } = useSnackbar();
  const { document } = route.params;
  const query = useDocumentUri(document);
  const title = t(`sales.documents.kinds.${document.kind}`);
  const isPdf = document.mime === "application/pdf";
  // The system's viewer does not report when it closes, so it counts as open for as long as this screen is.
  useSystemSheet(true);

  function openInViewer(uri: string): void {
    temporaryFiles.openFile(uri).catch(() => showError(t("sales.documents.noViewer")));
  }

  return (
    <Screen>
      <TopBar navigationIcon="close" title={title} />
      <QueryContent query={query} skeleton={<Skeleton heights={[360]} />}>
        {(uri) => (
          <>
            {isPdf ? (
              <ScrollContent>
                <EmptyState
                  icon="file-pdf-box"
                  title={t("sales.documents.pdfTitle")}
                  message={t("sales.documents.pdfMessage")}
                />
              </ScrollContent>
            ) : (
              <Image accessible aria-label={title} source={{ uri }} resizeMode="contain" style={styles.image} />
            )}
            <ActionBar>
              <Button
                label={t(isPdf ? "sales.documents.openPdf" : "sales.documents.zoom")}
                variant={isPdf ? "primary" : "tonal"}
                onPress={() => openInViewer(uri)}
              />
            </ActionBar>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1, margin: spacing.lg },
});
