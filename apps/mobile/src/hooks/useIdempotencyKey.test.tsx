import { FakeDevice } from "@cotalume/fakes/device";
import { renderHook } from "@testing-library/react-native";

import { useIdempotencyKey } from "./useIdempotencyKey";
import { ServicesContext } from "../device/services";

async function renderKeyGetter() {
  const wrapper = ({ children }) => <ServicesContext value={new FakeDevice()}>{children}</ServicesContext>;
  return (await renderHook(useIdempotencyKey, { wrapper })).result.current;
}

test("a repeated request gets the same key", async () => {
  const getKey = await renderKeyGetter();

  expect(getKey({ percent: "12.50" })).toBe(getKey({ percent: "12.50" }));
});

test("a changed request gets a new key", async () => {
  const getKey = await renderKeyGetter();

  expect(getKey({ percent: "12.50" })).not.toBe(getKey({ percent: "15.00" }));
});
