import { pdfBytes, photoBytes } from "@cotalume/fakes/fixtures/sales";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import { nativeDocumentPicker } from "./documentPicker";
import { MAX_DOCUMENT_BYTES } from "../lib/documents";

jest.mock("expo-document-picker");
jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const saveAsync = jest.fn();
const renderAsync = jest.fn();

async function writeCacheFile(name, bytes) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(bytes);
  return file.uri;
}

async function buildPickerResult(mimeType, bytes = Uint8Array.of(1)) {
  return { canceled: false, assets: [{ uri: await writeCacheFile("original", bytes), mimeType }] };
}

beforeEach(() => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  saveAsync.mockImplementation(async () => ({ uri: await writeCacheFile("compressed.jpg", photoBytes) }));
  renderAsync.mockResolvedValue({ saveAsync, release: jest.fn() });
  ImageManipulator.manipulate.mockReturnValue({ renderAsync, release: jest.fn() });
});

describe.each([
  ["camera", launchCameraAsync],
  ["gallery", launchImageLibraryAsync],
  ["files", getDocumentAsync],
])("the source %s", (source, launchPicker) => {
  test("encodes a HEIC image as JPEG", async () => {
    launchPicker.mockResolvedValue(await buildPickerResult("image/heic"));

    expect(await nativeDocumentPicker.pickDocument(source)).toEqual({ status: "picked", bytes: photoBytes });
    expect(saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.7 });
  });

  test("leaves no copy in the cache", async () => {
    launchPicker.mockResolvedValue(await buildPickerResult("image/jpeg"));

    await nativeDocumentPicker.pickDocument(source);

    expect(Paths.cache.list()).toEqual([]);
  });

  test("reports a cancellation", async () => {
    launchPicker.mockResolvedValue({ canceled: true, assets: null });

    expect(await nativeDocumentPicker.pickDocument(source)).toEqual({ status: "cancelled" });
  });
});

test("reports a denied storage permission of Android 9 as a denied camera", async () => {
  launchCameraAsync.mockRejectedValue(Object.assign(new Error("rejected"), { code: "ERR_USER_REJECTED_PERMISSIONS" }));

  expect(await nativeDocumentPicker.pickDocument("camera")).toEqual({ status: "cameraDenied" });
});

test("reports a denied camera", async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await nativeDocumentPicker.pickDocument("camera")).toEqual({ status: "cameraDenied" });
});

test("returns a PDF unchanged", async () => {
  getDocumentAsync.mockResolvedValue(await buildPickerResult("application/pdf", pdfBytes));

  expect(await nativeDocumentPicker.pickDocument("files")).toEqual({ status: "picked", bytes: pdfBytes });
});

test.each([
  [MAX_DOCUMENT_BYTES, "picked"],
  [MAX_DOCUMENT_BYTES + 1, "tooLarge"],
])("a PDF of %i bytes is %s", async (sizeBytes, expectedStatus) => {
  getDocumentAsync.mockResolvedValue(await buildPickerResult("application/pdf", new Uint8Array(sizeBytes)));

  expect((await nativeDocumentPicker.pickDocument("files")).status).toBe(expectedStatus);
});

test("reports an image that cannot be decoded", async () => {
  getDocumentAsync.mockResolvedValue(await buildPickerResult("image/svg+xml"));
  renderAsync.mockRejectedValue(new Error("could not decode"));

  expect(await nativeDocumentPicker.pickDocument("files")).toEqual({ status: "unsupportedType" });
});

test("recovers Android's pending photo", async () => {
  getPendingResultAsync.mockResolvedValue(await buildPickerResult("image/jpeg"));

  expect(await nativeDocumentPicker.recoverPendingPhoto()).toEqual({ status: "picked", bytes: photoBytes });
});

test.each([null, { code: "ERR_FAILED", message: "failed" }])(
  "recovers nothing from the pending result %j",
  async (result) => {
    getPendingResultAsync.mockResolvedValue(result);

    expect(await nativeDocumentPicker.recoverPendingPhoto()).toEqual({ status: "cancelled" });
  },
);
