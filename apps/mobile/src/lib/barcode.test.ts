import { encodeBarcode } from "./barcode";

test("interleaves the bars of one digit with the spaces of the next", () => {
  expect(encodeBarcode("12")).toEqual([1, 1, 1, 1, 3, 1, 1, 3, 1, 1, 1, 1, 3, 3, 3, 1, 1]);
});
