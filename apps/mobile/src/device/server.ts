import type { AxiosAdapter } from "axios";
import Constants from "expo-constants";

export interface ServerConnection {
  baseUrl: string;
  /** The transport for requests. The default is the platform's own. */
  adapter?: AxiosAdapter;
}

/** app.config.ts requires EXPO_PUBLIC_API_URL of a release build. The default is the computer that runs Metro. */
export function getApiBaseUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) {
    return configuredUrl.replace(/\/+$/, "");
  }
  const metroHost = Constants.expoConfig?.hostUri?.split(":")[0];
  return `http://${metroHost}:${process.env.EXPO_PUBLIC_API_PORT}`;
}
