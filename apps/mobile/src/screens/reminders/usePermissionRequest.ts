import { useTranslation } from "react-i18next";

import { useServices } from "../../device/services";
import { type AsyncAction, useAsyncAction } from "../../hooks/useAsyncAction";
import { useSnackbar } from "../../hooks/useSnackbar";
import { useAppDispatch } from "../../store/hooks";
import { permissionChanged } from "../../store/remindersSlice";
import { settingsChanged } from "../../store/settingsSlice";

/** Shows the system's permission dialog. After either answer, the statement stops offering reminders. */
export function usePermissionRequest(): AsyncAction {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { notifications } = useServices();
  const { showSuccess } = useSnackbar();

  return useAsyncAction(async () => {
    await notifications.createChannel(t("reminders.title"));
    const permission = await notifications.requestPermission();
    dispatch(permissionChanged(permission));
    dispatch(settingsChanged({ isReminderPromptAnswered: true }));
    if (permission === "granted") {
      showSuccess(t("reminders.prompt.enabled"));
    }
  });
}
