import { useEffect, useState } from "react";

/** Returns the seconds left since mounting. Each tick reads the clock, because timers stop in the background. */
export function useCountdown(durationSeconds: number): number {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

  useEffect(() => {
    const endTime = Date.now() + durationSeconds * 1000;
    const timer = setInterval(() => {
      const seconds = Math.max(0, Math.round((endTime - Date.now()) / 1000));
      setRemainingSeconds(seconds);
      if (seconds === 0) {
        clearInterval(timer);
      }
    }, 1000);
    return () => clearInterval(timer);
  }, [durationSeconds]);

  return remainingSeconds;
}
