import type { TemporaryFiles } from "@cotalume/mobile/src/device/temporaryFiles";

export const browserTemporaryFiles: TemporaryFiles = {
  createFile: async (bytes, mime) => URL.createObjectURL(new Blob([bytes], { type: mime })),
  openFile: async (uri) => void window.open(uri),
  deleteFile: (uri) => URL.revokeObjectURL(uri),
  // Object URLs end with the page.
  deleteAll: () => undefined,
};
