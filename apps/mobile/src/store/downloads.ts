import type { AppThunk } from "./hooks";

/** Downloads outside RTK Query, whose cache should not hold files. */
export function downloadFile(url: string): AppThunk<Promise<Uint8Array<ArrayBuffer>>> {
  return async (_dispatch, _getState, { client }) =>
    new Uint8Array(await client.sendRequest<ArrayBuffer>({ url, responseType: "arraybuffer" }));
}
