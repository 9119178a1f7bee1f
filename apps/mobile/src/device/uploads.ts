import { File, UploadType } from "expo-file-system";

interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /** Sent beside the part named "file". */
  fields: Record<string, string>;
  fileUri: string;
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress(fraction: number): void;
}

export interface Uploads {
  /** Posts a multipart body. Resolves for any HTTP status, and rejects when no response arrives. */
  uploadFile(request: UploadRequest): Promise<{ status: number; body: string }>;
}

export const nativeUploads: Uploads = {
  uploadFile: ({ url, headers, fields, fileUri, signal, onProgress }) =>
    new File(fileUri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      parameters: fields,
      headers,
      signal,
      // iOS would store the request of a background session, with its token, and retry it outside the outbox.
      sessionType: "foreground",
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),
};
