export const auth = {
  tagline: "Seu consórcio,\nsempre às claras.",
  signIn: "Entrar",
  identifier: "CPF ou e-mail",
  password: "Senha",
  profileChoice: {
    title: "Como você quer entrar?",
    hint: "Você pode trocar de perfil quando quiser.",
    member: "Extrato, boletos e lances das suas cotas",
    seller: "Reservas, vendas e carteira de clientes",
  },
};
