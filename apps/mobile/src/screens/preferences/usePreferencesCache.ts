import { api, type PaymentPreferences } from "../../api";
import { useAppDispatch } from "../../store/hooks";

/** Storing a mutation's response shows the new state at once, even if the refetch that follows is slow or fails. */
export function usePreferencesCache(): { storePreferences(preferences: PaymentPreferences): void } {
  const dispatch = useAppDispatch();
  return {
    storePreferences: (preferences) =>
      dispatch(
        api.util.updateQueryData("listPaymentPreferences", undefined, (items) =>
          items.map((item) => (item.quotaId === preferences.quotaId ? preferences : item)),
        ),
      ),
  };
}
