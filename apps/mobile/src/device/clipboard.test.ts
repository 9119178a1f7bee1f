import { setStringAsync } from "expo-clipboard";

import { nativeClipboard } from "./clipboard";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

test("copies the text unchanged", async () => {
  await nativeClipboard.copyText("00190");

  expect(setStringAsync).toHaveBeenCalledWith("00190");
});

test("rejects when the clipboard fails, so that no confirmation is shown", async () => {
  setStringAsync.mockRejectedValueOnce(new Error("clipboard unavailable"));

  await expect(nativeClipboard.copyText("00190")).rejects.toThrow("clipboard unavailable");
});
