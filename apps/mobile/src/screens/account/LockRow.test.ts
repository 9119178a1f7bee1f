import {
  flushTimers,
  pressControl,
  renderApp,
  restartApp,
  setAppState,
  setOnline,
  setSwitch,
} from "@cotalume/fakes/app";
import { FakeDevice } from "@cotalume/fakes/device";
import { member } from "@cotalume/fakes/fixtures/users";
import { screen } from "@testing-library/react-native";

import { readLockChoice } from "../../store/lockChoices";

const LABEL = "Desbloqueio por biometria";

async function openAccount(availability = "available") {
  const device = new FakeDevice(member);
  device.biometrics.availability = availability;
  device.api.setResponse("updateUser", "");
  await renderApp(device);
  await pressControl("Conta", "tab");
  await flushTimers();
  return device;
}

async function setLock(isEnabled) {
  await setSwitch(LABEL, isEnabled);
  await flushTimers();
}

/** Testing Library knows the role and the checked state of the iOS switch only. */
function getSwitch() {
  return screen.getByLabelText(LABEL);
}

function listSentChoices(device) {
  return device.api.getRequests("updateUser").map(({ body }) => body.biometricEnabled);
}

test("each change updates biometricEnabled", async () => {
  const device = await openAccount();

  await setLock(true);
  await setLock(false);

  expect(listSentChoices(device)).toEqual([true, false]);
});

test("a change made offline is sent after a restart and a reconnection", async () => {
  const device = await openAccount();
  await setOnline(device, false);
  await setLock(true);
  await restartApp(device);
  await flushTimers();

  await setOnline(device, true);
  await flushTimers();

  expect(listSentChoices(device)).toEqual([true]);
});

test("switching off needs the phone's owner", async () => {
  const device = await openAccount();
  await setLock(true);
  device.biometrics.result = "cancelled";

  await setLock(false);

  expect(await readLockChoice(device.secureStorage, member.id)).toBe(true);
});

test("the lock can be switched off after the phone's screen lock is removed", async () => {
  const device = await openAccount();
  await setLock(true);
  device.biometrics.result = "noScreenLock";

  await setLock(false);

  expect(await readLockChoice(device.secureStorage, member.id)).toBe(false);
});

test.each([
  ["noHardware", /Indisponível ou não permitido/],
  ["notEnrolled", /Cadastre a digital/],
])("availability=%s disables the switch with the reason", async (availability, expectedReason) => {
  await openAccount(availability);

  expect(getSwitch()).toBeDisabled();
  expect(screen.getByText(expectedReason)).toBeOnTheScreen();
});

test("enrolling in the phone's settings enables the switch on return", async () => {
  const device = await openAccount("notEnrolled");
  device.biometrics.availability = "available";

  await setAppState("active");
  await flushTimers();

  expect(getSwitch()).toBeEnabled();
});
