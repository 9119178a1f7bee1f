import { Component, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { useColors } from "../theme";
import { EmptyState } from "./states/EmptyState";

function CrashScreen({ onRestart }: { onRestart(): void }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ScrollView style={{ backgroundColor: colors.background }} contentContainerStyle={styles.content}>
      <EmptyState
        icon="alert-circle-outline"
        tone="warning"
        title={t("common.crash.title")}
        message={t("common.crash.message")}
        action={{ label: t("common.crash.restart"), onPress: onRestart }}
      />
    </ScrollView>
  );
}

interface ErrorBoundaryProps {
  /** Called before the children render again. */
  onRestart(): void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  restartChildren = (): void => {
    this.props.onRestart();
    this.setState({ hasFailed: false });
  };

  render(): ReactNode {
    return this.state.hasFailed ? <CrashScreen onRestart={this.restartChildren} /> : this.props.children;
  }
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
