import { type ReactNode, useEffect } from "react";

import { AuthNavigator } from "./AuthNavigator";
import { MemberNavigator } from "./MemberNavigator";
import { NavigationRoot } from "./NavigationRoot";
import { SellerNavigator } from "./SellerNavigator";
import { UserContext } from "../hooks/useUser";
import { NewPasswordScreen } from "../screens/auth/NewPasswordScreen";
import { ProfileChoiceScreen } from "../screens/auth/ProfileChoiceScreen";
import { useAppDispatch, useAppSelector } from "../store/hooks";
import { selectActiveProfile, selectIsPasswordPending, selectUser } from "../store/sessionSlice";
import { watchDeviceState } from "../sync/deviceState";
import { SessionSync } from "../sync/SessionSync";

/** The steps that follow a sign-in, and then the active profile's screens. */
function SessionScreens(): ReactNode {
  const isPasswordPending = useAppSelector(selectIsPasswordPending);
  const profile = useAppSelector(selectActiveProfile);

  if (isPasswordPending) {
    return <NewPasswordScreen />;
  }
  if (profile === null) {
    return <ProfileChoiceScreen />;
  }
  return (
    <NavigationRoot key={profile}>{profile === "member" ? <MemberNavigator /> : <SellerNavigator />}</NavigationRoot>
  );
}

export function RootNavigator(): ReactNode {
  const user = useAppSelector(selectUser);
  const dispatch = useAppDispatch();
  useEffect(() => dispatch(watchDeviceState()), [dispatch]);

  if (user === null) {
    return (
      <NavigationRoot>
        <AuthNavigator />
      </NavigationRoot>
    );
  }
  return (
    <UserContext key={user.id} value={user}>
      <SessionSync user={user} />
      <SessionScreens />
    </UserContext>
  );
}
