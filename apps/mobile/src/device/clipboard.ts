import { setStringAsync } from "expo-clipboard";

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export const nativeClipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  },
};
