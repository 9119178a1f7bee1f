import { useEffect } from "react";

import { useUpdateUserMutation } from "../api";
import { selectIsOnline } from "../store/connectivitySlice";
import { useAppSelector } from "../store/hooks";
import { selectLock } from "../store/lockSlice";

/** The toggle works offline. A failed update is sent again on reconnecting and at the next start. */
export function useLockChoiceSync(): void {
  const biometricEnabled = useAppSelector((state) => selectLock(state).unsyncedChoice);
  const isOnline = useAppSelector(selectIsOnline);
  const [updateUser] = useUpdateUserMutation();

  useEffect(() => {
    if (isOnline && biometricEnabled !== null) {
      void updateUser({ biometricEnabled });
    }
  }, [biometricEnabled, isOnline, updateUser]);
}
