export const reminders = {
  title: "Lembretes",
  due: {
    setting: "Vencimento de parcela",
    settingHint: "3 dias antes, às 9h de Brasília",
    title: "Sua parcela vence em {{date}}",
    body: "{{quota}}. Toque para ver e gerar o boleto.",
    bodyWithDebit: "{{quota}}. Deixe saldo na conta para o débito automático.",
  },
  assembly: {
    setting: "Assembleia",
    settingHint: "2 dias antes do limite para lance",
    title: "Assembleia do grupo {{group}} em {{date}}",
    body: "Lances até {{cutoff}} (horário de Brasília).",
  },
  prompt: {
    title: "Não perca nenhum prazo",
    message: "Avisamos 3 dias antes de cada vencimento e 2 dias antes do limite para lance.",
    allow: "Ativar lembretes",
    enabled: "Lembretes ativados",
  },
  banner: {
    title: "Notificações desativadas.",
    message: "Sem essa permissão, os lembretes não aparecem neste aparelho.",
    request: "Permitir notificações",
  },
};
