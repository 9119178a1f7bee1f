import { flushTimers, pressControl, renderApp, restartApp, setAppState, setSwitch } from "@cotalume/fakes/app";
import { FakeDevice } from "@cotalume/fakes/device";
import { assemblyReminder, dueReminder } from "@cotalume/fakes/fixtures/reminders";
import { emptyStatement } from "@cotalume/fakes/fixtures/statement";
import { member } from "@cotalume/fakes/fixtures/users";
import { screen } from "@testing-library/react-native";

const PROMPT_TITLE = "Não perca nenhum prazo";
const BANNER_TEXT = /Notificações desativadas/;

async function launchApp(permission, device = new FakeDevice(member)) {
  device.notifications.permission = permission;
  await renderApp(device);
  await flushTimers();
  return device;
}

async function openSettings(permission) {
  const device = await launchApp(permission);
  await pressControl("Conta", "tab");
  return device;
}

describe("the statement", () => {
  test("explains reminders and requests no permission at launch", async () => {
    const device = await launchApp("requestable");

    expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
    expect(device.notifications.requestPermission).not.toHaveBeenCalled();
  });

  test.each(["granted", "blocked"])("has no prompt when the permission is %s", async (permission) => {
    await launchApp(permission);

    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
  });

  test("has no prompt without quotas", async () => {
    const device = new FakeDevice(member);
    device.api.setResponse("getStatement", emptyStatement);

    await launchApp("requestable", device);

    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
  });

  test("creates the channel before requesting the permission", async () => {
    const { createChannel, requestPermission } = (await launchApp("requestable")).notifications;

    await pressControl("Ativar lembretes");
    await flushTimers();

    expect(createChannel.mock.invocationCallOrder[0]).toBeLessThan(requestPermission.mock.invocationCallOrder[0]);
  });

  test("schedules reminders once the permission is granted", async () => {
    const device = await launchApp("requestable");

    await pressControl("Ativar lembretes");
    await flushTimers();

    expect(await device.notifications.listScheduledIds()).toEqual([dueReminder.id, assemblyReminder.id]);
  });

  test("hides the prompt after a denial that Android would let it repeat", async () => {
    const device = await launchApp("requestable");
    device.notifications.permissionAnswer = "requestable";

    await pressControl("Ativar lembretes");
    await flushTimers();

    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
  });

  test("keeps a dismissed prompt hidden after a restart", async () => {
    const device = await launchApp("requestable");
    await pressControl("Agora não");
    await flushTimers();

    await restartApp(device);
    await flushTimers();

    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
  });
});

describe("settings", () => {
  test.each([
    ["Vencimento de parcela", [assemblyReminder.id]],
    ["Assembleia", [dueReminder.id]],
  ])("cancel only the reminders of the toggle %s", async (label, expectedIds) => {
    const device = await openSettings("granted");

    await setSwitch(label, false);
    await flushTimers();

    expect(await device.notifications.listScheduledIds()).toEqual(expectedIds);
  });

  test("open the system settings when the permission is blocked", async () => {
    const device = await openSettings("blocked");

    await pressControl("Abrir ajustes do aparelho");

    expect(device.notifications.openSettings).toHaveBeenCalled();
  });

  test("request the permission while the system allows it", async () => {
    await openSettings("requestable");

    await pressControl("Permitir notificações");

    expect(await screen.findByText("Lembretes ativados")).toBeOnTheScreen();
  });

  test.each([
    ["blocked", "granted", 0],
    ["granted", "blocked", 1],
  ])(
    "notice a change from %s to %s on returning to the foreground",
    async (oldPermission, newPermission, expectedCount) => {
      const device = await openSettings(oldPermission);
      device.notifications.permission = newPermission;

      await setAppState("active");
      await flushTimers();

      expect(screen.queryAllByText(BANNER_TEXT)).toHaveLength(expectedCount);
    },
  );
});
