import { expect, test } from "../support/fixtures";

test.use({ viewport: { width: 320, height: 640 } });

test("an assembly opened from the statement is in view on a small phone", async ({ app }) => {
  await app.signIn("member");

  await app.pressControl(/^Assembleia em/);

  await expect(app.getControl("Ofertar lance")).toBeInViewport({ ratio: 1 });
});
