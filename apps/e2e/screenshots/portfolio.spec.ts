import { test } from "../support/fixtures";

test("portfolio", async ({ app, t }) => {
  await app.signIn("seller");
  await app.pressControl(t("portfolio.tab"), "tab");
  await app.captureScreen("portfolio", app.getText("Marina Albuquerque"));
  await app.pressControl(t("portfolio.sortBy"));
  await app.captureScreen("portfolio-sort", app.getText(t("portfolio.sorts.newest")));
  await app.pressControl(t("portfolio.sorts.overdue"), "radio");

  await app.pressControl(/Marina Albuquerque/);
  await app.captureScreen("portfolio-client", app.getText(t("portfolio.soldQuotas")));
  await app.pressControl(t("portfolio.sendSlip.action"));
  await app.captureScreen("portfolio-send-slip", app.getText(t("portfolio.sendSlip.title")));
  await app.pressControl(t("common.cancel"));
  await app.openQuota("2087");
  await app.captureScreen("portfolio-client-quota", app.getControl(t("statement.installments.filters.all"), "radio"));
  await app.pressControl(t("common.back"));
  await app.pressControl(t("common.back"));

  await app.setOffline(true);
  await app.captureScreen("portfolio-offline", app.getText(t("common.offlineTitle")));
  await app.pressControl(/Otávio Teixeira/);
  await app.captureScreen("portfolio-client-offline", app.getText(t("errors.network_error")));
  await app.pressControl(t("common.back"));
  await app.setOffline(false);
  await app.getField(t("portfolio.searchPlaceholder")).fill("Zuleide");
  await app.captureScreen("portfolio-no-results", app.getText(t("portfolio.noResults.title")));
});

test("loading portfolio", async ({ app, page, t }) => {
  await app.stallRequests("/portfolio?*");
  await app.signIn("seller");
  await app.pressControl(t("portfolio.tab"), "tab");
  await app.captureScreen("portfolio-loading", page.getByRole("progressbar"));
});

test("seller without clients", async ({ app, t }) => {
  await app.signIn("bothProfiles");
  await app.chooseProfile("seller");
  await app.pressControl(t("portfolio.tab"), "tab");
  await app.captureScreen("portfolio-empty", app.getText(t("portfolio.empty.all.title")));

  await app.pressControl(new RegExp(t("portfolio.filters.overdue")), "radio");
  await app.captureScreen("portfolio-empty-filter", app.getText(t("portfolio.empty.overdue.title")));
});
