import type { DocumentPicker } from "@cotalume/mobile/src/device/documentPicker";
import { MAX_DOCUMENT_BYTES } from "@cotalume/mobile/src/lib/documents";

function chooseFile(accept: string): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file", accept });
    input.addEventListener("change", () => resolve(input.files?.[0]));
    input.addEventListener("cancel", () => resolve(undefined));
    input.click();
  });
}

/** Every source opens the file chooser. Blocking the site's camera permission shows the denied state. */
export const browserDocumentPicker: DocumentPicker = {
  async pickDocument(source) {
    if (source === "camera" && (await navigator.permissions.query({ name: "camera" })).state === "denied") {
      return { status: "cameraDenied" };
    }
    const file = await chooseFile(source === "files" ? ".jpg,.jpeg,.png,.pdf" : ".jpg,.jpeg,.png");
    if (file === undefined) {
      return { status: "cancelled" };
    }
    return file.size > MAX_DOCUMENT_BYTES
      ? { status: "tooLarge" }
      : { status: "picked", bytes: new Uint8Array(await file.arrayBuffer()) };
  },

  recoverPendingPhoto: async () => ({ status: "cancelled" }),
  // A page cannot open the browser's site settings.
  openCameraSettings: async () => undefined,
};
