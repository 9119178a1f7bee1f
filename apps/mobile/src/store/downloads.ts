import type { AppThunk } from "./hooks";
import type { Bytes } from "../lib/documents";

/** Downloads outside RTK Query, whose cache should not hold files. */
export function downloadFile(url: string): AppThunk<Promise<Bytes>> {
  return async (_dispatch, _getState, { client }) =>
    new Uint8Array(await client.sendRequest<ArrayBuffer>({ url, responseType: "arraybuffer" }));
}
