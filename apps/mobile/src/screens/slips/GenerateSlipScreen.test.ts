import { pressControl, renderApp } from "@cotalume/fakes/app";
import { FakeDevice } from "@cotalume/fakes/device";
import { balanceSlip, buildSlipPreview } from "@cotalume/fakes/fixtures/slips";
import { lastItems, nextItem, overdueItems } from "@cotalume/fakes/fixtures/statement";
import { member } from "@cotalume/fakes/fixtures/users";
import { screen } from "@testing-library/react-native";

const ISSUE_BALANCE_LABEL = "Gerar boleto de R$ 293.443,31";

async function openForm(action, preview = buildSlipPreview()) {
  const device = new FakeDevice(member);
  device.api.setResponse("previewSlip", preview);
  device.api.setResponse("issueSlip", balanceSlip);
  await renderApp(device);
  await pressControl(/Grupo 2087/);
  await pressControl(action);
  return device;
}

function getIssueRequests(device) {
  return device.api.getRequests("issueSlip").map((request) => request.body);
}

describe("the payoff form", () => {
  test("itemizes the late charges of each installment", async () => {
    await openForm("Quitar");

    await pressControl("Ver encargos por parcela");

    expect(screen.getByText("15/11 · 54 dias de atraso Multa R$ 33,33 · Juros R$ 30,00")).toBeOnTheScreen();
  });

  test("says that paying off does not release the credit", async () => {
    await openForm("Quitar");

    expect(await screen.findByText(/Quitar não libera a carta de crédito/)).toBeOnTheScreen();
  });

  test.each([
    [{ replacedSlips: [balanceSlip] }, /substitui o de R\$ 293.443,31/],
    [{ clearingSlips: [balanceSlip] }, /aguarde a compensação/],
    [{ isDirectDebitActive: true }, /está em débito automático/],
  ])("warns of a double payment (%#)", async (overrides, expectedText) => {
    await openForm("Quitar", { ...buildSlipPreview(), ...overrides });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test("opens the issued slip", async () => {
    await openForm("Quitar");

    await pressControl(ISSUE_BALANCE_LABEL);

    expect(await screen.findByText("Vence segunda-feira, 11 de janeiro")).toBeOnTheScreen();
  });

  test("sends one request for a double tap", async () => {
    const device = await openForm("Quitar");
    device.api.setHandler("issueSlip", () => new Promise(() => undefined));

    await pressControl(ISSUE_BALANCE_LABEL);
    await pressControl(ISSUE_BALANCE_LABEL);

    expect(getIssueRequests(device)).toHaveLength(1);
  });

  test("retries with the same idempotency key after a timeout", async () => {
    const device = await openForm("Quitar");
    device.api.setTimeout("issueSlip");
    await pressControl(ISSUE_BALANCE_LABEL);
    await screen.findByText(/demorou mais de 15 segundos/);

    await pressControl(ISSUE_BALANCE_LABEL);

    const [firstRequest, secondRequest] = getIssueRequests(device);
    expect(secondRequest).toEqual(firstRequest);
  });

  test("asks to confirm a total that has changed", async () => {
    const device = await openForm("Quitar");
    await screen.findByRole("button", { name: ISSUE_BALANCE_LABEL });
    device.api.setError("issueSlip", 409, "slip_amount_changed");
    device.api.setResponse("previewSlip", buildSlipPreview({ amount: 293_444_43 }));

    await pressControl(ISSUE_BALANCE_LABEL);

    expect(await screen.findByRole("button", { name: "Gerar boleto de R$ 293.444,43" })).toBeOnTheScreen();
    expect(screen.getByText(/O total mudou/)).toBeOnTheScreen();
  });
});

describe("the installment form", () => {
  const preview = buildSlipPreview({ items: [...overdueItems, nextItem] });

  test("starts with the overdue installments selected", async () => {
    const device = await openForm("Pagar", preview);

    await pressControl("Gerar boleto de R$ 3.443,33");

    expect(getIssueRequests(device)[0].selection.installmentIds).toEqual(["installment-5", "installment-6"]);
  });

  test("starts with the next installment selected when none is overdue", async () => {
    await openForm("Pagar", buildSlipPreview({ items: [nextItem] }));

    expect(await screen.findByRole("checkbox", { name: /Parcela 7/ })).toBeChecked();
  });

  test("adds a selected installment to the total", async () => {
    await openForm("Pagar", preview);

    await pressControl(/Parcela 7/, "checkbox");

    expect(await screen.findByRole("button", { name: "Gerar boleto de R$ 5.110,00" })).toBeOnTheScreen();
  });

  test("cannot be submitted with nothing selected", async () => {
    await openForm("Pagar", buildSlipPreview({ items: [nextItem] }));

    await pressControl(/Parcela 7/, "checkbox");

    expect(screen.getByRole("button", { name: "Selecione uma parcela" })).toBeDisabled();
  });

  test("expects the total that the member saw", async () => {
    const device = await openForm("Pagar", preview);

    await pressControl("Gerar boleto de R$ 3.443,33");

    expect(getIssueRequests(device)[0].expectedAmount).toBe(3_443_33);
  });
});

describe("the anticipation form", () => {
  test("covers installments from the last one backwards", async () => {
    const device = await openForm("Antecipar", buildSlipPreview({ items: [nextItem, ...lastItems] }));

    await pressControl("Aumentar");
    await pressControl("Gerar boleto de R$ 3.332,74");

    expect(getIssueRequests(device)[0].selection).toEqual({ type: "anticipation", installmentCount: 2 });
  });

  test("shows the new end date", async () => {
    await openForm("Antecipar", buildSlipPreview({ items: lastItems.slice(1), newEndDate: "2041-05-15" }));

    expect(await screen.findByText("15/05/2041")).toBeOnTheScreen();
  });

  test("explains when there is nothing to anticipate", async () => {
    const device = await openForm("Quitar");
    device.api.setError("previewSlip", 409, "nothing_to_pay");

    await pressControl("Antecipação", "tab");

    expect(await screen.findByText("Nada a pagar aqui")).toBeOnTheScreen();
  });
});
