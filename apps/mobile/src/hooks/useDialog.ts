import { useState } from "react";

interface DialogState {
  open(): void;
  close(): void;
  /** Spread onto the dialog. */
  props: { isVisible: boolean; onDismiss(): void };
}

export function useDialog(): DialogState {
  const [isVisible, setIsVisible] = useState(false);
  const close = (): void => setIsVisible(false);
  return { open: () => setIsVisible(true), close, props: { isVisible, onDismiss: close } };
}
