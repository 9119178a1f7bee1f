import { Directory, File, Paths } from "expo-file-system";
import { printAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { deleteIfExists, writeBytes } from "./fileSystem";
import { hasErrorCode } from "./nativeErrors";
import type { Bytes } from "../lib/documents";

export interface PdfFile {
  name: string;
  bytes: Bytes;
}

export interface PdfFiles {
  sharePdf(pdf: PdfFile): Promise<void>;
  /** Opens the system's print dialog, which offers to save the PDF. */
  savePdf(pdf: PdfFile): Promise<void>;
  deleteAll(): void;
}

function getPdfDirectory(): Directory {
  return new Directory(Paths.cache, "pdfs");
}

function writePdf(pdf: PdfFile): Promise<string> {
  return writeBytes(new File(getPdfDirectory(), pdf.name), pdf.bytes);
}

export const nativePdfFiles: PdfFiles = {
  async sharePdf(pdf) {
    await shareAsync(await writePdf(pdf), { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  },

  async savePdf(pdf) {
    try {
      await printAsync({ uri: await writePdf(pdf) });
    } catch (error) {
      // iOS rejects with this code when the user closes the print dialog.
      if (!hasErrorCode(error, "ERR_PRINT_INCOMPLETE")) {
        throw error;
      }
    }
  },

  deleteAll: () => deleteIfExists(getPdfDirectory()),
};
