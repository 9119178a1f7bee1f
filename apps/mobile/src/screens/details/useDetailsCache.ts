import { api, type MemberDetails } from "../../api";
import { useAppDispatch } from "../../store/hooks";

/** Storing a mutation's response shows the new state at once, even if the refetch that follows is slow or fails. */
export function useDetailsCache(): { storeDetails(details: MemberDetails): void } {
  const dispatch = useAppDispatch();
  return { storeDetails: (details) => dispatch(api.util.updateQueryData("getDetails", undefined, () => details)) };
}
