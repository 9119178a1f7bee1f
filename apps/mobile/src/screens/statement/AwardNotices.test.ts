import { renderApp } from "@cotalume/fakes/app";
import { FakeDevice } from "@cotalume/fakes/device";
import { buildStatement } from "@cotalume/fakes/fixtures/statement";
import { member } from "@cotalume/fakes/fixtures/users";
import { screen } from "@testing-library/react-native";

async function openStatement(contemplatedAt) {
  const device = new FakeDevice(member);
  device.api.setResponse("getStatement", buildStatement({ status: "contemplated", contemplatedAt }));
  await renderApp(device);
  await screen.findByText("Minhas cotas");
}

test.each([
  ["2026-12-09", 1],
  ["2026-12-08", 0],
])("an award is announced for 30 days (%s)", async (contemplatedAt, expectedCount) => {
  await openStatement(contemplatedAt);

  expect(screen.queryAllByText("Parabéns, sua cota foi contemplada!")).toHaveLength(expectedCount);
});

test("the card of an overdue quota still shows its award", async () => {
  await openStatement("2026-08-15");

  expect(screen.getByText("Contemplada em 15/08/2026")).toBeOnTheScreen();
});
