import { FakeApiError } from "@cotalume/fakes/api";
import { flushTimers, pressControl, renderApp, restartApp, setAppState, setOnline } from "@cotalume/fakes/app";
import { buildSale, photoBytes, saleClient, uploadedDocument } from "@cotalume/fakes/fixtures/sales";
import { buildTokens, seller } from "@cotalume/fakes/fixtures/users";
import { acceptSales, createSellerDevice, loadStoredSales, storeLocalSale } from "@cotalume/fakes/sales";
import { act, screen } from "@testing-library/react-native";

import { UPLOAD_STALL_TIMEOUT_MS } from "../api/uploadAdapter";

const [FRONT_ID, PROOF_ID] = ["sale-id-id_front", "sale-id-address_proof"];

const createPendingPromise = () => new Promise(() => undefined);
const advanceTime = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const listRequestIds = (device, operationId) => device.api.getRequests(operationId).map(({ body }) => body.id);

async function startWithQueuedSale(arrangeDevice = () => undefined) {
  const device = createSellerDevice();
  await storeLocalSale(device);
  await arrangeDevice(device);
  await renderApp(device);
  await flushTimers();
  return device;
}

function interceptUpload(device, documentId, handler) {
  device.api.setHandler("uploadDocument", ({ body }) => (body.id === documentId ? handler() : uploadedDocument));
}

async function expectNoStoredSales(device) {
  expect(device.fileStorage.files.size).toBe(0);
  expect(device.temporaryFiles.files.size).toBe(0);
  expect(await loadStoredSales(device)).toEqual([]);
}

describe("at start-up", () => {
  test("uploads each document decrypted", async () => {
    const device = await startWithQueuedSale();

    expect(device.api.getRequests("uploadDocument").map(({ body }) => body)).toEqual([
      { id: FRONT_ID, kind: "id_front", file: photoBytes },
      { id: PROOF_ID, kind: "address_proof", file: photoBytes },
    ]);
  });

  test("posts the sale once", async () => {
    const device = await startWithQueuedSale();

    expect(device.api.getRequests("submitSale").map(({ body }) => body)).toEqual([
      {
        id: "sale-id",
        reservationId: "reservation-204",
        quotaIds: ["quota-204"],
        documentIds: [FRONT_ID, PROOF_ID],
        client: saleClient,
        acceptedAt: "2027-01-08T14:30:00.000Z",
      },
    ]);
  });

  test("starts no upload while the phone is offline", async () => {
    const device = await startWithQueuedSale((device) => setOnline(device, false));

    expect(device.uploads.uploadFile).not.toHaveBeenCalled();
  });

  test("sends sales in the order of queueing, and no draft", async () => {
    const device = await startWithQueuedSale(async (device) => {
      await storeLocalSale(device, { id: "third", queueIndex: 2 });
      await storeLocalSale(device, { id: "draft", status: "draft" });
      await storeLocalSale(device, { id: "second", queueIndex: 1 });
    });

    expect(listRequestIds(device, "submitSale")).toEqual(["sale-id", "second", "third"]);
  });
});

test.each([
  [
    "the first upload",
    (device) => interceptUpload(device, FRONT_ID, createPendingPromise),
    [FRONT_ID, FRONT_ID, PROOF_ID],
    1,
  ],
  [
    "the second upload",
    (device) => interceptUpload(device, PROOF_ID, createPendingPromise),
    [FRONT_ID, PROOF_ID, PROOF_ID],
    1,
  ],
  [
    "the write that follows an upload",
    (device) => interceptUpload(device, PROOF_ID, () => void (device.storage.setItem = createPendingPromise)),
    [FRONT_ID, PROOF_ID, PROOF_ID],
    1,
  ],
  [
    "the sale's request",
    (device) => device.api.setHandler("submitSale", createPendingPromise),
    [FRONT_ID, PROOF_ID],
    2,
  ],
  [
    "the deletion of the row",
    (device) => void (device.storage.removeItem = createPendingPromise),
    [FRONT_ID, PROOF_ID],
    2,
  ],
  [
    "the deletion of the files",
    (device) => void (device.fileStorage.deleteFile = createPendingPromise),
    [FRONT_ID, PROOF_ID],
    1,
  ],
])("a restart during %s repeats only that step", async (_name, stallStep, expectedUploadIds, expectedPostCount) => {
  const device = await startWithQueuedSale(stallStep);
  acceptSales(device);

  await restartApp(device);
  await flushTimers();

  expect(listRequestIds(device, "uploadDocument")).toEqual(expectedUploadIds);
  expect(listRequestIds(device, "submitSale")).toEqual(Array(expectedPostCount).fill("sale-id"));
  await expectNoStoredSales(device);
});

test.each([
  ["the first upload", (device) => device.api.setTimeout("uploadDocument"), [FRONT_ID, FRONT_ID, PROOF_ID], 1],
  [
    "the second upload",
    (device) => interceptUpload(device, PROOF_ID, () => Promise.reject(new Error("connection reset"))),
    [FRONT_ID, PROOF_ID, PROOF_ID],
    1,
  ],
  ["the sale", (device) => device.api.setTimeout("submitSale"), [FRONT_ID, PROOF_ID], 2],
])(
  "a lost response to %s is retried with the same id",
  async (_name, dropResponse, expectedUploadIds, expectedPostCount) => {
    const device = await startWithQueuedSale(dropResponse);
    acceptSales(device);

    await advanceTime(5_000);
    await flushTimers();

    expect(listRequestIds(device, "uploadDocument")).toEqual(expectedUploadIds);
    expect(listRequestIds(device, "submitSale")).toEqual(Array(expectedPostCount).fill("sale-id"));
    await expectNoStoredSales(device);
  },
);

describe("a sale stays queued, and holds back later ones, after", () => {
  test.each([
    ["a timeout", ({ api }) => api.setTimeout("submitSale")],
    ["a 408", ({ api }) => api.setError("submitSale", 408, "bad_request")],
    ["a 429", ({ api }) => api.setError("submitSale", 429, "rate_limited")],
    ["a 500", ({ api }) => api.setError("submitSale", 500, "internal_error")],
    ["a 507 for a document", ({ api }) => api.setError("uploadDocument", 507, "document_storage_full")],
    ["a proxy's 404", ({ api }) => api.setError("submitSale", 404, "internal_error")],
    ["a response that is not the sale", ({ api }) => api.setResponse("submitSale", "<html>")],
    [
      "a 401 that ends the session",
      ({ api }) => {
        api.setError("submitSale", 401, "invalid_session");
        api.setError("refreshSession", 401, "invalid_session");
      },
    ],
  ])("%s", async (_name, arrangeFailure) => {
    const device = await startWithQueuedSale(async (device) => {
      await storeLocalSale(device, { id: "second", queueIndex: 1 });
      arrangeFailure(device);
    });

    expect(await loadStoredSales(device)).toMatchObject([{ status: "pending_sync" }, { status: "pending_sync" }]);
    expect(device.fileStorage.files.size).toBe(4);
    expect(listRequestIds(device, "uploadDocument")).not.toContain("second-id_front");
  });
});

describe("when the server's document disk is full", () => {
  const rejectSecondUpload = (device) =>
    interceptUpload(device, PROOF_ID, () => Promise.reject(new FakeApiError(507, "document_storage_full")));

  test("the sale gives the reason", async () => {
    await startWithQueuedSale(rejectSecondUpload);

    await pressControl("Aguardando envio: 1");
    await pressControl(/Joana Prado/);

    expect(await screen.findByText(/não consegue receber documentos agora/)).toBeOnTheScreen();
  });

  test("the sale is sent once the disk has space", async () => {
    const device = await startWithQueuedSale(rejectSecondUpload);
    acceptSales(device);

    await advanceTime(5_000);
    await flushTimers();

    expect(listRequestIds(device, "uploadDocument")).toEqual([FRONT_ID, PROOF_ID, PROOF_ID]);
    expect(listRequestIds(device, "submitSale")).toEqual(["sale-id"]);
  });
});

describe("a refused sale", () => {
  test.each([
    ["submitSale", 409, "reservation_not_active", { step: "reservation", acceptedAt: null }],
    ["submitSale", 409, "quotas_not_reserved", { step: "reservation", acceptedAt: null }],
    ["submitSale", 409, "group_not_open", { step: "reservation", acceptedAt: null }],
    ["submitSale", 404, "reservation_not_found", { step: "reservation", acceptedAt: null }],
    ["submitSale", 422, "required_documents_missing", { step: "documents" }],
    ["submitSale", 422, "validation_failed", { step: "client" }],
    ["submitSale", 422, "invalid_acceptance_time", { step: "review", acceptedAt: null }],
    ["submitSale", 422, "documents_unavailable", { step: "review", acceptedAt: "2027-01-08T14:30:00.000Z" }],
    ["uploadDocument", 413, "internal_error", { step: "documents" }],
    ["uploadDocument", 415, "unsupported_document_type", { step: "documents" }],
  ])("becomes a draft after %s answers %i %s", async (operationId, status, code, expectedDraft) => {
    const device = await startWithQueuedSale(({ api }) => api.setError(operationId, status, code));

    const documents = [{ isUploaded: false }, { isUploaded: false }];
    expect(await loadStoredSales(device)).toMatchObject([
      { status: "draft", client: saleClient, documents, refusal: { code }, ...expectedDraft },
    ]);
  });

  test("names a document that cannot be read", async () => {
    const device = await startWithQueuedSale(({ fileStorage }) => fileStorage.files.clear());

    expect(await loadStoredSales(device)).toMatchObject([
      { status: "draft", refusal: { code: "document_unreadable", documentId: FRONT_ID } },
    ]);
  });

  test("does not block the queue", async () => {
    const device = await startWithQueuedSale(async (device) => {
      await storeLocalSale(device, { id: "second", queueIndex: 1 });
      device.api.setError("submitSale", 409, "reservation_not_active");
    });

    expect(listRequestIds(device, "submitSale")).toEqual(["sale-id", "second"]);
  });
});

describe("after a failure", () => {
  const startWithFailure = () => startWithQueuedSale(({ api }) => api.setTimeout("submitSale"));

  async function countAttemptsAfterDelays(device, delays) {
    const attemptCounts = [];
    for (const delay of delays) {
      await advanceTime(delay);
      await advanceTime(0);
      attemptCounts.push(device.api.getRequests("submitSale").length);
    }
    return attemptCounts;
  }

  test("the delay doubles", async () => {
    const device = await startWithFailure();

    const attemptCounts = await countAttemptsAfterDelays(device, [5_000, 9_000, 1_000, 19_000, 1_000]);

    expect(attemptCounts).toEqual([2, 2, 3, 3, 4]);
  });

  test("the delay stops growing at 5 minutes", async () => {
    const device = await startWithFailure();
    const warmUpCounts = await countAttemptsAfterDelays(device, Array(7).fill(300_000));

    const attemptCounts = await countAttemptsAfterDelays(device, Array(3).fill(300_000));

    expect(attemptCounts.map((count) => count - warmUpCounts.at(-1))).toEqual([1, 2, 3]);
  });

  test.each([
    ["reconnecting", (device) => setOnline(device, false).then(() => setOnline(device, true))],
    ["foregrounding", () => setAppState("active")],
    [
      "the seller's request",
      async () => {
        await pressControl("Aguardando envio: 1");
        await pressControl(/Joana Prado/);
        await pressControl("Enviar agora");
      },
    ],
  ])("%s ends the delay", async (_name, triggerEvent) => {
    const device = await startWithFailure();

    await triggerEvent(device);
    await flushTimers();

    expect(device.api.getRequests("submitSale")).toHaveLength(2);
  });
});

describe("an upload", () => {
  const startStalledUpload = () =>
    startWithQueuedSale((device) => interceptUpload(device, PROOF_ID, createPendingPromise));

  test("shows the progress of the whole sale", async () => {
    const device = await startStalledUpload();
    await pressControl("Vendas", "tab");

    await act(() => device.uploads.uploadFile.mock.lastCall[0].onProgress(0.5));

    expect(await screen.findByText("Enviando · 75%")).toBeOnTheScreen();
  });

  test("is aborted when it stalls", async () => {
    const [{ signal }] = (await startStalledUpload()).uploads.uploadFile.mock.lastCall;

    await advanceTime(UPLOAD_STALL_TIMEOUT_MS);

    expect(signal.aborted).toBe(true);
  });

  test("continues for as long as it progresses", async () => {
    const [{ signal, onProgress }] = (await startStalledUpload()).uploads.uploadFile.mock.lastCall;

    for (const fraction of [0.2, 0.4, 0.6]) {
      await act(() => onProgress(fraction));
      await advanceTime(UPLOAD_STALL_TIMEOUT_MS - 1);
    }

    expect(signal.aborted).toBe(false);
  });

  test("is repeated with a refreshed token after a 401", async () => {
    const newTokens = buildTokens(seller, 2);

    const device = await startWithQueuedSale(({ api }) => {
      api.setResponse("refreshSession", newTokens);
      api.setHandler("uploadDocument", ({ authorization }) =>
        authorization === `Bearer ${newTokens.accessToken}`
          ? uploadedDocument
          : Promise.reject(new FakeApiError(401, "invalid_session")),
      );
    });

    expect(listRequestIds(device, "submitSale")).toEqual(["sale-id"]);
  });
});

describe("when connectivity is lost right after the acknowledgement", () => {
  function disconnectAfterAcknowledgement(device) {
    device.api.setHandler("submitSale", async () => {
      await new Promise((resolve) => setTimeout(resolve, 500));
      device.connectivity.setOnline(false);
      return buildSale();
    });
  }

  test("the sale is listed as submitted", async () => {
    await startWithQueuedSale(disconnectAfterAcknowledgement);

    await pressControl("Vendas", "tab");

    expect(await screen.findByRole("button", { name: /Joana Prado.*Enviada/s })).toBeOnTheScreen();
  });

  test("the sale is still listed if the app is killed as soon as its row is deleted", async () => {
    const device = await startWithQueuedSale((device) => {
      disconnectAfterAcknowledgement(device);
      device.fileStorage.deleteFile = async () => void (device.storage.setItem = createPendingPromise);
    });
    await restartApp(device);

    await pressControl("Vendas", "tab");

    expect(await screen.findByRole("button", { name: /Joana Prado.*Enviada/s })).toBeOnTheScreen();
  });

  test("its quota cannot be sold again", async () => {
    await startWithQueuedSale(disconnectAfterAcknowledgement);

    await pressControl("Nova venda");

    await screen.findByRole("checkbox", { name: "Cota 205" });
    expect(screen.queryByRole("checkbox", { name: "Cota 204" })).not.toBeOnTheScreen();
  });
});
