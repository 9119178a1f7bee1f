import { useUser } from "./useUser";
import { useAppDispatch, useAppSelector } from "../store/hooks";
import { type Profile, profileChosen, selectActiveProfile } from "../store/sessionSlice";

interface ProfileSwitch {
  activeProfile: Profile;
  otherProfile: Profile;
  switchProfile(): void;
}

/** Returns null for a user with one profile. */
export function useProfileSwitch(): ProfileSwitch | null {
  const dispatch = useAppDispatch();
  const activeProfile = useAppSelector(selectActiveProfile);
  const otherProfile = useUser().roles.find((role) => role !== activeProfile);

  if (activeProfile === null || otherProfile === undefined) {
    return null;
  }
  return { activeProfile, otherProfile, switchProfile: () => dispatch(profileChosen(otherProfile)) };
}
