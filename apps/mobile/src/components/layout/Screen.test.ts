import { pressControl, renderApp } from "@cotalume/fakes/app";
import { FakeDevice } from "@cotalume/fakes/device";
import { member } from "@cotalume/fakes/fixtures/users";
import { screen } from "@testing-library/react-native";

function getNativeStatusBarStyle() {
  return screen.root.queryAll((element) => element.props.statusBarStyle !== undefined).at(-1)?.props.statusBarStyle;
}

describe("the native screen's status bar style", () => {
  test("is light on the sign-in screen", async () => {
    await renderApp(new FakeDevice());

    await screen.findByRole("button", { name: "Entrar" });

    expect(getNativeStatusBarStyle()).toBe("light");
  });

  test("is light over a brand header", async () => {
    await renderApp(new FakeDevice(member));

    await screen.findByText("Minhas cotas");

    expect(getNativeStatusBarStyle()).toBe("light");
  });

  test("turns dark on a tab with a plain background", async () => {
    await renderApp(new FakeDevice(member));

    await pressControl("Conta", "tab");

    expect(getNativeStatusBarStyle()).toBe("dark");
  });
});
