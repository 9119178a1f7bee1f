import type { Translations } from "../pt-BR";

export const fields: Translations["fields"] = {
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
  cep: "CEP",
  street: "Street",
  number: "Number",
  complement: "Unit",
  district: "District",
  city: "City",
  uf: "State",
};
