import { useRef, useState } from "react";

import type { DocumentSource, PickFailure } from "../../../device/documentPicker";
import { useDialog } from "../../../hooks/useDialog";
import { useSystemSheet } from "../../../hooks/useSystemSheet";
import { captureDocument } from "../../../store/documentThunks";
import { useAppDispatch } from "../../../store/hooks";
import type { DocumentTarget, SaleKey } from "../../../store/localSale";

export interface DocumentCapture {
  captureFrom(source: DocumentSource): void;
  /** The source that is open, or whose result is being saved. */
  activeSource: DocumentSource | null;
  failure: PickFailure | "unexpected" | null;
  sourceDialog: ReturnType<typeof useDialog>;
}

/** A failure opens the dialog of sources, which explains it and offers the others. */
export function useDocumentCapture(key: SaleKey, target: DocumentTarget): DocumentCapture {
  const dispatch = useAppDispatch();
  const sourceDialog = useDialog();
  const [activeSource, setActiveSource] = useState<DocumentSource | null>(null);
  const [failure, setFailure] = useState<DocumentCapture["failure"]>(null);
  // Two taps can arrive before the state update renders.
  const isLocked = useRef(false);
  useSystemSheet(activeSource !== null);

  async function captureFrom(source: DocumentSource): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setActiveSource(source);
    // The dialog stays open meanwhile, because iOS cannot present a picker while a modal is closing.
    const status = await dispatch(captureDocument(key, target, source)).catch(() => "unexpected" as const);
    isLocked.current = false;
    setActiveSource(null);

    if (status === "picked" || status === "cancelled") {
      setFailure(null);
      sourceDialog.close();
    } else {
      setFailure(status);
      sourceDialog.open();
    }
  }

  return { captureFrom: (source) => void captureFrom(source), activeSource, failure, sourceDialog };
}
