import type { ReactNode } from "react";

import { useErrorMessage } from "../../hooks/useErrorMessage";
import { Notice } from "../Notice";

/** Renders nothing without an error. */
export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  const getErrorMessage = useErrorMessage();
  return error ? <Notice tone="error" icon="alert-circle-outline" text={getErrorMessage(error)} /> : null;
}
