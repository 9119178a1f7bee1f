import { useEffect } from "react";
import type { UseFormReturn } from "react-hook-form";
import { AppState } from "react-native";
import { useDebouncedCallback } from "use-debounce";

import type { DraftWriter } from "./useDraftWriter";
import type { SaleClient } from "../../../api";

const SAVE_DELAY_MS = 300;
const MAX_SAVE_DELAY_MS = 1_000;

/** The form changes its values in place, and the store freezes what it receives. */
function copyClient(client: SaleClient): SaleClient {
  return { ...client, address: { ...client.address } };
}

/**
 * Saves the form as it changes, without rendering it. Leaving the step or the app saves at once.
 * Returns the function that cancels a pending save.
 */
export function useAutosave({ subscribe, getValues }: UseFormReturn<SaleClient>, writer: DraftWriter): () => void {
  const saveClient = useDebouncedCallback(
    () => writer.saveChanges({ client: copyClient(getValues()) }),
    SAVE_DELAY_MS,
    {
      maxWait: MAX_SAVE_DELAY_MS,
    },
  );

  useEffect(() => {
    const unsubscribe = subscribe({ formState: { values: true }, callback: () => void saveClient() });
    const appStateSubscription = AppState.addEventListener("change", () => void saveClient.flush());
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      void saveClient.flush();
    };
  }, [subscribe, saveClient]);

  return saveClient.cancel;
}
