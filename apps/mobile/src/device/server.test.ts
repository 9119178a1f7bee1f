import { getApiBaseUrl } from "./server";

jest.mock("expo-constants", () => ({ expoConfig: { hostUri: "192.0.2.7:8081" } }));

beforeEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
});

test("defaults to the computer that runs Metro", () => {
  process.env.EXPO_PUBLIC_API_PORT = "8000";

  expect(getApiBaseUrl()).toBe("http://192.0.2.7:8000");
});

test("uses the configured address, without its trailing slash", () => {
  process.env.EXPO_PUBLIC_API_URL = "https://api.example.com/";

  expect(getApiBaseUrl()).toBe("https://api.example.com");
});
