import { MAX_CACHE_LENGTH, selectPersistedEntries } from "./offlineCache";

test("omits queries that are not for offline use", () => {
  expect(selectPersistedEntries({ preview: { endpointName: "previewSlip", data: {} } })).toEqual({});
});

test("keeps the last data of a query that is being refetched", () => {
  const entries = selectPersistedEntries({ statement: { endpointName: "getStatement", status: "pending", data: {} } });

  expect(entries.statement.status).toBe("fulfilled");
});

test("omits the largest entries past the size limit", () => {
  const entries = selectPersistedEntries({
    installments: { endpointName: "listInstallments", data: "x".repeat(MAX_CACHE_LENGTH) },
    statement: { endpointName: "getStatement", data: {} },
  });

  expect(Object.keys(entries)).toEqual(["statement"]);
});
