import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { DocumentCapture } from "./useDocumentCapture";
import { Dialog } from "../../../components/Dialog";
import type { IconName } from "../../../components/Icon";
import { IconTile } from "../../../components/IconTile";
import { ListRow } from "../../../components/ListRow";
import { Notice } from "../../../components/Notice";
import { Spinner } from "../../../components/states/Spinner";
import type { DocumentSource } from "../../../device/documentPicker";
import { useServices } from "../../../device/services";
import { useAsyncAction } from "../../../hooks/useAsyncAction";

const SOURCES: { source: DocumentSource; icon: IconName }[] = [
  { source: "camera", icon: "camera-outline" },
  { source: "gallery", icon: "image-outline" },
  { source: "files", icon: "paperclip" },
];

export function SourceDialog({ title, capture }: { title: string; capture: DocumentCapture }): ReactNode {
  const { t } = useTranslation();
  const { captureFrom, activeSource, failure, sourceDialog } = capture;
  const isCameraDenied = failure === "cameraDenied";
  const { documentPicker } = useServices();
  const openSettings = useAsyncAction(() => documentPicker.openCameraSettings());

  return (
    <Dialog title={title} {...sourceDialog.props}>
      {failure && (
        <Notice
          tone={isCameraDenied ? "warning" : "error"}
          icon={isCameraDenied ? "camera-off-outline" : "alert-circle-outline"}
          text={t(`sales.documents.failures.${failure}`)}
          action={isCameraDenied ? { label: t("common.openPhoneSettings"), onPress: openSettings.run } : undefined}
        />
      )}
      <View>
        {SOURCES.map(({ source, icon }) => (
          <ListRow
            key={source}
            leading={<IconTile icon={icon} tone={isCameraDenied && source === "camera" ? "neutral" : "primary"} />}
            title={t(`sales.documents.sources.${source}`)}
            trailing={activeSource === source ? <Spinner /> : undefined}
            onPress={() => captureFrom(source)}
          />
        ))}
      </View>
    </Dialog>
  );
}
