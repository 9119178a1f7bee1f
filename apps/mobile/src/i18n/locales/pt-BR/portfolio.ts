export const portfolio = {
  tab: "Carteira",
  searchPlaceholder: "Nome, CPF ou cota",
  filters: {
    all: "Todos",
    overdue: "Em atraso",
    contemplated: "Contemplados",
  },
  viewAll: "Ver todos os clientes",
  sortBy: "Ordenar por",
  sorts: {
    overdue: "Em atraso primeiro",
    name: "Nome",
    newest: "Venda mais recente",
  },
  overdueAmount: "{{amount}} em atraso",
  clientStatement: "Extrato do cliente",
  soldQuotas: "Cotas que você vendeu",
  call: "Ligar para {{name}}",
  offlineReason: "Conecte-se para enviar boletos.",
  sendSlip: {
    action: "Enviar boleto",
    title: "Enviar o boleto?",
    coversNext: "O cliente recebe, no e-mail cadastrado, o boleto da próxima parcela.",
    coversOverdue: "O cliente recebe, no e-mail cadastrado, o boleto das parcelas em atraso e da próxima.",
    reusesSlip: "Se já houver um aguardando pagamento, enviamos o mesmo.",
    confirm: "Enviar por e-mail",
    done_one: "Boleto a caminho de {{recipient}}",
    done_other: "{{count}} boletos a caminho de {{recipient}}",
  },
  empty: {
    all: {
      title: "Sua carteira está vazia",
      message: "Cada cliente aparece aqui assim que a venda for aprovada.",
    },
    overdue: {
      title: "Ninguém em atraso",
      message: "Todos os seus clientes estão em dia.",
    },
    contemplated: {
      title: "Nenhum contemplado ainda",
      message: "Quem for contemplado por sorteio ou lance aparece aqui.",
    },
  },
  noResults: {
    title: "Nenhum cliente encontrado",
    message: "Nada corresponde a “{{search}}”. Confira o nome, o CPF ou o número da cota.",
  },
};
