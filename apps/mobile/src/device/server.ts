import type { AxiosAdapter } from "axios";
import Constants from "expo-constants";

export interface ServerConnection {
  baseUrl: string;
  /** The transport for requests. The default is the platform's own. */
  adapter?: AxiosAdapter;
}

/** A development build without EXPO_PUBLIC_API_URL uses the computer that runs Metro. */
export function getApiBaseUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, "");
  if (__DEV__) {
    const metroHost = Constants.expoConfig?.hostUri?.split(":")[0];
    return configuredUrl ?? `http://${metroHost}:${process.env.EXPO_PUBLIC_API_PORT}`;
  }
  if (!configuredUrl?.startsWith("https://")) {
    throw new Error(`EXPO_PUBLIC_API_URL=${configuredUrl} must be an https address in a release build`);
  }
  return configuredUrl;
}
