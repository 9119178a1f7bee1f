import { type ReactNode, useEffect } from "react";

import type { User } from "../api";
import { connectLiveUpdates } from "./liveUpdates";
import { OfflineQueries } from "./OfflineQueries";
import { ReminderSync } from "./ReminderSync";
import { SaleOutbox } from "./SaleOutbox";
import { useLockChoiceSync } from "./useLockChoiceSync";
import { useAppDispatch } from "../store/hooks";

/** The background work of a session. It renders nothing, and stops when it unmounts. */
export function SessionSync({ user }: { user: User }): ReactNode {
  const dispatch = useAppDispatch();
  useEffect(() => dispatch(connectLiveUpdates()), [dispatch]);
  useLockChoiceSync();

  return (
    <>
      <OfflineQueries user={user} />
      {user.roles.includes("member") && <ReminderSync userId={user.id} />}
      {user.roles.includes("seller") && <SaleOutbox sellerId={user.id} />}
    </>
  );
}
