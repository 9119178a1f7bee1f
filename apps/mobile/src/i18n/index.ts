// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";

import { createInstance, type i18n } from "i18next";

import type { Language } from "../lib/language";
import { en } from "./locales/en";
import { ptBR } from "./locales/pt-BR";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof ptBR };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { "pt-BR": { translation: ptBR }, en: { translation: en } },
    initAsync: false,
    // React Native renders text literally.
    interpolation: { escapeValue: false },
  });
  return instance;
}
