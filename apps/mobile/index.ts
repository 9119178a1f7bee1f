import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";

import { App } from "./src/App";
import { createNativeServices } from "./src/device/nativeServices";

void preventAutoHideAsync();
const services = createNativeServices();

registerRootComponent(() => createElement(App, { services }));
