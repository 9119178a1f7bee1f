import { cpfSchema, emailSchema } from "./validation";

test.each(["012.345.678-90", "01234567890", " 012.345.678-90 "])("reads the CPF '%s' with its leading zero", (text) => {
  expect(cpfSchema.parse(text)).toBe("01234567890");
});

test.each(["111.111.111-11", "012.345.678-91", "0123456789", "012345678900"])("refuses the CPF %s", (text) => {
  expect(cpfSchema.safeParse(text).success).toBe(false);
});

test("ignores capitals and a trailing space in an e-mail address", () => {
  expect(emailSchema.parse("Marina@Example.com ")).toBe("marina@example.com");
});
