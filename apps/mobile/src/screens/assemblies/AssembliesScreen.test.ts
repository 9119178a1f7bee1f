import { flushTimers, pressControl, renderApp, restartApp, setOnline } from "@cotalume/fakes/app";
import { FakeDevice } from "@cotalume/fakes/device";
import { heldAssembly, onlineAssembly } from "@cotalume/fakes/fixtures/assemblies";
import { buildBidOffer } from "@cotalume/fakes/fixtures/bids";
import { buildPage } from "@cotalume/fakes/fixtures/pagination";
import { buildStatement } from "@cotalume/fakes/fixtures/statement";
import { member } from "@cotalume/fakes/fixtures/users";
import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

const marchAssembly = {
  ...onlineAssembly,
  id: "march-assembly-id",
  date: "2027-03-01T03:00:00+00:00",
  bidCutoff: "2027-03-01T02:59:00+00:00",
};

function createDevice(assemblies = [onlineAssembly, heldAssembly]) {
  const device = new FakeDevice(member);
  device.api.setResponse("listAssemblies", buildPage(assemblies));
  device.api.setResponse("getStatement", { ...buildStatement(), nextAssembly: assemblies[0] ?? null });
  device.api.setResponse("getBidOffer", buildBidOffer());
  return device;
}

async function openCalendar(device = createDevice()) {
  await renderApp(device);
  await pressControl("Assembleias", "tab");
  await flushTimers();
  return device;
}

describe("an entry", () => {
  test("shows the location and the published result", async () => {
    await openCalendar();

    expect(screen.getByText("Av. Central, 900, Curitiba")).toBeOnTheScreen();
    expect(screen.getByText("Sorteio: cota 58. Lance: cota 211, com 43,50%.")).toBeOnTheScreen();
  });

  test.each([
    [{ awards: [{ quotaNumber: 342, bidPercent: null }] }, "Sua cota 342 foi contemplada!"],
    [{ awards: [] }, "Nenhuma cota foi contemplada."],
    [{ awards: [], status: "scheduled" }, "O resultado aparece aqui assim que for publicado."],
  ])("of a past assembly describes its outcome (%#)", async (overrides, expectedText) => {
    await openCalendar(createDevice([{ ...heldAssembly, ...overrides }]));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("opens the online link", async () => {
    const device = await openCalendar();

    await pressControl("Abrir link");

    expect(device.links.openUrl).toHaveBeenCalledWith(onlineAssembly.onlineUrl);
  });

  test("has no link for a physical location", async () => {
    await openCalendar(createDevice([{ ...onlineAssembly, location: "D'Ávila & <Filhos>", onlineUrl: null }]));

    expect(screen.getByText("D'Ávila & <Filhos>")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Abrir link" })).toBeNull();
  });

  test("opens the bid form", async () => {
    await openCalendar();

    await pressControl("Ofertar lance");

    expect(await screen.findByLabelText("Percentual do lance")).toBeOnTheScreen();
  });

  test("offers no bid after the cutoff", async () => {
    const device = createDevice();
    device.api.setResponse("getBidOffer", buildBidOffer({ blockingReason: "bid_cutoff_passed" }));

    await openCalendar(device);

    expect(screen.queryByRole("button", { name: "Ofertar lance" })).toBeNull();
  });
});

describe("the calendar", () => {
  test("keeps a cutoff before midnight in São Paulo on the month's last day", async () => {
    await openCalendar(createDevice([marchAssembly]));

    await pressControl("Próximo mês");

    expect(screen.getByRole("button", { name: "domingo, 28 de fevereiro, Limite para lance" })).toBeOnTheScreen();
    expect(screen.getByText("Lances até 28/02 às 23:59")).toBeOnTheScreen();
  });

  test("announces the month in the app's language", async () => {
    await openCalendar();

    await pressControl("Mês anterior");

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("dezembro 2026");
  });

  test("lists the assembly of a pressed day first", async () => {
    await openCalendar();

    await pressControl("terça-feira, 5 de janeiro, Assembleia");

    expect(screen.getAllByText(/^(Agendada|Realizada)$/)[0]).toHaveTextContent("Realizada");
  });

  test("leads from an empty month to the next assembly", async () => {
    await openCalendar(createDevice([marchAssembly]));

    await pressControl(/Nenhuma assembleia neste mês/);

    expect(screen.getByText("Março de 2027")).toBeOnTheScreen();
  });

  test("fetches older pages until the month is complete", async () => {
    const device = createDevice();
    device.api.setHandler("listAssemblies", ({ params }) =>
      params.page === 1 ? { ...buildPage([onlineAssembly]), nextPage: 2 } : buildPage([heldAssembly]),
    );

    await openCalendar(device);

    expect(await screen.findByText("Realizada")).toBeOnTheScreen();
  });

  test("opens at the assembly of the statement's card", async () => {
    await renderApp(createDevice([marchAssembly]));

    await pressControl(/Assembleia em 1º de março/);

    expect(await screen.findByText("Março de 2027")).toBeOnTheScreen();
  });

  test("changes month after opening at an assembly", async () => {
    await renderApp(createDevice([marchAssembly]));
    await pressControl(/Assembleia em 1º de março/);

    await pressControl("Próximo mês");

    expect(screen.getByText("Abril de 2027")).toBeOnTheScreen();
  });
});

test("a member without assemblies sees the empty state", async () => {
  await openCalendar(createDevice([]));

  expect(screen.getByText("Nenhuma assembleia agendada")).toBeOnTheScreen();
});

test("the calendar opens offline although it was never visited, with bidding disabled", async () => {
  const device = createDevice();
  await renderApp(device);
  await screen.findByText("Minhas cotas");
  await flushTimers();
  await setOnline(device, false);
  await restartApp(device);

  await pressControl("Assembleias", "tab");

  expect(await screen.findByRole("button", { name: "Ofertar lance" })).toBeDisabled();
});
