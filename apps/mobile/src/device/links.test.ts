import { Linking } from "react-native";

import { nativeLinks } from "./links";

test("passes the address to the system", async () => {
  await nativeLinks.openUrl("tel:08000000000");

  expect(Linking.openURL).toHaveBeenCalledWith("tel:08000000000");
});

test("rejects when no app handles the address", async () => {
  Linking.openURL.mockRejectedValueOnce(new Error("Unable to open URL"));

  await expect(nativeLinks.openUrl("mailto:atendimento@example.com")).rejects.toThrow("Unable to open URL");
});
