import { Linking } from "react-native";

export interface Links {
  /** Rejects if no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
}

export const nativeLinks: Links = {
  openUrl: (url) => Linking.openURL(url),
};
