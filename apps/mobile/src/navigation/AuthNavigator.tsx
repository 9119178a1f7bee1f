import type { ReactNode } from "react";

import { SCREEN_OPTIONS, Stack } from "./stack";
import { SignInScreen } from "../screens/auth/SignInScreen";

export function AuthNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Navigator>
  );
}
