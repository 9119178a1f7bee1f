import { Stack } from "./stack";
import { ChangePasswordScreen } from "../screens/account/ChangePasswordScreen";
import { DeletionScreen } from "../screens/account/DeletionScreen";
import { DevicesScreen } from "../screens/account/DevicesScreen";

/** The screens that the Account tab opens in both profiles. */
export const ACCOUNT_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="Devices" component={DevicesScreen} />
    <Stack.Screen name="Deletion" component={DeletionScreen} />
  </Stack.Group>
);
