import { File } from "expo-file-system";
import { printAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { nativePdfFiles } from "./pdfFiles";

jest.mock("expo-print", () => ({ printAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

function buildPdf(content = "%PDF") {
  return { name: "boleto.pdf", bytes: Uint8Array.from(new TextEncoder().encode(content)) };
}

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

test("shares a file with the PDF's bytes", async () => {
  await nativePdfFiles.sharePdf(buildPdf());

  expect(await getSharedFile().text()).toBe("%PDF");
});

test("replaces an earlier file of the same name", async () => {
  await nativePdfFiles.sharePdf(buildPdf("%PDF of an earlier slip"));

  await nativePdfFiles.sharePdf(buildPdf("%PDF new"));

  expect(await getSharedFile().text()).toBe("%PDF new");
});

test("saves through the print dialog", async () => {
  await nativePdfFiles.savePdf(buildPdf());

  expect(printAsync).toHaveBeenCalledWith({ uri: expect.stringMatching(/boleto\.pdf$/) });
});

test("does not treat a closed print dialog as a failure", async () => {
  printAsync.mockRejectedValueOnce(Object.assign(new Error("incomplete"), { code: "ERR_PRINT_INCOMPLETE" }));

  await expect(nativePdfFiles.savePdf(buildPdf())).resolves.toBeUndefined();
});

test("rejects on any other print failure", async () => {
  printAsync.mockRejectedValueOnce(Object.assign(new Error("job failed"), { code: "ERR_PRINTING_JOB_FAILED" }));

  await expect(nativePdfFiles.savePdf(buildPdf())).rejects.toThrow("job failed");
});

test("deletes the written files", async () => {
  await nativePdfFiles.sharePdf(buildPdf());

  nativePdfFiles.deleteAll();

  expect(getSharedFile().exists).toBe(false);
});

test("can delete when no file was written", () => {
  nativePdfFiles.deleteAll();

  expect(() => nativePdfFiles.deleteAll()).not.toThrow();
});
