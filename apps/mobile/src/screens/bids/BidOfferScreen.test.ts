import { fillField, flushTimers, pressControl, renderApp, restartApp, setOnline } from "@cotalume/fakes/app";
import { FakeDevice } from "@cotalume/fakes/device";
import { onlineAssembly } from "@cotalume/fakes/fixtures/assemblies";
import { buildBidOffer, submittedBid } from "@cotalume/fakes/fixtures/bids";
import { buildStatement } from "@cotalume/fakes/fixtures/statement";
import { member } from "@cotalume/fakes/fixtures/users";
import { screen } from "@testing-library/react-native";

const PERCENT_LABEL = "Percentual do lance";
const SUBMIT_LABEL = /^Ofertar lance de/;
const submittedOffer = buildBidOffer({ submittedBid, blockingReason: "bid_already_submitted" });

async function startApp(offer, quotaOverrides) {
  const device = new FakeDevice(member);
  device.api.setResponse("getStatement", buildStatement(quotaOverrides));
  device.api.setResponse("getBidOffer", offer);
  device.api.setResponse("submitBid", submittedBid);
  await renderApp(device);
  return device;
}

async function navigateToOffer() {
  await pressControl(/Grupo 2087/);
  await pressControl(/^(Ofertar lance|Lances)$/);
  await flushTimers();
}

async function openOffer(offer = buildBidOffer(), quotaOverrides = {}) {
  const device = await startApp(offer, quotaOverrides);
  await navigateToOffer();
  return device;
}

async function openOfferAfterOfflineStart(offer) {
  const device = await startApp(offer);
  await screen.findByText("Minhas cotas");
  await flushTimers();
  await setOnline(device, false);
  await restartApp(device);
  await navigateToOffer();
}

async function submitPercent(text) {
  await fillField(PERCENT_LABEL, text);
  await pressControl("Revisar lance");
  await pressControl(SUBMIT_LABEL);
  await flushTimers();
}

function getSubmissions(device) {
  return device.api.getRequests("submitBid").map((request) => request.body);
}

describe("the form", () => {
  test("labels the cutoff with its time zone", async () => {
    await openOffer();

    expect(screen.getByText(/lances até 25\/01 às 18:00 \(horário de Brasília\)/)).toBeOnTheScreen();
  });

  test("shows the typed percent in reais", async () => {
    await openOffer();

    await fillField(PERCENT_LABEL, "12,5");

    expect(screen.getByText("R$ 31.250,00")).toBeOnTheScreen();
  });

  test("fills in the maximum from its quick choice", async () => {
    await openOffer();

    await pressControl("Máximo", "radio");

    expect(screen.getByLabelText(PERCENT_LABEL)).toHaveDisplayValue("70,00");
  });

  test("has no quick choice above the maximum", async () => {
    await openOffer(buildBidOffer({ maxPercent: "49.99" }));

    expect(screen.getAllByRole("radio", { name: /%/ })).toHaveLength(2);
  });

  test("does not ask to confirm a percent above the maximum", async () => {
    await openOffer();

    await fillField(PERCENT_LABEL, "75");
    await pressControl("Revisar lance");

    expect(screen.getByText(/máximo de 70,00%/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: SUBMIT_LABEL })).toBeNull();
  });

  test("asks before discarding a typed percent", async () => {
    await openOffer();
    await fillField(PERCENT_LABEL, "25");

    await pressControl("Voltar");

    expect(await screen.findByText("Descartar as alterações?")).toBeOnTheScreen();
  });
});

describe("the chart", () => {
  test("names the winning percents for screen readers", async () => {
    await openOffer();

    expect(screen.getByLabelText(/dezembro 41,00% e janeiro 43,50%/)).toBeOnTheScreen();
  });

  test("marks the chosen percent", async () => {
    await openOffer();

    await pressControl("25%", "radio");

    expect(screen.getByText(/A linha marca o seu lance/)).toBeOnTheScreen();
  });

  test("explains a group without winning bids", async () => {
    await openOffer({ ...buildBidOffer(), winningPercents: [] });

    expect(screen.getByText("Ainda sem histórico")).toBeOnTheScreen();
  });
});

describe("a submission", () => {
  test.each(["12,5", "12.5"])("sends %p as 12.50 for the assembly on screen", async (text) => {
    const device = await openOffer();

    await submitPercent(text);

    expect(getSubmissions(device)).toMatchObject([{ percent: "12.50", assemblyId: onlineAssembly.id }]);
  });

  test("ends in a receipt with the protocol and the server time", async () => {
    const device = await openOffer();
    device.api.setResponse("getBidOffer", submittedOffer);

    await submitPercent("25");

    expect(await screen.findByText("2087-342-0001")).toBeOnTheScreen();
    expect(screen.getByText("08/01/2027 às 11:58")).toBeOnTheScreen();
  });

  test("ends in the receipt although its response was lost", async () => {
    const device = await openOffer();
    device.api.setTimeout("submitBid");
    device.api.setResponse("getBidOffer", submittedOffer);

    await submitPercent("25");

    expect(await screen.findByText("2087-342-0001")).toBeOnTheScreen();
    expect(screen.queryByText(/demorou mais de 15 segundos/)).toBeNull();
  });

  test("is retried with the same idempotency key", async () => {
    const device = await openOffer();
    device.api.setTimeout("submitBid");
    await submitPercent("25");

    await pressControl(SUBMIT_LABEL);
    await flushTimers();

    const [firstSubmission, retry] = getSubmissions(device);
    expect(retry).toEqual(firstSubmission);
  });

  test("of another percent has a new idempotency key", async () => {
    const device = await openOffer();
    device.api.setTimeout("submitBid");
    await submitPercent("25");
    await pressControl("Alterar");

    await submitPercent("30");

    const [firstSubmission, secondSubmission] = getSubmissions(device);
    expect(secondSubmission.idempotencyKey).not.toBe(firstSubmission.idempotencyKey);
  });

  test("is sent once for a double tap", async () => {
    const device = await openOffer();
    device.api.setHandler("submitBid", () => new Promise(() => undefined));

    await submitPercent("25");
    await pressControl(SUBMIT_LABEL);

    expect(getSubmissions(device)).toHaveLength(1);
  });

  test("refused by the server's clock explains the cutoff", async () => {
    const device = await openOffer();
    device.api.setError("submitBid", 409, "bid_cutoff_passed");
    device.api.setResponse("getBidOffer", buildBidOffer({ blockingReason: "bid_cutoff_passed" }));

    await submitPercent("25");

    expect(await screen.findByText("Lances encerrados")).toBeOnTheScreen();
  });
});

describe("a submitted bid", () => {
  test("can be replaced after its cancellation", async () => {
    const device = await openOffer(submittedOffer);
    device.api.setResponse("cancelBid", { ...submittedBid, status: "cancelled" });
    device.api.setResponse("getBidOffer", buildBidOffer());

    await pressControl("Cancelar lance");
    await pressControl("Sim, cancelar");

    expect(await screen.findByLabelText(PERCENT_LABEL)).toBeOnTheScreen();
  });

  test("shows why its cancellation was refused", async () => {
    const device = await openOffer(submittedOffer);
    device.api.setError("cancelBid", 409, "bid_cutoff_passed");

    await pressControl("Cancelar lance");
    await pressControl("Sim, cancelar");

    expect(await screen.findByRole("alert", { name: /limite para ofertar ou cancelar/ })).toBeOnTheScreen();
  });

  test("closes the confirmation once the server reports the cutoff", async () => {
    const device = await openOffer(submittedOffer);
    device.api.setError("cancelBid", 409, "bid_cutoff_passed");
    device.api.setResponse("getBidOffer", buildBidOffer({ submittedBid: { ...submittedBid, isCancellable: false } }));

    await pressControl("Cancelar lance");
    await pressControl("Sim, cancelar");

    expect(await screen.findByRole("alert", { name: /Seu lance concorre/ })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Sim, cancelar" })).toBeNull();
  });

  test("offers no cancellation after the cutoff", async () => {
    await openOffer(buildBidOffer({ submittedBid: { ...submittedBid, isCancellable: false } }));

    expect(screen.getByText(/O limite para cancelar já passou/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Cancelar lance" })).toBeNull();
  });
});

describe("a blocked quota", () => {
  test.each([
    ["bid_quota_overdue", /Só cotas em dia/],
    ["bid_quota_not_active", /Só cotas ativas/],
    ["bid_assembly_not_scheduled", /agendar a próxima assembleia/],
    ["bid_cutoff_passed", /nesta assembleia já passou/],
    ["bid_maximum_too_low", /menos de 1% do plano/],
  ])("explains %s", async (blockingReason, expectedText) => {
    await openOffer(buildBidOffer({ blockingReason }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("links to the slip of its overdue installments", async () => {
    await openOffer(buildBidOffer({ blockingReason: "bid_quota_overdue" }));

    await pressControl("Pagar parcelas");

    expect(await screen.findByRole("heading", { name: "Gerar boleto" })).toBeOnTheScreen();
  });

  test("says how its winning bid is paid", async () => {
    const offer = buildBidOffer({ blockingReason: "bid_quota_not_active" });

    await openOffer({ ...offer, bids: [{ ...submittedBid, status: "winner" }] }, { status: "contemplated" });

    expect(screen.getByText(/Seu lance foi contemplado/)).toBeOnTheScreen();
  });
});

test("an earlier bid opens its receipt", async () => {
  await openOffer({ ...buildBidOffer(), bids: [{ ...submittedBid, status: "lost" }] });

  await pressControl(/Não contemplado/);

  expect(await screen.findByText("2087-342-0001")).toBeOnTheScreen();
});

describe("after a cold start with no connection", () => {
  test.each([
    ["Revisar lance", buildBidOffer()],
    ["Cancelar lance", submittedOffer],
  ])("%p is disabled with the reason", async (name, offer) => {
    await openOfferAfterOfflineStart(offer);

    expect(screen.getByRole("button", { name })).toBeDisabled();
    expect(screen.getByText(/Conecte-se para ofertar ou cancelar lances/)).toBeOnTheScreen();
  });
});
