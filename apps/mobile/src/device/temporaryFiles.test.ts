import { pdfBytes } from "@cotalume/fakes/fixtures/sales";
import { File, Paths } from "expo-file-system";

import { nativeTemporaryFiles } from "./temporaryFiles";

// jest-expo's expo-crypto returns undefined.
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));

test("a file has the extension from which viewers and uploads take its type", async () => {
  expect(await nativeTemporaryFiles.createFile(pdfBytes, "application/pdf")).toMatch(/\.pdf$/);
});

test("deleteAll also deletes a picker's original", async () => {
  await nativeTemporaryFiles.createFile(pdfBytes, "application/pdf");
  new File(Paths.cache, "ImagePicker", "original.heic").create({ intermediates: true });

  nativeTemporaryFiles.deleteAll();

  expect(Paths.cache.list()).toEqual([]);
});

test("deleting a file again is not an error", async () => {
  const uri = await nativeTemporaryFiles.createFile(pdfBytes, "application/pdf");
  nativeTemporaryFiles.deleteAll();

  expect(() => nativeTemporaryFiles.deleteFile(uri)).not.toThrow();
});
