export const account = {
  tab: "Conta",
  sellerCode: "Código de vendedor {{code}}",
  appearance: "Aparência",
  theme: "Tema",
  themes: {
    system: "Igual ao do aparelho",
    light: "Claro",
    dark: "Escuro",
  },
  language: "Idioma",
  languages: {
    system: "Igual ao do aparelho",
    "pt-BR": "Português (Brasil)",
    en: "English",
  },
  contactHint: "Telefone, e-mail e política de privacidade",
  version: "Cotalume, versão {{version}}",
  signOut: {
    action: "Sair da conta",
    title: "Sair da conta?",
    message: "Os dados guardados para consulta sem internet serão apagados deste aparelho.",
    confirm: "Sair",
  },
};
