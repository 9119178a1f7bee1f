import type { Uploads } from "@cotalume/mobile/src/device/uploads";
import { AxiosHeaders, type AxiosResponse, isAxiosError } from "axios";

import type { FakeApi } from "./api";
import type { FakeTemporaryFiles } from "./files";

function getErrorResponse(error: unknown): AxiosResponse {
  if (isAxiosError(error) && error.response) {
    return error.response;
  }
  throw error;
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => signal.addEventListener("abort", () => reject(new Error("aborted"))));
}

/** Passes each upload to the fake API, with the file's bytes in `body.file`. */
export function createFakeUploads(api: FakeApi, temporaryFiles: FakeTemporaryFiles): jest.Mocked<Uploads> {
  return {
    uploadFile: jest.fn(async ({ url, headers, fields, fileUri, signal }) => {
      const response = api.handleRequest({
        method: "post",
        url: new URL(url).pathname,
        headers: new AxiosHeaders(headers),
        data: { ...fields, file: temporaryFiles.files.get(fileUri) },
      });
      const { status, data } = await Promise.race([response.catch(getErrorResponse), rejectOnAbort(signal)]);
      return { status, body: JSON.stringify(data) };
    }),
  };
}
