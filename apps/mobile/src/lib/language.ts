export type Language = "pt-BR" | "en";

export function resolveLanguage(deviceLanguageTag: string): Language {
  return deviceLanguageTag.startsWith("en") ? "en" : "pt-BR";
}
