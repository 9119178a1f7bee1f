import { getApiBaseUrl } from "./server";

jest.mock("expo-constants", () => ({ expoConfig: { hostUri: "192.0.2.7:8081" } }));

beforeEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
});
afterEach(() => jest.restoreAllMocks());

test("a development build uses the computer that runs Metro", () => {
  process.env.EXPO_PUBLIC_API_PORT = "8000";

  expect(getApiBaseUrl()).toBe("http://192.0.2.7:8000");
});

describe("a release build", () => {
  beforeEach(() => {
    jest.replaceProperty(globalThis, "__DEV__", false);
  });

  test("accepts an https address, without its trailing slash", () => {
    process.env.EXPO_PUBLIC_API_URL = "https://api.example.com/";

    expect(getApiBaseUrl()).toBe("https://api.example.com");
  });

  test("refuses an http address", () => {
    process.env.EXPO_PUBLIC_API_URL = "http://api.example.com";

    expect(getApiBaseUrl).toThrow("must be an https address");
  });

  test("refuses a missing address", () => {
    expect(getApiBaseUrl).toThrow("must be an https address");
  });
});
