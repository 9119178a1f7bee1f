import { type ReactNode, useEffect } from "react";

import { AuthNavigator } from "./AuthNavigator";
import { MemberNavigator } from "./MemberNavigator";
import { NavigationRoot } from "./NavigationRoot";
import { SellerNavigator } from "./SellerNavigator";
import { UserContext } from "../hooks/useUser";
import { ProfileChoiceScreen } from "../screens/auth/ProfileChoiceScreen";
import { useAppDispatch, useAppSelector } from "../store/hooks";
import { selectActiveProfile, selectUser } from "../store/sessionSlice";
import { watchDeviceState } from "../sync/deviceState";
import { SessionSync } from "../sync/SessionSync";

export function RootNavigator(): ReactNode {
  const user = useAppSelector(selectUser);
  const profile = useAppSelector(selectActiveProfile);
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
      <NavigationRoot key={profile}>
        {profile === null && <ProfileChoiceScreen />}
        {profile === "member" && <MemberNavigator />}
        {profile === "seller" && <SellerNavigator />}
      </NavigationRoot>
    </UserContext>
  );
}
