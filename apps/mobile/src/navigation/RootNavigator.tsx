import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AuthNavigator } from "./AuthNavigator";
import { MemberNavigator } from "./MemberNavigator";
import { NavigationRoot } from "./NavigationRoot";
import { SellerNavigator } from "./SellerNavigator";
import { LockableContent } from "../components/LockableContent";
import { UserContext } from "../hooks/useUser";
import { LockOfferScreen } from "../screens/auth/LockOfferScreen";
import { NewPasswordScreen } from "../screens/auth/NewPasswordScreen";
import { ProfileChoiceScreen } from "../screens/auth/ProfileChoiceScreen";
import { useAppSelector } from "../store/hooks";
import { selectIsLocked, selectIsLockedAtStart, selectLock } from "../store/lockSlice";
import { selectActiveProfile, selectIsPasswordPending, selectUser } from "../store/sessionSlice";
import { SessionSync } from "../sync/SessionSync";

/** The steps that follow a sign-in, and then the active profile's screens. */
function SessionScreens(): ReactNode {
  const isPasswordPending = useAppSelector(selectIsPasswordPending);
  const isLockOfferPending = useAppSelector((state) => selectLock(state).isOfferPending);
  const profile = useAppSelector(selectActiveProfile);

  if (isPasswordPending) {
    return <NewPasswordScreen />;
  }
  if (isLockOfferPending) {
    return <LockOfferScreen />;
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
  const isLocked = useAppSelector(selectIsLocked);
  const isLockedAtStart = useAppSelector(selectIsLockedAtStart);

  return (
    <>
      {user !== null && !isLockedAtStart && (
        <UserContext key={user.id} value={user}>
          <SessionSync user={user} />
          <LockableContent>
            <SessionScreens />
          </LockableContent>
        </UserContext>
      )}
      {(user === null || isLocked) && (
        <View style={StyleSheet.absoluteFill}>
          <NavigationRoot>
            <AuthNavigator isLocked={isLocked} />
          </NavigationRoot>
        </View>
      )}
    </>
  );
}
