import type { Translations } from "../pt-BR";

export const fields: Translations["fields"] = {
  cpf: "CPF",
  email: "E-mail",
  phone: "Phone",
  maritalStatus: "Marital status",
  maritalStatuses: {
    single: "Single",
    married: "Married",
    civil_union: "Civil union",
    divorced: "Divorced",
    widowed: "Widowed",
  },
  address: "Address",
  cep: "CEP",
  street: "Street",
  number: "Number",
  complement: "Unit",
  district: "District",
  city: "City",
  uf: "State",
};
