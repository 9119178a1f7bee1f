import type { Locator } from "@playwright/test";
import { readdirSync } from "node:fs";
import path from "node:path";

import type { AppDriver } from "../support/AppDriver";
import { ROOT_DIRECTORY } from "../support/environment";
import { credentials, expect, test } from "../support/fixtures";
import type { SaleDriver } from "../support/SaleDriver";

/** Opens a screen from the previous one in its flow, and returns content that appears once it has loaded. */
type OpenScreen = (app: AppDriver, seller: SaleDriver) => Promise<Locator>;

const { cpf, email } = credentials.logins.bothProfiles;

const SIGN_IN_FLOW: Record<string, OpenScreen> = {
  SignInScreen: async (app) => {
    app.biometricAvailability = "available";
    await app.openApp();
    return app.getControl("Entrar");
  },
  CodeRequestScreen: async (app) => {
    await app.getField("CPF ou e-mail").fill(cpf);
    await app.pressControl("Primeiro acesso ou esqueci a senha");
    return app.getControl("Enviar código");
  },
  CodeEntryScreen: async (app) => {
    await app.pressControl("Enviar código");
    return app.getText("Confira seu e-mail");
  },
  NewPasswordScreen: async (app) => {
    await app.enterEmailedCode(email);
    return app.getControl("Salvar senha");
  },
  LockOfferScreen: async (app) => {
    await app.pressControl("Agora não");
    return app.getControl("Ativar biometria");
  },
  ProfileChoiceScreen: async (app) => {
    app.acceptNextBiometricPrompt();
    await app.pressControl("Ativar biometria");
    return app.getText("Como você quer entrar?");
  },
  LockScreen: async (app) => {
    await app.backgroundApp(10 * 60_000);
    return app.getText("A confirmação foi cancelada.");
  },
  StartupErrorScreen: async (app) => {
    await app.failStorageReads();
    await app.openApp();
    return app.getText("Não foi possível abrir seus dados");
  },
};

const MEMBER_FLOW: Record<string, OpenScreen> = {
  StatementScreen: async (app) => {
    await app.signIn("member");
    return app.getText("Minhas cotas");
  },
  SlipListScreen: async (app) => {
    await app.pressControl("Boletos", "tab");
    return app.getText("Quitação");
  },
  AssembliesScreen: async (app) => {
    await app.pressControl("Cotas", "tab");
    await app.pressControl(/^Assembleia em/);
    return app.getControl("Ofertar lance");
  },
  BidOfferScreen: async (app) => {
    await app.pressControl("Ofertar lance");
    return app.getField("Percentual do lance");
  },
  QuotaDetailScreen: async (app) => {
    await app.pressControl("Voltar");
    await app.pressControl("Cotas", "tab");
    await app.openQuota("2087");
    return app.getText(/dias de atraso/);
  },
  GenerateSlipScreen: async (app) => {
    await app.pressControl("Quitar");
    return app.getText("Multa de 2%");
  },
  SlipDetailScreen: async (app) => {
    await app.pressControl(/^Gerar boleto de/);
    return app.getControl("Copiar código");
  },
};

const ACCOUNT_FLOW: Record<string, OpenScreen> = {
  AccountScreen: async (app) => {
    await app.signIn("member");
    await app.pressControl("Conta", "tab");
    return app.getText("Alteração aprovada");
  },
  DetailsScreen: async (app) => {
    await app.openAccountRow("Meus dados");
    return app.getField("CEP");
  },
  ChangePasswordScreen: async (app) => {
    await app.pressControl("Voltar");
    await app.openAccountRow("Alterar senha");
    return app.getField("Senha atual");
  },
  DevicesScreen: async (app) => {
    await app.pressControl("Voltar");
    await app.openAccountRow("Aparelhos conectados");
    return app.getText("Em uso agora");
  },
  DeletionScreen: async (app) => {
    await app.pressControl("Voltar");
    await app.openAccountRow("Solicitar exclusão de dados");
    return app.getText("O que é apagado");
  },
  PaymentPreferencesScreen: async (app) => {
    await app.pressControl("Voltar");
    await app.openAccountRow("Preferências de pagamento");
    return app.getText("Não cadastrado");
  },
  DirectDebitScreen: async (app) => {
    await app.pressControl(/Não cadastrado/);
    return app.getField("Código do banco");
  },
};

const SELLER_FLOW: Record<string, OpenScreen> = {
  SellerHomeScreen: async (app, seller) => {
    await seller.signIn();
    return app.getText("Crédito vendido em");
  },
  NewReservationScreen: async (app) => {
    await app.pressControl("Nova reserva");
    await app.pressControl(/Grupo 1042/, "radio");
    return app.getText("Quantas cotas?");
  },
  ReservationListScreen: async (app) => {
    await app.pressControl("Voltar");
    await app.pressControl(/^Reservas ativas/);
    return app.getControl(/Grupo 1042/);
  },
  ReservationDetailScreen: async (app) => {
    await app.pressControl(/Grupo 1042/);
    return app.getControl("Iniciar venda");
  },
  PortfolioScreen: async (app) => {
    await app.pressControl("Voltar");
    await app.pressControl("Voltar");
    await app.pressControl("Carteira", "tab");
    return app.getText("Marina Albuquerque");
  },
  ClientStatementScreen: async (app) => {
    await app.pressControl(/Marina Albuquerque/);
    return app.getText("Cotas que você vendeu");
  },
};

const SALE_FLOW: Record<string, OpenScreen> = {
  SaleListScreen: async (app, seller) => {
    await seller.signIn();
    await app.pressControl("Vendas", "tab");
    return app.getText("Helena Vilaça");
  },
  SaleWizardScreen: async (app) => {
    await app.pressControl("Nova venda");
    return app.getText("Etapa 1 de 5");
  },
  ReservationStep: async (app) => {
    await app.pressControl(/Grupo 1042/, "radio");
    return app.getControl("Cota 124", "checkbox");
  },
  ClientStep: async (app, seller) => {
    await seller.continueToStep(2);
    return app.getField("Nome completo");
  },
  DocumentsStep: async (app, seller) => {
    await seller.fillClient();
    await seller.continueToStep(3);
    await seller.takePhoto("id_front");
    return app.getControl("Fotografar");
  },
  DocumentPreviewScreen: async (app) => {
    await app.pressControl(/Foto · /);
    return app.getControl("Ampliar");
  },
  PaymentStep: async (app, seller) => {
    await app.pressControl("Fechar");
    await seller.takePhoto("address_proof");
    await seller.continueToStep(4);
    return app.getText("Composição por cota");
  },
  ReviewStep: async (app, seller) => {
    await seller.continueToStep(5);
    await seller.signSale();
    return app.getControl("Enviar venda");
  },
  SaleDetailScreen: async (app, seller) => {
    await seller.submitSale();
    return app.getText("E-mail enviado");
  },
};

const FLOWS = {
  "sign-in": SIGN_IN_FLOW,
  member: MEMBER_FLOW,
  account: ACCOUNT_FLOW,
  seller: SELLER_FLOW,
  sale: SALE_FLOW,
};

function listScreenComponentNames(): string[] {
  return readdirSync(path.join(ROOT_DIRECTORY, "apps/mobile/src/screens"), { recursive: true, encoding: "utf8" })
    .filter((filePath) => /(Screen|Step)\.tsx$/.test(filePath))
    .map((filePath) => path.basename(filePath, ".tsx"));
}

// Contrast cannot be measured during a fade.
test.use({ contextOptions: { reducedMotion: "reduce" } });

test("every screen and wizard step is in a flow", () => {
  const checkedNames = Object.values(FLOWS).flatMap((flow) => Object.keys(flow));

  expect(checkedNames.sort()).toEqual(listScreenComponentNames().sort());
});

for (const [flowName, flow] of Object.entries(FLOWS)) {
  test(`the screens of the ${flowName} flow pass the accessibility check`, async ({ app, seller }) => {
    for (const [screenName, openScreen] of Object.entries(flow)) {
      await expect(await openScreen(app, seller)).toBeVisible();
      await app.checkAccessibility(screenName);
    }
  });
}
