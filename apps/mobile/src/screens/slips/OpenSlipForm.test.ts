import { flushTimers, pressControl, renderApp } from "@cotalume/fakes/app";
import { FakeDevice } from "@cotalume/fakes/device";
import { buildSlipPreview } from "@cotalume/fakes/fixtures/slips";
import { nextItem, overdueItems } from "@cotalume/fakes/fixtures/statement";
import { member } from "@cotalume/fakes/fixtures/users";

import { SelectionRow } from "../../components/SelectionRow";

// The real component, wrapped so that each render is recorded.
jest.mock("../../components/SelectionRow", () => ({
  SelectionRow: jest.fn(jest.requireActual("../../components/SelectionRow").SelectionRow),
}));

test("selecting an installment does not render the other rows again", async () => {
  const device = new FakeDevice(member);
  device.api.setResponse("previewSlip", buildSlipPreview({ items: [...overdueItems, nextItem] }));
  await renderApp(device);
  await pressControl(/Grupo 2087/);
  await pressControl("Pagar");
  await flushTimers();
  SelectionRow.mockClear();

  await pressControl(/Parcela 7/, "checkbox");
  await flushTimers();

  expect(SelectionRow.mock.calls.map(([props]) => props.title)).toEqual(["Parcela 7"]);
});
