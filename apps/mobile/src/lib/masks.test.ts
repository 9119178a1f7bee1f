import { formatCep, formatCnpj, formatIdentifier, formatPhone, formatTypeableLine } from "./masks";

test.each([
  ["1133334444", "(11) 3333-4444"],
  ["11933334444", "(11) 93333-4444"],
  ["+55 11 93333-4444", "(11) 93333-4444"],
  ["5511933334444", "(11) 93333-4444"],
  ["55993334444", "(55) 99333-4444"],
])("formats the phone %s as %s", (text, expectedText) => {
  expect(formatPhone(text)).toBe(expectedText);
});

test("formats a CEP with its leading zero", () => {
  expect(formatCep("04022020")).toBe("04022-020");
});

test("formats an alphanumeric CNPJ", () => {
  expect(formatCnpj("12ABC34501DE35")).toBe("12.ABC.345/01DE-35");
});

test("groups the typeable line on two lines", () => {
  expect(formatTypeableLine("00190000090123456700400004821179916880029344331")).toBe(
    "00190.00009 01234.567004\n00004.821179 9 16880029344331",
  );
});

test.each([
  ["01234567890", "012.345.678-90"],
  ["123marina@example.com", "123marina@example.com"],
  ["119.333.344-44@", "11933334444@"],
])("formats the identifier %s as %s", (text, expectedText) => {
  expect(formatIdentifier(text)).toBe(expectedText);
});
