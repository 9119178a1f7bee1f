import { useEffect, useId } from "react";
import { Platform } from "react-native";

import { useAppDispatch } from "../store/hooks";
import { systemSheetClosed, systemSheetOpened } from "../store/lockSlice";

/**
 * Tells the lock that a picker, share sheet, print dialog or document viewer is open.
 * iOS presents them above every screen of the app, the lock included. On Android they are activities of other apps.
 */
export function useSystemSheet(isOpen: boolean): void {
  const dispatch = useAppDispatch();
  const sheetId = useId();

  useEffect(() => {
    if (!isOpen || Platform.OS !== "ios") {
      return;
    }
    dispatch(systemSheetOpened(sheetId));
    return () => void dispatch(systemSheetClosed(sheetId));
  }, [dispatch, isOpen, sheetId]);
}
