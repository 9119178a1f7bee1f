import buildConfig from "./app.config";

function buildConfigWithEnvironment(environment) {
  Object.assign(process.env, environment);
  return buildConfig({ config: { name: "Cotalume" } });
}

afterEach(() => {
  process.env.NODE_ENV = "test";
  delete process.env.EXPO_PUBLIC_API_URL;
});

test("a release build fails without EXPO_PUBLIC_API_URL", () => {
  expect(() => buildConfigWithEnvironment({ NODE_ENV: "production" })).toThrow("must be an https address");
});

test.each(["http://api.example.com", "api.example.com", "https://"])(
  "a release build fails with EXPO_PUBLIC_API_URL=%p",
  (apiUrl) => {
    const environment = { NODE_ENV: "production", EXPO_PUBLIC_API_URL: apiUrl };

    expect(() => buildConfigWithEnvironment(environment)).toThrow("must be an https address");
  },
);

test("a release build accepts an https address", () => {
  const environment = { NODE_ENV: "production", EXPO_PUBLIC_API_URL: "https://api.example.com" };

  expect(buildConfigWithEnvironment(environment).name).toBe("Cotalume");
});

test("a development build needs no address", () => {
  expect(buildConfigWithEnvironment({ NODE_ENV: "development" }).name).toBe("Cotalume");
});

test("iOS has the permission text for saving a photo from its document viewer", () => {
  expect(buildConfigWithEnvironment({}).ios.infoPlist).toHaveProperty("NSPhotoLibraryAddUsageDescription");
});

test("every iOS permission text is translated", () => {
  const { locales } = buildConfigWithEnvironment({});

  expect(Object.keys(locales.en.ios)).toEqual(Object.keys(locales["pt-BR"].ios));
});
