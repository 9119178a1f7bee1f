import type { ReactNode } from "react";

import { SignInScreen } from "../screens/auth/SignInScreen";
import { SCREEN_OPTIONS, Stack } from "./stack";

export function AuthNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Navigator>
  );
}
