import {
  fillField,
  flushTimers,
  pressControl,
  renderApp,
  restartApp,
  setAppState,
  setOnline,
} from "@cotalume/fakes/app";
import { buildPage } from "@cotalume/fakes/fixtures/pagination";
import { buildReservation } from "@cotalume/fakes/fixtures/reservations";
import { photoBytes, saleClient } from "@cotalume/fakes/fixtures/sales";
import { acceptSales, createSellerDevice, loadStoredSales, storeLocalSale } from "@cotalume/fakes/sales";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import * as masks from "../../../lib/masks";

async function continueToStep(step) {
  await pressControl("Continuar");
  await screen.findByText(`Etapa ${step} de 5`);
}

async function fillClient() {
  const { name, cpf, phone, address } = saleClient;
  const values = {
    "Nome completo": name,
    CPF: cpf,
    "E-mail": "Joana@Example.com ",
    Telefone: phone,
    CEP: address.cep,
    "Rua ou avenida": address.street,
    Número: address.number,
    Bairro: address.district,
    Cidade: address.city,
  };
  for (const [label, value] of Object.entries(values)) {
    await fillField(label, value);
  }
  await pressControl("UF");
  await pressControl("GO", "radio");
}

async function signAndSubmit() {
  await pressControl(/leu e aceita/, "checkbox");
  await pressControl(/^Enviar venda|^Concluir/);
  await flushTimers();
}

const STEP_ACTIONS = [
  async () => {
    await pressControl("Nova venda");
    await pressControl("Cota 206", "checkbox");
    await continueToStep(2);
  },
  () => fillClient().then(() => continueToStep(3)),
  async () => {
    for (const button of screen.getAllByRole("button", { name: "Fotografar" })) {
      await fireEvent.press(button);
      await flushTimers();
    }
    await continueToStep(4);
  },
  () => continueToStep(5),
  signAndSubmit,
];

async function resumeDraft() {
  await pressControl("Rascunhos: 1");
  await pressControl(/Grupo 1042.*Rascunho/s);
  await pressControl("Continuar a venda");
}

async function openDraft(overrides) {
  const device = createSellerDevice();
  await storeLocalSale(device, { status: "draft", ...overrides });
  await renderApp(device);
  await resumeDraft();
  return device;
}

test.each([1, 2, 3, 4, 5])(
  "an offline sale arrives whole after a restart that follows step %i",
  async (restartStep) => {
    const device = createSellerDevice();
    await renderApp(device);
    await flushTimers();
    await setOnline(device, false);

    for (const completeStep of STEP_ACTIONS.slice(0, restartStep)) {
      await completeStep();
    }
    await restartApp(device);
    for (const completeStep of restartStep < 5 ? [resumeDraft, ...STEP_ACTIONS.slice(restartStep)] : []) {
      await completeStep();
    }
    await setOnline(device, true);
    await flushTimers();

    const uploads = device.api.getRequests("uploadDocument").map(({ body }) => body);
    expect(uploads).toMatchObject([
      { kind: "id_front", file: photoBytes },
      { kind: "address_proof", file: photoBytes },
    ]);
    expect(device.api.getRequests("submitSale")).toMatchObject([
      { body: { quotaIds: ["quota-204", "quota-205"], client: saleClient, documentIds: uploads.map(({ id }) => id) } },
    ]);
  },
);

describe("the reservation step", () => {
  test.each(["draft", "pending_sync"])("withholds a quota that a %s sale uses", async (status) => {
    const device = createSellerDevice();
    device.api.setTimeout("submitSale");
    await storeLocalSale(device, { status });
    await renderApp(device);

    await pressControl("Nova venda");

    expect(await screen.findByRole("checkbox", { name: "Cota 204", checked: false })).toBeDisabled();
  });

  test("leaves no draft when it is closed", async () => {
    const device = createSellerDevice();
    await renderApp(device);
    await pressControl("Nova venda");

    await pressControl("Fechar");

    expect(await loadStoredSales(device)).toEqual([]);
  });

  test("warns of a cached reservation that is past its expiry", async () => {
    const device = createSellerDevice();
    device.api.setResponse(
      "listReservations",
      buildPage([buildReservation([204], { expiresAt: "2027-01-08T14:00:00Z" })]),
    );
    await renderApp(device);

    await pressControl("Nova venda");

    expect(await screen.findByText(/O prazo desta reserva passou/)).toBeOnTheScreen();
  });
});

describe("the client step", () => {
  test.each([
    ["CPF", "111.111.111-11", "CPF inválido. Confira os 11 dígitos."],
    ["CEP", "7590102", "O CEP tem 8 dígitos."],
    ["E-mail", "joana@", "Digite um e-mail válido."],
  ])("refuses the %s %s", async (label, value, expectedMessage) => {
    await openDraft({ step: "client" });

    await fillField(label, value);
    await pressControl("Continuar");

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test("keeps half-typed text through a restart", async () => {
    const device = await openDraft({ step: "client" });
    await fillField("CPF", "3905");
    await flushTimers();

    await restartApp(device);
    await resumeDraft();

    expect(await screen.findByLabelText("CPF")).toHaveDisplayValue("390.5");
  });

  test("saves the last key when the wizard is closed at once", async () => {
    const device = await openDraft({ step: "client" });
    await fillField("Cidade", "Jataí");

    await pressControl("Fechar");
    await flushTimers();

    expect(await loadStoredSales(device)).toMatchObject([{ client: { address: { city: "Jataí" } } }]);
  });

  test("saves the last key when the app goes to the background", async () => {
    const device = await openDraft({ step: "client" });
    await fillField("Cidade", "Jataí");

    await setAppState("background");

    expect(await loadStoredSales(device)).toMatchObject([{ client: { address: { city: "Jataí" } } }]);
  });

  test("renders no other field for a key or for the save that follows", async () => {
    const device = createSellerDevice();
    const formatCep = jest.spyOn(masks, "formatCep");
    await renderApp(device);
    await STEP_ACTIONS[0]();
    await flushTimers();
    const initialRenderCount = formatCep.mock.calls.length;

    for (const text of ["J", "Jo", "Joa"]) {
      await fillField("Nome completo", text);
      await flushTimers();
    }

    expect(initialRenderCount).toBeGreaterThan(0);
    expect(formatCep).toHaveBeenCalledTimes(initialRenderCount);
    expect(await loadStoredSales(device)).toMatchObject([{ client: { name: "Joa" } }]);
  });

  test("asks before closing when a save has failed", async () => {
    const device = await openDraft({ step: "client" });
    await flushTimers();
    jest.spyOn(device.storage, "setItem").mockRejectedValueOnce(new Error("disk is full"));
    await fillField("Cidade", "Jataí");
    await screen.findByText("Não salvo");

    await pressControl("Fechar");

    expect(await screen.findByText("Descartar as alterações?")).toBeOnTheScreen();
  });
});

test("Android's back button opens the previous step", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  await openDraft({ step: "payment" });

  await act(() => addListener.mock.lastCall[1]());

  expect(await screen.findByText("Documentos de Joana")).toBeOnTheScreen();
});

test("the payment step totals the first installments of the chosen quotas", async () => {
  await openDraft({ step: "reservation" });

  await pressControl("Cota 205", "checkbox");
  for (const step of [2, 3, 4]) {
    await continueToStep(step);
  }

  expect(screen.getByText("R$ 3.146,66")).toBeOnTheScreen();
});

describe("the signature", () => {
  test("is required", async () => {
    await openDraft({ acceptedAt: null });

    expect(await screen.findByRole("button", { name: "Falta o aceite" })).toBeDisabled();
  });

  test("is withdrawn by a change to the client's data", async () => {
    const device = await openDraft({ step: "client" });

    await fillField("Nome completo", "Maria Prado");
    await flushTimers();

    expect(await loadStoredSales(device)).toMatchObject([{ acceptedAt: null }]);
  });

  test("outlives a visit to earlier steps that changes nothing", async () => {
    const device = await openDraft({ step: "reservation" });

    await continueToStep(2);
    await continueToStep(3);

    expect(await loadStoredSales(device)).toMatchObject([{ acceptedAt: "2027-01-08T14:30:00.000Z" }]);
  });
});

test("reserving again submits the same draft with the new reservation", async () => {
  const device = createSellerDevice();
  const newReservation = buildReservation([198]);
  await storeLocalSale(device);
  device.api.setError("submitSale", 409, "reservation_not_active");
  device.api.setResponse("listReservations", buildPage([]));
  device.api.setResponse("reserveQuotas", newReservation);
  await renderApp(device);
  await pressControl("Ver a venda");
  acceptSales(device);
  device.api.setResponse("listReservations", buildPage([newReservation]));

  await pressControl("Reservar de novo");
  await pressControl("Reservar 1 cota");
  for (const step of [2, 3, 4, 5]) {
    await continueToStep(step);
  }
  await signAndSubmit();

  expect(device.api.getRequests("submitSale")[1].body).toMatchObject({
    id: "sale-id",
    reservationId: newReservation.id,
    quotaIds: ["quota-198"],
    documentIds: ["sale-id-id_front", "sale-id-address_proof"],
    client: saleClient,
  });
});
