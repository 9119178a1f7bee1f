import { useEffect, useState } from "react";

const UPDATE_INTERVAL_MS = 10_000;

/** The device's clock, in milliseconds, for countdowns. The server's clock decides every deadline. */
export function useCurrentTime(): number {
  const [currentTime, setCurrentTime] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return currentTime;
}
