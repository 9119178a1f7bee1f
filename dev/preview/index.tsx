import { App } from "@cotalume/mobile/src/App";
import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { browserServices } from "./services";

function Preview(): ReactNode {
  return (
    <View style={styles.phone}>
      <App services={browserServices} />
    </View>
  );
}

const styles = StyleSheet.create({
  phone: { flex: 1, overflow: "hidden" },
});

// The transform makes the body the container of dialogs, which are positioned as fixed.
Object.assign(document.body.style, { maxWidth: "430px", margin: "0 auto", transform: "translateZ(0)" });
document.documentElement.style.background = "#DDE3E1";

registerRootComponent(Preview);
