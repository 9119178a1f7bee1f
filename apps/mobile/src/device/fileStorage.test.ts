import { pdfBytes } from "@cotalume/fakes/fixtures/sales";
import { Paths } from "expo-file-system";

import { nativeFileStorage } from "./fileStorage";

afterEach(() => Paths.document.list().forEach((entry) => entry.delete()));

test("lists nothing before the first write", async () => {
  expect(await nativeFileStorage.listFileNames()).toEqual([]);
});

test("reads a file back by its relative name", async () => {
  await nativeFileStorage.writeFile("first", pdfBytes);

  expect(await nativeFileStorage.readFile("first")).toEqual(pdfBytes);
});

test("deletes only the named file", async () => {
  await nativeFileStorage.writeFile("first", pdfBytes);
  await nativeFileStorage.writeFile("second", pdfBytes);

  await nativeFileStorage.deleteFile("first");

  expect(await nativeFileStorage.listFileNames()).toEqual(["second"]);
});
