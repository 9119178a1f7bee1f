import { type AsyncAction, useAsyncAction } from "./useAsyncAction";
import { useSystemSheet } from "./useSystemSheet";
import { useServices } from "../device/services";
import { downloadFile } from "../store/downloads";
import { useAppDispatch } from "../store/hooks";

/** Downloads the PDF at `url` and passes it to the system's share sheet or print dialog. */
export function usePdfAction(method: "sharePdf" | "savePdf", url: string, fileName: string): AsyncAction {
  const dispatch = useAppDispatch();
  const { pdfFiles } = useServices();

  const action = useAsyncAction(async () =>
    pdfFiles[method]({ name: fileName, bytes: await dispatch(downloadFile(url)) }),
  );
  useSystemSheet(action.isRunning);
  return action;
}
