import { executeSql } from "../support/database";
import { test } from "../support/fixtures";

test("seller home and reservations", async ({ app, seller, t }) => {
  await seller.signIn();
  await app.captureScreen("seller-home", app.getText(/Rafael/));

  await app.pressControl(`${t("home.activeReservations")}: 2`);
  await app.captureScreen("reservation-list", app.getControl(t("reservations.list.filters.active"), "radio"));
  await app.pressControl(t("reservations.list.filters.released"), "radio");
  await app.captureScreen("reservation-list-empty", app.getText(t("reservations.list.emptyTitles.released")));
  await app.pressControl(t("reservations.list.filters.converted"), "radio");
  await app.captureScreen("reservation-list-converted", app.getText(t("reservations.status.converted")));
  await app.pressControl(t("reservations.list.filters.active"), "radio");

  await app.pressControl(/1042 · /);
  await app.captureScreen("reservation", app.getControl(t("reservations.detail.sell")));
  await app.pressControl(t("reservations.release.action"));
  await app.captureScreen("reservation-release", app.getText(t("reservations.release.title")));
  await app.pressControl(t("reservations.release.confirm"));
  await app.getControl(t("reservations.detail.sell")).waitFor({ state: "detached" });
  await app.captureScreen("reservation-released", app.getText(new RegExp(`^${t("reservations.status.released")}$`)));
});

test("new reservation", async ({ app, seller, t }) => {
  await seller.signIn();
  await app.pressControl(t("reservations.new.title"));
  await app.captureScreen("new-reservation-groups", app.getText(t("reservations.new.chooseGroup")));
  await app.pressControl(t("reservations.new.creditFilter.title"));
  await app.captureScreen("new-reservation-filter", app.getText(t("reservations.new.creditFilter.high")));
  await app.pressControl(t("reservations.new.creditFilter.low"), "radio");
  await app.pressControl(/1042 · /, "radio");
  await app.captureScreen("new-reservation-quantity", app.getText(t("reservations.new.quantity")));
  await app.setOffline(true);
  await app.captureScreen("new-reservation-offline", app.getText(t("reservations.offlineReason")));
  await app.setOffline(false);

  await app.pressControl(t("reservations.new.modes.specific"), "tab");
  for (const number of [2, 3, 5]) {
    await app.pressControl(t("reservations.quotaNumbers", { count: 1, numbers: number }), "checkbox");
  }
  await app.captureScreen("new-reservation-quotas", app.getText(t("reservations.new.availableQuotas")));
  await executeSql("UPDATE quotas SET status = 'sold' WHERE number IN (3, 5) AND status = 'available'");
  await app.pressControl(t("reservations.new.submit", { count: 3 }));
  await app.captureScreen("new-reservation-taken", app.getText(t("reservations.new.takenHint")));

  await app.pressControl(t("reservations.new.termFilter.title"));
  await app.pressControl(t("reservations.new.termFilter.high"), "radio");
  await app.captureScreen("new-reservation-no-groups", app.getText(t("reservations.new.noGroups.title")));
});

test("seller without reservations or sales", async ({ app, t }) => {
  await app.signIn("otherSeller");
  await app.captureScreen("seller-home-empty", app.getText(t("home.noReservationsHint")));
  await app.pressControl(t("sales.tab"), "tab");
  await app.captureScreen("sale-list-empty", app.getText(t("sales.list.emptyTitles.all")));
  await app.pressControl(t("sales.newSale"));
  await app.captureScreen("wizard-no-reservations", app.getText(t("sales.reservation.emptyTitle")));
});

test("seller home while loading and after a failure", async ({ app, page, t }) => {
  await app.stallRequests("/{sales/summary,reservations?*}");
  await app.signIn("seller");
  await app.captureScreen("seller-home-loading", app.getText(/Rafael/));
  await app.failRequests("/{sales/summary,reservations?*}");
  await page.reload();
  await app.captureScreen("seller-home-error", app.getText(t("errors.internal_error")));
});
