import { App } from "@cotalume/mobile/src/App";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { AppState, type AppStateStatus, type Role } from "react-native";

import type { FakeDevice } from "./device";

// Longer than the cache's write interval and every debounce.
const TIMER_FLUSH_MS = 1_000;

/** Starts the whole app on `device`, and resolves when its first screen is shown. */
export async function renderApp(device: FakeDevice): Promise<void> {
  device.splashScreen.hide.mockClear();
  await render(<App services={{ ...device }} />);
  await waitFor(() => expect(device.splashScreen.hide).toHaveBeenCalled());
}

/** Runs the pending timers and the promises that they start, such as debounced writes. */
export async function flushTimers(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(TIMER_FLUSH_MS));
}

/** Kills the app and starts it again with what it had stored. */
export async function restartApp(device: FakeDevice): Promise<void> {
  device.detachStorage();
  await screen.unmount();
  await renderApp(device);
}

export async function setOnline(device: FakeDevice, isOnline: boolean): Promise<void> {
  await act(() => device.connectivity.setOnline(isOnline));
}

/** React Native's Jest mock of `AppState.addEventListener` records each listener and its removal. */
export async function setAppState(state: AppStateStatus): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter((_call, index) => results[index]?.value.remove.mock.calls.length === 0);
  await act(() => activeCalls.forEach(([, listener]) => listener(state)));
}

/** Waits for an enabled control with that name and presses it. */
export async function pressControl(name: string | RegExp, role: Role = "button"): Promise<void> {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fillField(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function setSwitch(label: string, value: boolean): Promise<void> {
  await fireEvent(await screen.findByLabelText(label), "valueChange", value);
}

export async function signOut(): Promise<void> {
  await pressControl("Conta", "tab");
  await pressControl("Sair da conta");
  await pressControl("Sair");
  await flushTimers();
}
