import type { PdfFile, PdfFiles } from "@cotalume/mobile/src/device/pdfFiles";

const objectUrls: string[] = [];

async function downloadPdf({ name, bytes }: PdfFile): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([bytes], { type: "application/pdf" }));
  link.download = name;
  link.click();
  objectUrls.push(link.href);
}

export const browserPdfFiles: PdfFiles = {
  sharePdf: downloadPdf,
  savePdf: downloadPdf,
  deleteAll: () => objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
};
