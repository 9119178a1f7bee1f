import type { Translations } from "../pt-BR";

export const account: Translations["account"] = {
  tab: "Account",
  sellerCode: "Seller code {{code}}",
  appearance: "Appearance",
  theme: "Theme",
  themes: {
    system: "Same as the phone",
    light: "Light",
    dark: "Dark",
  },
  language: "Language",
  languages: {
    system: "Same as the phone",
    "pt-BR": "Português (Brasil)",
    en: "English",
  },
  contactHint: "Phone, e-mail and privacy policy",
  version: "Cotalume, version {{version}}",
  signOut: {
    action: "Sign out",
    title: "Sign out?",
    message: "The data kept for offline reading will be erased from this phone.",
    confirm: "Yes, sign out",
  },
};
