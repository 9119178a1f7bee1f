import { executeSql } from "../support/database";
import { expect, test } from "../support/fixtures";

test("acceptance 7: three quotas are reserved together for 48 hours", async ({ app, page }) => {
  await app.signIn("seller");
  await app.pressControl("Nova reserva");
  await app.pressControl(/Grupo 4105 · 3 cotas livres/, "radio");
  await app.pressControl("Aumentar");
  await app.pressControl("Aumentar");

  await app.pressControl("Reservar 3 cotas");

  await expect(page.getByText("Reservada", { exact: true })).toHaveCount(3);
  const reservations = await executeSql(
    `SELECT COUNT(*) AS quotaCount, TIMESTAMPDIFF(HOUR, r.created_at, r.expires_at) AS hours
     FROM reservations r JOIN quotas q ON q.reservation_id = r.id
     WHERE q.status = 'reserved' AND q.number <= 3 GROUP BY r.id, r.created_at, r.expires_at`,
  );
  expect(reservations).toEqual([{ quotaCount: 3, hours: 48 }]);
});

test("a released reservation frees its quotas", async ({ app }) => {
  await app.signIn("seller");
  await app.pressControl(/Grupo 1042 · 3 cotas/);

  await app.pressControl("Liberar reserva");
  await app.pressControl("Liberar cotas");

  await expect(app.getText(/^Feita em/)).toBeVisible();
  expect(await executeSql("SELECT number FROM quotas WHERE status = 'reserved'")).toEqual([{ number: 418 }]);
});
