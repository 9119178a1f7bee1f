import { flushTimers, pressControl, renderApp, restartApp, setAppState, setOnline, signOut } from "@cotalume/fakes/app";
import { FakeDevice } from "@cotalume/fakes/device";
import { onlineAssembly } from "@cotalume/fakes/fixtures/assemblies";
import { buildPage } from "@cotalume/fakes/fixtures/pagination";
import { assemblyReminder, dueReminder } from "@cotalume/fakes/fixtures/reminders";
import { member, seller, userWithBothProfiles } from "@cotalume/fakes/fixtures/users";
import { act, screen } from "@testing-library/react-native";

import { writeLockChoice } from "../store/lockChoices";

const QUOTA_TARGET = { quotaId: dueReminder.quotaId };

async function launchApp(device = new FakeDevice(member)) {
  await renderApp(device);
  await flushTimers();
  return device;
}

async function refetchReminders(device) {
  await act(() => device.liveUpdates.handlers.onInvalidate(["reminders"]));
  await flushTimers();
}

function findQuotaTitle() {
  return screen.findByRole("heading", { name: /Grupo 2087/ });
}

describe("a sync", () => {
  test("schedules the due reminder with no CPF or amount", async () => {
    const device = await launchApp();

    expect(device.notifications.scheduled.get(dueReminder.id)).toEqual({
      id: dueReminder.id,
      title: "Sua parcela vence em 15 de janeiro",
      body: "Grupo 2087 · Cota\u00A0342. Toque para ver e gerar o boleto.",
      triggerAt: Date.parse("2027-01-12T12:00:00Z"),
      data: QUOTA_TARGET,
    });
  });

  test("schedules the assembly reminder in Brasília time", async () => {
    const device = await launchApp();

    expect(device.notifications.scheduled.get(assemblyReminder.id)).toMatchObject({
      title: "Assembleia do grupo 2087 em 26 de janeiro",
      body: "Lances até 25/01 às 18:00 (horário de Brasília).",
      data: { assemblyId: assemblyReminder.assemblyId },
    });
  });

  test("updates a reminder's text when direct debit becomes active", async () => {
    const device = await launchApp();
    device.api.setResponse("listReminders", { due: [{ ...dueReminder, isDirectDebitActive: true }], assembly: [] });

    await refetchReminders(device);

    expect(device.notifications.scheduled.get(dueReminder.id).body).toContain("débito automático");
  });

  test("cancels the reminder of a paid installment", async () => {
    const device = await launchApp();
    device.api.setResponse("listReminders", { due: [], assembly: [assemblyReminder] });

    await refetchReminders(device);

    expect(await device.notifications.listScheduledIds()).toEqual([assemblyReminder.id]);
  });

  test("does not repeat a late reminder after a restart", async () => {
    jest.setSystemTime(Date.parse("2027-01-13T15:00:00Z"));
    const device = await launchApp();
    await act(() => jest.advanceTimersByTimeAsync(60_000));
    device.notifications.scheduled.delete(dueReminder.id);

    await restartApp(device);
    await flushTimers();

    expect(await device.notifications.listScheduledIds()).toEqual([assemblyReminder.id]);
  });

  test("schedules from the cache offline", async () => {
    const device = await launchApp();
    await setOnline(device, false);
    await device.notifications.deleteAll();

    await restartApp(device);
    await flushTimers();

    expect(await device.notifications.listScheduledIds()).toEqual([dueReminder.id, assemblyReminder.id]);
  });

  test("schedules nothing without the permission", async () => {
    const device = new FakeDevice(member);
    device.notifications.permission = "blocked";

    await launchApp(device);

    expect(await device.notifications.listScheduledIds()).toEqual([]);
  });

  test("requests no reminders for a seller", async () => {
    const device = await launchApp(new FakeDevice(seller));

    expect(device.api.getRequests("listReminders")).toEqual([]);
  });
});

describe("reminders are wiped", () => {
  test("at sign-out", async () => {
    const device = await launchApp();

    await signOut();

    expect(await device.notifications.listScheduledIds()).toEqual([]);
  });

  test("when the server revokes the session", async () => {
    const device = await launchApp();
    device.api.setError("listReminders", 401, "invalid_session");
    device.api.setError("refreshSession", 401, "invalid_session");

    await refetchReminders(device);

    expect(await device.notifications.listScheduledIds()).toEqual([]);
  });

  test("when the session ends during a sync", async () => {
    const device = new FakeDevice(member);
    let finishScheduling;
    const scheduling = new Promise((resolve) => (finishScheduling = resolve));
    device.notifications.scheduleNotification = (notification) =>
      scheduling.then(() => device.notifications.scheduled.set(notification.id, notification));
    await launchApp(device);
    await signOut();

    finishScheduling();
    await flushTimers();

    expect(await device.notifications.listScheduledIds()).toEqual([]);
  });
});

describe("a tap", () => {
  test("on a due reminder opens the quota", async () => {
    const device = await launchApp();

    await act(() => device.notifications.tapNotification(QUOTA_TARGET));

    expect(await findQuotaTitle()).toBeOnTheScreen();
  });

  test("that launches the app opens the quota", async () => {
    const device = new FakeDevice(member);
    device.notifications.tapNotification(QUOTA_TARGET);

    await launchApp(device);

    expect(await findQuotaTitle()).toBeOnTheScreen();
  });

  test("that launches the app opens the assembly's month", async () => {
    const device = new FakeDevice(member);
    device.api.setResponse("listAssemblies", buildPage([{ ...onlineAssembly, date: "2027-03-02T22:00:00Z" }]));
    device.notifications.tapNotification({ assemblyId: onlineAssembly.id });

    await launchApp(device);

    expect(await screen.findByText("Março de 2027")).toBeOnTheScreen();
  });

  test("on an assembly reminder closes the screens above the tabs", async () => {
    const device = await launchApp();
    await act(() => device.notifications.tapNotification(QUOTA_TARGET));

    await act(() => device.notifications.tapNotification({ assemblyId: onlineAssembly.id }));

    expect(await screen.findByRole("tab", { name: "Assembleias" })).toBeSelected();
  });

  test("leaves the seller profile for the quota", async () => {
    const device = await launchApp(new FakeDevice(userWithBothProfiles));
    await pressControl(/^Vendedor/);

    await act(() => device.notifications.tapNotification(QUOTA_TARGET));

    expect(await findQuotaTitle()).toBeOnTheScreen();
  });

  test("with unknown data stays on the statement", async () => {
    const device = await launchApp();

    await act(() => device.notifications.tapNotification({ url: "https://example.com" }));

    expect(screen.getByText("Minhas cotas")).toBeOnTheScreen();
  });
});

describe("a tap behind the biometric lock opens the quota after the unlock", () => {
  let device;

  beforeEach(async () => {
    device = new FakeDevice(member);
    await writeLockChoice(device.secureStorage, member.id, true);
  });

  async function unlockApp() {
    device.biometrics.result = "success";
    await pressControl("Desbloquear");
    await flushTimers();
  }

  test("at a cold start", async () => {
    device.biometrics.result = "cancelled";
    device.notifications.tapNotification(QUOTA_TARGET);
    await launchApp(device);

    await unlockApp();

    expect(await findQuotaTitle()).toBeOnTheScreen();
  });

  test("on returning from the background", async () => {
    await launchApp(device);
    device.biometrics.result = "cancelled";
    await setAppState("background");
    jest.setSystemTime(Date.parse(dueReminder.fireAt));
    await act(() => device.notifications.tapNotification(QUOTA_TARGET));
    await setAppState("active");
    await flushTimers();

    await unlockApp();

    expect(await findQuotaTitle()).toBeOnTheScreen();
  });
});
