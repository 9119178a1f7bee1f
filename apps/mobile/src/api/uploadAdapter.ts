import { type AxiosAdapter, AxiosError } from "axios";

import type { Uploads } from "../device/uploads";

// Progress counts bytes given to the socket, whose buffer a weak signal takes many seconds to empty.
export const UPLOAD_STALL_TIMEOUT_MS = 45_000;

type Upload = Omit<Parameters<Uploads["uploadFile"]>[0], "signal">;

async function uploadWithStallTimeout(uploads: Uploads, upload: Upload): ReturnType<Uploads["uploadFile"]> {
  const controller = new AbortController();
  const startTimer = () => setTimeout(() => controller.abort(), UPLOAD_STALL_TIMEOUT_MS);
  let stallTimer = startTimer();

  function reportProgress(fraction: number): void {
    clearTimeout(stallTimer);
    stallTimer = startTimer();
    upload.onProgress(fraction);
  }

  try {
    return await uploads.uploadFile({ ...upload, signal: controller.signal, onProgress: reportProgress });
  } catch (error) {
    throw AxiosError.from(error, controller.signal.aborted ? AxiosError.ETIMEDOUT : AxiosError.ERR_NETWORK);
  } finally {
    clearTimeout(stallTimer);
  }
}

/** As an axios adapter, an upload gets the token, its refresh and the errors of every other request. */
export function createUploadAdapter(uploads: Uploads, upload: Omit<Upload, "url" | "headers">): AxiosAdapter {
  return async (config) => {
    const { status, body } = await uploadWithStallTimeout(uploads, {
      ...upload,
      url: `${config.baseURL}${config.url}`,
      headers: { Authorization: String(config.headers.getAuthorization()) },
    });
    const response = { status, statusText: "", data: body, headers: {}, config };
    if (status >= 300) {
      throw new AxiosError(`upload failed with status=${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };
}
