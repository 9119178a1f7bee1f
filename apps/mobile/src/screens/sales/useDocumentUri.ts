import { useEffect, useState } from "react";

import type { QueryResult } from "../../api/queryResult";
import { useServices } from "../../device/services";
import { readDocument } from "../../store/documentThunks";
import { useAppDispatch } from "../../store/hooks";
import type { SaleDocument } from "../../store/localSale";

/** Copies the document to a temporary file, which is deleted when the component unmounts. */
export function useDocumentUri({ id, mime }: SaleDocument): QueryResult<string> {
  const dispatch = useAppDispatch();
  const { temporaryFiles } = useServices();
  const [result, setResult] = useState<{ currentData?: string; error?: unknown } | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const uriPromise = dispatch(readDocument(id)).then((bytes) => temporaryFiles.createFile(bytes, mime));
    uriPromise.then(
      (uri) => setResult({ currentData: uri }),
      (error: unknown) => setResult({ error }),
    );
    return () => {
      // After a failed read there is no file, and a failed deletion is repeated at the next start-up.
      uriPromise.then((uri) => temporaryFiles.deleteFile(uri)).catch(() => undefined);
    };
  }, [dispatch, temporaryFiles, id, mime, retryCount]);

  async function refetch(): Promise<void> {
    setResult(null);
    setRetryCount(retryCount + 1);
  }

  return { ...result, isFetching: result === null, refetch };
}
