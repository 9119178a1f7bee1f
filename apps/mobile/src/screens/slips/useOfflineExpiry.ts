import type { SlipSummary } from "../../api";
import { useIsOnline } from "../../hooks/useIsOnline";
import { getToday } from "../../lib/dates";

/** Returns the function that expires a cached slip by the device's date, while the server cannot report its status. */
export function useOfflineExpiry(): <Slip extends SlipSummary>(slip: Slip) => Slip {
  const isOnline = useIsOnline();
  return (slip) =>
    !isOnline && slip.status === "issued" && slip.dueDate < getToday() ? { ...slip, status: "expired" } : slip;
}
