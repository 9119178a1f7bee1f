import type { ReactNode } from "react";

import { SCREEN_OPTIONS, Stack } from "./stack";
import { CodeEntryScreen } from "../screens/auth/CodeEntryScreen";
import { CodeRequestScreen } from "../screens/auth/CodeRequestScreen";
import { LockScreen } from "../screens/auth/LockScreen";
import { SignInScreen } from "../screens/auth/SignInScreen";

export function AuthNavigator({ isLocked }: { isLocked: boolean }): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ ...SCREEN_OPTIONS, statusBarStyle: "light" }}>
      {isLocked && <Stack.Screen name="Lock" component={LockScreen} />}
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="CodeRequest" component={CodeRequestScreen} />
      <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
    </Stack.Navigator>
  );
}
