import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { Linking } from "react-native";

import { deleteIfExists } from "./fileSystem";
import { hasErrorCode } from "./nativeErrors";
import { type Bytes, MAX_DOCUMENT_BYTES } from "../lib/documents";

export type DocumentSource = "camera" | "gallery" | "files";
export type PickFailure = "cameraDenied" | "tooLarge" | "unsupportedType";
export type PickResult = { status: "picked"; bytes: Bytes } | { status: "cancelled" | PickFailure };

/** An image comes back as a compressed JPEG. No copy of the result stays on disk. */
export interface DocumentPicker {
  pickDocument(source: DocumentSource): Promise<PickResult>;
  /** Returns the photo that was being taken or chosen when Android destroyed the activity, if any. */
  recoverPendingPhoto(): Promise<PickResult>;
  /** Opens the system's page where a denied camera can be allowed. */
  openCameraSettings(): Promise<void>;
}

// About 200 dpi for an A4 page, which keeps small print legible in well under 1 MB.
const IMAGE_BOUNDS = { maxWidth: 2400, maxHeight: 2400 };
const JPEG_QUALITY = 0.7;

async function readAndDeleteFile(uri: string): Promise<PickResult> {
  const file = new File(uri);
  try {
    return file.size > MAX_DOCUMENT_BYTES ? { status: "tooLarge" } : { status: "picked", bytes: await file.bytes() };
  } finally {
    deleteIfExists(file);
  }
}

/** Encoding again also converts HEIC, and drops metadata such as the location. */
async function compressImage(uri: string): Promise<PickResult> {
  const context = ImageManipulator.manipulate(uri, IMAGE_BOUNDS);
  const image = await context.renderAsync().catch(() => null);
  try {
    if (image === null) {
      return { status: "unsupportedType" };
    }
    const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return await readAndDeleteFile(jpeg.uri);
  } finally {
    image?.release();
    context.release();
    deleteIfExists(new File(uri));
  }
}

async function readPhoto(result: ImagePickerResult): Promise<PickResult> {
  const asset = result.assets?.[0];
  return asset ? compressImage(asset.uri) : { status: "cancelled" };
}

async function takePhoto(): Promise<PickResult> {
  const permission = await requestCameraPermissionsAsync();
  try {
    return permission.granted ? await readPhoto(await launchCameraAsync()) : { status: "cameraDenied" };
  } catch (error) {
    // Up to Android 9, launching the camera also requests the storage permission.
    if (hasErrorCode(error, "ERR_USER_REJECTED_PERMISSIONS")) {
      return { status: "cameraDenied" };
    }
    throw error;
  }
}

async function choosePhoto(): Promise<PickResult> {
  return readPhoto(await launchImageLibraryAsync());
}

async function chooseFile(): Promise<PickResult> {
  const result = await getDocumentAsync({ type: ["application/pdf", "image/*"], copyToCacheDirectory: true });
  const asset = result.assets?.[0];
  if (asset === undefined) {
    return { status: "cancelled" };
  }
  return asset.mimeType?.startsWith("image/") ? compressImage(asset.uri) : readAndDeleteFile(asset.uri);
}

const PICKERS = { camera: takePhoto, gallery: choosePhoto, files: chooseFile };

export const nativeDocumentPicker: DocumentPicker = {
  pickDocument: (source) => PICKERS[source](),

  async recoverPendingPhoto() {
    const result = await getPendingResultAsync();
    return result && "assets" in result ? readPhoto(result) : { status: "cancelled" };
  },

  openCameraSettings: () => Linking.openSettings(),
};
