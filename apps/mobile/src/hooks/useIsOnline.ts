import { selectIsOnline } from "../store/connectivitySlice";
import { useAppSelector } from "../store/hooks";

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
