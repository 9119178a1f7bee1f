import { encodeBarcode } from "./barcode";

test("interleaves the bars of one digit with the spaces of the next", () => {
  expect(encodeBarcode("12")).toEqual([1, 1, 1, 1, 3, 1, 1, 3, 1, 1, 1, 1, 3, 3, 3, 1, 1]);
});

test("encodes every digit as python-barcode does in the slip's PDF", () => {
  expect(encodeBarcode("0123456789").join("")).toBe("111113113131131333111131131133113111313113133113113311311");
});
