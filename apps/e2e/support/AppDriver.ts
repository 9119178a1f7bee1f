import { AxeBuilder } from "@axe-core/playwright";
import type { Error as ErrorResponse } from "@cotalume/mobile/src/api/generated";
import type { BiometricAvailability } from "@cotalume/mobile/src/device/biometrics";
import { expect, type Locator, type Page } from "@playwright/test";
import type { TFunction } from "i18next";
import path from "node:path";

import { API_URL, PREVIEW_URL } from "./environment";
import { waitForCode } from "./mail";
import credentials from "../../../dev/seed/logins.json";

type ControlRole = "button" | "tab" | "radio" | "checkbox" | "switch";

// These rules concern a browser's keyboard focus and page, which the phone app does not have.
const BROWSER_ONLY_RULES = ["scrollable-region-focusable", "aria-hidden-focus", "document-title"];

/** Uses the app as a person does. Earlier screens stay in the page, so every query is limited to what is visible. */
export class AppDriver {
  /** Applies from the next `openApp`. With "available", a first sign-in is followed by the offer of the lock. */
  biometricAvailability: BiometricAvailability = "notEnrolled";

  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
    private readonly screenshotDirectory: string,
  ) {}

  /** A string matches the whole name, and a regular expression any part. */
  getControl(name: string | RegExp, role: ControlRole = "button"): Locator {
    return this.page.getByRole(role, { name, exact: true }).first();
  }

  getText(text: string | RegExp): Locator {
    const isExposed = this.page.locator(":not([aria-hidden=true] *)");
    return this.page.getByText(text).and(isExposed).filter({ visible: true }).first();
  }

  getField(label: string): Locator {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  async pressControl(name: string | RegExp, role: ControlRole = "button"): Promise<void> {
    await this.getControl(name, role).click();
  }

  async openApp(): Promise<void> {
    await this.page.goto(`${PREVIEW_URL}&biometrics=${this.biometricAvailability}`);
  }

  /** Without this call, a biometric prompt is cancelled. */
  acceptNextBiometricPrompt(): void {
    this.page.once("dialog", (dialog) => dialog.accept());
  }

  async backgroundApp(durationMs: number): Promise<void> {
    await this.setPageVisibility("hidden");
    await this.page.clock.setSystemTime(Date.now() + durationMs);
    await this.setPageVisibility("visible");
  }

  async signIn(login: keyof typeof credentials.logins, password = credentials.password): Promise<void> {
    await this.openApp();
    await this.getField(this.t("auth.identifier")).fill(credentials.logins[login].cpf);
    await this.getField(this.t("auth.password")).fill(password);
    await this.pressControl(this.t("auth.signIn"));
  }

  /** Starts on the Sign-in screen, at the control whose translation key is `control`. */
  async requestCode(control: "auth.signInByCode" | "auth.firstAccess", identifier: string): Promise<void> {
    await this.getField(this.t("auth.identifier")).fill(identifier);
    await this.pressControl(this.t(control));
    await this.pressControl(this.t("auth.codeRequest.send"));
  }

  async enterEmailedCode(email: string): Promise<void> {
    await this.getField(this.t("auth.code.label")).fill(await waitForCode(email));
  }

  async saveNewPassword(password: string): Promise<void> {
    await this.getField(this.t("auth.newPassword.label")).fill(password);
    await this.getField(this.t("auth.newPassword.confirmation")).fill(password);
    await this.pressControl(this.t("auth.newPassword.save"));
  }

  /** Signs in with a code read from the SMTP sink and sets the password. No user may be signed in. */
  async completeFirstAccess(user: { cpf: string; email: string }, password = credentials.password): Promise<void> {
    await this.openApp();
    await this.requestCode("auth.firstAccess", user.cpf);
    await this.enterEmailedCode(user.email);
    await this.saveNewPassword(password);
  }

  async chooseProfile(profile: "member" | "seller"): Promise<void> {
    await this.pressControl(new RegExp(this.t(`auth.profileChoice.${profile}`)));
  }

  async openAccountRow(title: string): Promise<void> {
    await this.pressControl(this.t("account.tab"), "tab");
    await this.pressControl(new RegExp(title));
  }

  async openQuota(groupCode: string): Promise<void> {
    await this.pressControl(new RegExp(`${groupCode} · .*%`));
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline);
  }

  /** Leaves requests to the API path `glob` unanswered, to show a loading state. */
  async stallRequests(glob: string): Promise<void> {
    await this.page.route(API_URL + glob, () => undefined);
  }

  async failRequests(glob: string, status = 500, error: Partial<ErrorResponse> = {}): Promise<void> {
    const json = { code: "internal_error", message: "", details: {}, ...error };
    await this.page.route(API_URL + glob, (route) => route.fulfill({ status, json }));
  }

  /** Applies from the next `openApp`. */
  async failStorageReads(): Promise<void> {
    await this.page.addInitScript(() => {
      Storage.prototype.getItem = () => {
        throw new Error("storage is unavailable");
      };
    });
  }

  /** Waits for `expectedContent`, checks the screen's accessibility and saves it as `name`.png. */
  async captureScreen(name: string, expectedContent: Locator): Promise<void> {
    // Scrolling fails if a render replaces the element meanwhile.
    await expect(() => expectedContent.scrollIntoViewIfNeeded()).toPass({ timeout: 30_000 });
    await this.page.mouse.move(0, 0);
    await this.saveStableScreenshot(path.join(this.screenshotDirectory, `${name}.png`));
    await this.checkAccessibility(name);
  }

  /** A violation of WCAG A or AA fails the test without stopping it. */
  async checkAccessibility(screenName: string): Promise<void> {
    const { violations } = await new AxeBuilder({ page: this.page })
      .withTags(["wcag2a", "wcag2aa"])
      .disableRules(BROWSER_ONLY_RULES)
      .setLegacyMode()
      .analyze();
    const findings = violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
    expect.soft(findings, `accessibility of screen=${screenName}`).toEqual([]);
  }

  private async setPageVisibility(visibilityState: DocumentVisibilityState): Promise<void> {
    await this.page.evaluate((value) => {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }, visibilityState);
  }

  /** Two identical pictures in a row mean that transitions have ended. A spinner never ends, so attempts are bounded. */
  private async saveStableScreenshot(filePath: string): Promise<void> {
    let previousImage: Buffer = Buffer.alloc(0);
    for (let attempt = 0; attempt < 6; attempt += 1) {
      const image = await this.page.screenshot({ path: filePath, animations: "disabled" });
      if (image.equals(previousImage)) {
        return;
      }
      previousImage = image;
    }
  }
}
