import { FakeApiError } from "@cotalume/fakes/api";
import { FakeDevice } from "@cotalume/fakes/device";
import { buildTokens, member, seller } from "@cotalume/fakes/fixtures/users";

import { ApiClient, SessionEndedError, TOKENS_STORAGE_KEY } from "./client";
import { toApiError } from "./errors";

const refreshedTokens = buildTokens(member, 2);

async function createClientWithExpiredToken() {
  const device = new FakeDevice(member);
  device.api.setResponse("refreshSession", refreshedTokens);
  device.api.setHandler("getUser", ({ authorization }) => {
    if (authorization !== `Bearer ${refreshedTokens.accessToken}`) {
      throw new FakeApiError(401, "invalid_session");
    }
    return member;
  });
  const onSessionRevoked = jest.fn();
  const client = new ApiClient(device.server, device.secureStorage, onSessionRevoked);
  await client.restoreSession();
  return { device, client, onSessionRevoked };
}

test("refreshes an expired token and repeats the request", async () => {
  const { client } = await createClientWithExpiredToken();

  await expect(client.sendRequest({ url: "/me" })).resolves.toEqual(member);
});

test("runs one refresh for concurrent requests", async () => {
  const { device, client } = await createClientWithExpiredToken();

  await Promise.all([client.sendRequest({ url: "/me" }), client.sendRequest({ url: "/me" })]);

  expect(device.api.getRequests("refreshSession")).toHaveLength(1);
});

test("does not refresh again for a 401 that arrives after the refresh", async () => {
  const { device, client } = await createClientWithExpiredToken();
  const respondLate = () => client.refreshTokens().then(() => Promise.reject(new FakeApiError(401, "invalid_session")));
  device.api.setHandler("getUser", jest.fn().mockImplementationOnce(respondLate).mockReturnValue(member));

  await client.sendRequest({ url: "/me" });

  expect(device.api.getRequests("refreshSession")).toHaveLength(1);
});

test("stores the rotated refresh token", async () => {
  const { device, client } = await createClientWithExpiredToken();

  await client.refreshTokens();

  expect(await device.secureStorage.getItem(TOKENS_STORAGE_KEY)).toContain(refreshedTokens.refreshToken);
});

test("keeps the session when a refresh times out", async () => {
  const { device, client, onSessionRevoked } = await createClientWithExpiredToken();
  device.api.setTimeout("refreshSession");

  const error = await client.sendRequest({ url: "/me" }).catch(toApiError);

  expect(error.code).toBe("timeout");
  expect(onSessionRevoked).not.toHaveBeenCalled();
});

test.each([
  ["a response", () => undefined],
  ["an error response", (api) => api.setError("getStatement", 403, "role_required")],
])("discards %s that arrives after the session ended", async (_name, arrangeResponse) => {
  const { device, client } = await createClientWithExpiredToken();
  arrangeResponse(device.api);
  const request = client.sendRequest({ url: "/quotas" });

  void client.endSession();

  await expect(request).rejects.toBeInstanceOf(SessionEndedError);
});

test("does not store tokens whose refresh finishes after sign-out", async () => {
  const { device, client } = await createClientWithExpiredToken();

  await Promise.allSettled([client.refreshTokens(), client.endSession()]);

  expect(await device.secureStorage.getItem(TOKENS_STORAGE_KEY)).toBeNull();
});

test("keeps the tokens of a sign-in that overlaps a sign-out", async () => {
  const { client } = await createClientWithExpiredToken();

  await Promise.all([client.endSession(), client.startSession(buildTokens(seller))]);

  expect(await client.restoreSession()).toEqual(seller);
});

test("sends no request of a bound function in a later session", async () => {
  const { client } = await createClientWithExpiredToken();
  const sendRequest = client.bindToSession();
  await client.endSession();
  await client.startSession(buildTokens(seller));

  await expect(sendRequest({ url: "/quotas" })).rejects.toBeInstanceOf(SessionEndedError);
});

describe("a revocation", () => {
  test.each([
    ["is not repeated after it succeeds", (api) => api.setResponse("signOut", undefined), 1],
    ["is not repeated after a 401", (api) => api.setError("signOut", 401, "invalid_session"), 1],
    ["is repeated after a 500", (api) => api.setError("signOut", 500, "internal_error"), 2],
    ["is repeated after a timeout", (api) => api.setTimeout("signOut"), 2],
  ])("%s", async (_name, arrangeResponse, expectedRequestCount) => {
    const { device, client } = await createClientWithExpiredToken();
    arrangeResponse(device.api);
    await client.endSession();
    await jest.runAllTimersAsync();

    await client.retryRevocations();

    expect(device.api.getRequests("signOut")).toHaveLength(expectedRequestCount);
  });

  test("stays pending when a later session ends", async () => {
    const { device, client } = await createClientWithExpiredToken();
    device.connectivity.setOnline(false);
    await client.endSession();
    await client.startSession(buildTokens(seller));
    await client.endSession();
    device.connectivity.setOnline(true);

    await client.retryRevocations();

    expect(device.api.getRequests("signOut").map(({ body }) => body.refreshToken)).toEqual([
      buildTokens(member).refreshToken,
      buildTokens(seller).refreshToken,
    ]);
  });
});

describe("when a revocation cannot be stored", () => {
  async function signOutWithFullDisk() {
    const { device, client } = await createClientWithExpiredToken();
    jest.spyOn(device.secureStorage, "setItem").mockRejectedValue(new Error("disk full"));
    await expect(client.endSession()).rejects.toThrow("disk full");
    return device;
  }

  test("the tokens are still deleted", async () => {
    const device = await signOutWithFullDisk();

    expect(await device.secureStorage.getItem(TOKENS_STORAGE_KEY)).toBeNull();
  });

  test("it is still sent", async () => {
    const device = await signOutWithFullDisk();

    expect(device.api.getRequests("signOut")).toHaveLength(1);
  });
});

test("gives each request a 15-second timeout", async () => {
  const adapter = jest.fn().mockResolvedValue({ status: 200 });
  const client = new ApiClient(
    { baseUrl: "https://api.example.com", adapter },
    new FakeDevice().secureStorage,
    jest.fn(),
  );

  await client.sendRequest({ url: "/administrator" });

  expect(adapter).toHaveBeenCalledWith(expect.objectContaining({ timeout: 15_000 }));
});
