import { StackActions, useNavigation } from "@react-navigation/native";
import { skipToken } from "@reduxjs/toolkit/query";

import { type SlipPreview, type SlipSelection, useIssueSlipMutation, usePreviewSlipQuery } from "../../api";
import { useServices } from "../../device/services";
import { type AsyncAction, useAsyncAction } from "../../hooks/useAsyncAction";
import { useIdempotencyKey } from "../../hooks/useIdempotencyKey";

export interface SlipDraft {
  /** The total on screen. The server refuses to issue a slip for any other amount. */
  totalCents: number;
  /** The server's preview of the selection, or that of the previous selection until it arrives. */
  preview?: SlipPreview;
  previewError: unknown;
  retryPreview(): void;
  /** Whether the member has seen the total and the warnings of this selection. */
  isReady: boolean;
  submission: AsyncAction;
}

/** Previews `selection`, issues its slip and opens it. `selection` is null while nothing is selected. */
export function useSlipDraft(quotaId: string, selection: SlipSelection | null, totalCents: number): SlipDraft {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const previewQuery = usePreviewSlipQuery(selection ? { quotaId, selection } : skipToken);
  const [issueSlip] = useIssueSlipMutation();
  const getIdempotencyKey = useIdempotencyKey();

  const submission = useAsyncAction(async () => {
    if (selection === null) {
      return;
    }
    const request = { quotaId, selection, expectedAmount: totalCents };
    const slip = await issueSlip({ ...request, idempotencyKey: getIdempotencyKey(request) }).unwrap();
    haptics.playSuccess();
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.replace("SlipDetail", { slipId: slip.id }));
    }
  }, "inline");

  return {
    totalCents,
    preview: selection === null ? undefined : previewQuery.data,
    previewError: previewQuery.isFetching ? undefined : previewQuery.error,
    retryPreview: () => void previewQuery.refetch(),
    isReady: previewQuery.currentData !== undefined && !previewQuery.isFetching,
    submission,
  };
}
