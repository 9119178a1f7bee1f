import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../theme";
import { Text } from "./Text";

interface DetailRowProps {
  label: string;
  /** Text, or an element such as `<Amount>`. */
  value: ReactNode;
  isEmphasized?: boolean;
}

export function DetailRow({ label, value, isEmphasized }: DetailRowProps): ReactNode {
  const isText = typeof value === "string";
  return (
    <View accessible style={styles.row}>
      <Text
        variant={isEmphasized ? "bodyStrong" : "body"}
        color={isEmphasized ? "text" : "textSecondary"}
        style={isText ? styles.labelBesideText : styles.flexible}
      >
        {label}
      </Text>
      {isText ? (
        <Text variant="bodyStrong" align="right" style={styles.flexible}>
          {value}
        </Text>
      ) : (
        value
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  labelBesideText: { maxWidth: "60%" },
  flexible: { flex: 1 },
});
