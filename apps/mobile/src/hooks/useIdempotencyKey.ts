import { useRef } from "react";

import { useServices } from "../device/services";

/** Returns a function that gives a retry of the same request the same key, so a lost response creates no duplicate. */
export function useIdempotencyKey(): (request: object) => string {
  const { crypto } = useServices();
  const lastAttempt = useRef({ requestText: "", key: "" });

  return (request) => {
    const requestText = JSON.stringify(request);
    if (lastAttempt.current.requestText !== requestText) {
      lastAttempt.current = { requestText, key: crypto.generateId() };
    }
    return lastAttempt.current.key;
  };
}
