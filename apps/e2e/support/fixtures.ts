import { createI18n } from "@cotalume/mobile/src/i18n";
import { resolveLanguage } from "@cotalume/mobile/src/lib/language";
import { test as baseTest } from "@playwright/test";
import type { TFunction } from "i18next";
import path from "node:path";

import { AppDriver } from "./AppDriver";
import { ROOT_DIRECTORY } from "./environment";
import { SaleDriver } from "./SaleDriver";
import { resetServer } from "./server";

export { expect } from "@playwright/test";
export { default as credentials } from "../../../dev/seed/logins.json";

const SAFE_AREA_INSETS = { top: 28, bottom: 16 };

export const test = baseTest.extend<{ t: TFunction; app: AppDriver; seller: SaleDriver }>({
  /** The app's translations in the project's language. */
  t: ({ locale }, provide) => provide(createI18n(resolveLanguage(locale ?? "")).t),

  /** A new installation of the app, against a server with only the seed data. */
  app: async ({ context, page, t }, provide, { project }) => {
    await resetServer();
    const devTools = await context.newCDPSession(page);
    await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets: SAFE_AREA_INSETS });
    const variant = project.name.replace("screenshots-", "");
    await provide(new AppDriver(page, t, path.join(ROOT_DIRECTORY, "screenshots", variant)));
  },

  seller: ({ app, page, t }, provide) => provide(new SaleDriver(app, page, t)),
});
