import { flushTimers, pressControl, renderApp, setAppState } from "@cotalume/fakes/app";
import { FakeDevice } from "@cotalume/fakes/device";
import { pdfBytes } from "@cotalume/fakes/fixtures/sales";
import { member, seller } from "@cotalume/fakes/fixtures/users";
import { storeLocalSale } from "@cotalume/fakes/sales";
import { fireEvent, screen, within } from "@testing-library/react-native";
import { Platform } from "react-native";

import { writeLockChoice } from "../store/lockChoices";

jest.mock("react-native-screens", () => {
  const { View } = jest.requireActual("react-native");
  return {
    ...jest.requireActual("react-native-screens"),
    FullWindowOverlay: ({ children }) => <View testID="window-overlay">{children}</View>,
  };
});

const IS_IOS = Platform.OS === "ios";

async function startUnlockedApp(device, user) {
  await writeLockChoice(device.secureStorage, user.id, true);
  await renderApp(device);
  await flushTimers();
  device.biometrics.result = "cancelled";
}

async function shareSlip(sheetResult) {
  const device = new FakeDevice(member);
  device.api.setResponse("downloadSlipPdf", pdfBytes.buffer);
  device.pdfFiles.sharePdf.mockReturnValue(sheetResult);
  await startUnlockedApp(device, member);
  await pressControl("Boletos", "tab");
  await pressControl(/Quitação/);
  await pressControl("Compartilhar");
  return device;
}

const openShareSheet = () => shareSlip(new Promise(() => undefined));

async function pressInDocumentsStep(...names) {
  const device = new FakeDevice(seller);
  device.documentPicker.pickDocument.mockReturnValue(new Promise(() => undefined));
  await storeLocalSale(device, { status: "draft", step: "documents" });
  await startUnlockedApp(device, seller);
  for (const name of ["Rascunhos: 1", /Joana Prado/, "Continuar a venda", ...names]) {
    await pressControl(name);
  }
}

const openViewer = () => pressInDocumentsStep(/^RG ou CNH, frente/);
const openPicker = () => pressInDocumentsStep(/^RG ou CNH, verso/, /Escolher PDF/);

async function lockApp() {
  await flushTimers();
  await setAppState("background");
  jest.setSystemTime(Date.now() + 5 * 60_000);
  await setAppState("active");
  await flushTimers();
}

test.each([
  ["share sheet", openShareSheet],
  ["document viewer", openViewer],
  ["picker", openPicker],
])("only iOS hides an open %s when the app locks", async (_name, openSheet) => {
  await openSheet();

  await lockApp();

  expect(screen.queryAllByTestId("window-overlay")).toHaveLength(IS_IOS ? 1 : 0);
});

test("a closed share sheet leaves the lock screen visible", async () => {
  await shareSlip(Promise.resolve());

  await lockApp();

  expect(screen.queryByTestId("window-overlay")).not.toBeOnTheScreen();
});

test("only iOS keeps the window of the dialog under an open picker", async () => {
  await openPicker();

  await lockApp();

  expect(screen.queryAllByText(/Escolher PDF/, { includeHiddenElements: true })).toHaveLength(IS_IOS ? 1 : 0);
});

test("the topmost unlock button opens the app", async () => {
  const device = await openShareSheet();
  await lockApp();
  device.biometrics.result = "success";
  const topLayer = IS_IOS ? within(screen.getByTestId("window-overlay")) : screen;

  await fireEvent.press(topLayer.getByRole("button", { name: "Desbloquear" }));

  expect(await screen.findByRole("button", { name: "Copiar código" })).toBeVisible();
});
