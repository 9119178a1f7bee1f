import { File, UploadType } from "expo-file-system";

import { nativeUploads } from "./uploads";

const upload = jest.spyOn(File.prototype, "upload").mockResolvedValue({ status: 201, body: "{}", headers: {} });
const request = {
  url: "https://api.example.com/documents",
  headers: { Authorization: "Bearer token" },
  fields: { id: "document-id" },
  fileUri: "file:///cache/document.jpg",
  signal: new AbortController().signal,
  onProgress: jest.fn(),
};

test("posts a multipart body in a foreground session", async () => {
  await nativeUploads.uploadFile(request);

  const { url, headers, fields, signal } = request;
  expect(upload).toHaveBeenCalledWith(
    url,
    expect.objectContaining({
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      parameters: fields,
      sessionType: "foreground",
      headers,
      signal,
    }),
  );
});

test("reports progress as a fraction", async () => {
  await nativeUploads.uploadFile(request);

  upload.mock.lastCall[1].onProgress({ bytesSent: 100, totalBytes: 400 });

  expect(request.onProgress).toHaveBeenCalledWith(0.25);
});
