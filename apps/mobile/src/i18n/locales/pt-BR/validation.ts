export const validation = {
  required: "Preencha este campo.",
  tooLong: "O texto é longo demais.",
  cpf: "CPF inválido. Confira os 11 dígitos.",
  cep: "O CEP tem 8 dígitos.",
  bankCode: "O código do banco tem 3 dígitos.",
  accountDigit: "0 a 9, X\u00A0ou\u00A0P.",
  email: "Digite um e-mail válido.",
  phone: "Digite o DDD e o número.",
  passwordTooShort: "Use pelo menos 8 caracteres.",
  passwordMismatch: "As duas senhas precisam ser iguais.",
  wrongPassword: "Senha incorreta.",
  identifier: "Digite um CPF ou e-mail válido.",
};
