import type { Translations } from "../pt-BR";

export const auth: Translations["auth"] = {
  tagline: "Your consórcio,\nalways in plain view.",
  signIn: "Sign in",
  identifier: "CPF or e-mail",
  password: "Password",
  profileChoice: {
    title: "Which profile do you want?",
    hint: "You can switch profiles at any time.",
    member: "Statement, slips and bids for your quotas",
    seller: "Reservations, sales and your portfolio",
  },
};
