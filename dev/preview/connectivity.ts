import type { Connectivity } from "@cotalume/mobile/src/device/connectivity";

export const browserConnectivity: Connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    window.addEventListener("online", () => listener(true), { signal: controller.signal });
    window.addEventListener("offline", () => listener(false), { signal: controller.signal });
    listener(navigator.onLine);
    return () => controller.abort();
  },
};
