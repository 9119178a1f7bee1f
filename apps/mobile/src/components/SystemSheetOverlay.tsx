import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

import { Button } from "./Button";
import { Logo } from "./Logo";
import { Text } from "./Text";
import { useUnlock } from "../hooks/useUnlock";
import { spacing, useColors } from "../theme";

/** Hides an iOS system sheet, which the app cannot close. It hides the lock screen too, so it has its own button. */
export function SystemSheetOverlay({ isLocked }: { isLocked: boolean }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { unlock, failure } = useUnlock();

  return (
    <FullWindowOverlay>
      <View style={[styles.overlay, { backgroundColor: colors.header }]}>
        <Logo />
        {isLocked && (
          <>
            <Text color="onHeader" align="center">
              {t(failure === null ? "lock.title" : `lock.failures.${failure}`)}
            </Text>
            <Button
              label={t("lock.unlock")}
              icon="fingerprint"
              variant="tonal"
              isLoading={unlock.isRunning}
              onPress={unlock.run}
              style={styles.button}
            />
          </>
        )}
      </View>
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: "center", justifyContent: "center", gap: spacing.xl, padding: spacing.xl },
  button: { alignSelf: "stretch" },
});
