export const lock = {
  title: "Aplicativo bloqueado",
  message: "Use a biometria ou o código do aparelho, mesmo sem internet.",
  passwordMessage: "Entre com a sua senha para continuar.",
  unlock: "Desbloquear",
  usePassword: "Entrar com senha",
  prompt: "Confirme que é você",
  failures: {
    cancelled: "A confirmação foi cancelada.",
    lockedOut: "Muitas tentativas. Aguarde um pouco e tente de novo.",
    noScreenLock: "Este aparelho está sem biometria e sem código de bloqueio.",
    failed: "Não foi possível confirmar que é você. Tente de novo.",
  },
  offer: {
    title: "Proteja sua conta com biometria",
    message: "O Cotalume passa a pedir sua digital ou seu rosto ao abrir. A biometria não sai do aparelho.",
    accept: "Ativar biometria",
  },
  setting: "Desbloqueio por biometria",
  availability: {
    available: "Ao abrir e depois de 5 minutos fora do aplicativo",
    notEnrolled: "Cadastre a digital ou o rosto nos ajustes do aparelho",
    noHardware: "Indisponível ou não permitido neste aparelho",
  },
  enabled: "Desbloqueio por biometria ativado",
  disabled: "Desbloqueio por biometria desativado",
};
