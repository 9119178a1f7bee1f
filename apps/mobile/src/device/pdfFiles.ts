import { Directory, File, Paths } from "expo-file-system";
import { printAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

export interface PdfFile {
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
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

async function writePdf(pdf: PdfFile): Promise<string> {
  const file = new File(getPdfDirectory(), pdf.name);
  file.create({ intermediates: true, overwrite: true });
  await file.write(pdf.bytes);
  return file.uri;
}

/** iOS rejects with this code when the user closes the print dialog. */
function isPrintDismissal(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === "ERR_PRINT_INCOMPLETE";
}

export const nativePdfFiles: PdfFiles = {
  async sharePdf(pdf) {
    await shareAsync(await writePdf(pdf), { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  },

  async savePdf(pdf) {
    try {
      await printAsync({ uri: await writePdf(pdf) });
    } catch (error) {
      if (!isPrintDismissal(error)) {
        throw error;
      }
    }
  },

  deleteAll() {
    const directory = getPdfDirectory();
    if (directory.exists) {
      directory.delete();
    }
  },
};
