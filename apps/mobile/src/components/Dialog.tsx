import { type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radius, spacing, useColors, useIsMotionReduced } from "../theme";
import { LockContext } from "./LockableContent";
import { Text } from "./Text";

export interface DialogProps {
  title: string;
  isVisible: boolean;
  onDismiss(): void;
}

/** A sheet at the bottom of the screen. A native modal keeps screen readers and Android's back button inside it. */
export function Dialog({ title, isVisible, onDismiss, children }: DialogProps & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  const { isLocked, isHidden } = use(LockContext);

  return (
    <Modal
      aria-label={title}
      visible={isVisible && !isLocked}
      onRequestClose={onDismiss}
      animationType={isMotionReduced ? "none" : "fade"}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.container, { backgroundColor: colors.backdrop }]}>
        <Pressable role="button" aria-label={t("common.close")} onPress={onDismiss} style={styles.backdrop} />
        <View
          style={[
            styles.sheet,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom },
            isHidden && styles.hidden,
          ]}
        >
          <Text variant="title" role="heading" style={styles.title}>
            {title}
          </Text>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  backdrop: { flexGrow: 1, minHeight: "12%" },
  sheet: { flexShrink: 1, borderTopLeftRadius: radius.header, borderTopRightRadius: radius.header },
  hidden: { opacity: 0 },
  title: { padding: spacing.xl, paddingBottom: spacing.md },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
});
