import type { Uploads } from "@cotalume/mobile/src/device/uploads";

export const browserUploads: Uploads = {
  async uploadFile({ url, headers, fields, fileUri, signal, onProgress }) {
    const body = new FormData();
    Object.entries(fields).forEach(([name, value]) => body.append(name, value));
    body.append("file", await (await fetch(fileUri)).blob(), "document");

    const response = await fetch(url, { method: "POST", headers, body, signal });
    onProgress(1);
    return { status: response.status, body: await response.text() };
  },
};
