export const fields = {
  email: "E-mail",
  phone: "Telefone",
  maritalStatus: "Estado civil",
  maritalStatuses: {
    single: "Solteiro(a)",
    married: "Casado(a)",
    civil_union: "União estável",
    divorced: "Divorciado(a)",
    widowed: "Viúvo(a)",
  },
  cep: "CEP",
  street: "Rua ou avenida",
  number: "Número",
  complement: "Complemento",
  district: "Bairro",
  city: "Cidade",
  uf: "UF",
};
