import { useRef, useState } from "react";

import { CODE_LENGTH } from "./CodeInput";
import { useVerifyCodeMutation } from "../../api";
import { toApiError } from "../../api/errors";
import { useServices } from "../../device/services";
import { type AsyncAction, useAsyncAction } from "../../hooks/useAsyncAction";
import type { StackParamList } from "../../navigation/types";
import { useAppDispatch } from "../../store/hooks";
import { startSession } from "../../store/sessionThunks";

interface CodeVerification extends AsyncAction {
  code: string;
  /** Submits the code once it is complete. */
  changeCode(code: string): void;
}

export function useCodeVerification({ identifier, purpose }: StackParamList["CodeEntry"]): CodeVerification {
  const dispatch = useAppDispatch();
  const { deviceInfo } = useServices();
  const [verifyCode] = useVerifyCodeMutation();
  const [code, setCode] = useState("");
  // The last digit submits before its state update renders.
  const latestCode = useRef(code);

  const verification = useAsyncAction(async () => {
    try {
      const tokens = await verifyCode({ identifier, code: latestCode.current, deviceName: deviceInfo.name }).unwrap();
      await dispatch(startSession(tokens, { isPasswordPending: purpose === "setPassword" }));
    } catch (error) {
      if (toApiError(error).code === "wrong_code") {
        setCode("");
      }
      throw error;
    }
  }, "inline");

  function changeCode(newCode: string): void {
    latestCode.current = newCode;
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) {
      verification.run();
    }
  }

  return { ...verification, code, changeCode };
}
