import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { usePermissionRequest } from "./usePermissionRequest";
import { Button, ButtonRow } from "../../components/Button";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { Text } from "../../components/Text";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { selectNotificationPermission } from "../../store/remindersSlice";
import { selectSettings, settingsChanged } from "../../store/settingsSlice";
import { spacing } from "../../theme";

/** Explains reminders before the system asks for permission, which iOS does only once. */
export function ReminderPrompt(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectNotificationPermission);
  const { isReminderPromptAnswered } = useAppSelector(selectSettings);
  const permissionRequest = usePermissionRequest();

  if (permission !== "requestable" || isReminderPromptAnswered) {
    return null;
  }
  return (
    <Card>
      <View style={styles.row}>
        <IconTile icon="bell-ring-outline" tone="warning" />
        <View style={styles.text}>
          <Text variant="heading" role="heading">
            {t("reminders.prompt.title")}
          </Text>
          <Text color="textSecondary">{t("reminders.prompt.message")}</Text>
        </View>
      </View>
      <ButtonRow>
        <Button label={t("reminders.prompt.allow")} variant="tonal" size="small" onPress={permissionRequest.run} />
        <Button
          label={t("common.notNow")}
          variant="text"
          size="small"
          onPress={() => dispatch(settingsChanged({ isReminderPromptAnswered: true }))}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  text: { flex: 1 },
});
