import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useAppDispatch, useAppSelector } from "../store/hooks";
import { reminderOpened, selectTappedTarget } from "../store/remindersSlice";

/** Opens the quota or the assembly of a tapped reminder. It belongs in the first screen of the member's stack. */
export function useReminderNavigation(): void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const target = useAppSelector(selectTappedTarget);

  useEffect(() => {
    if (target === null) {
      return;
    }
    if ("quotaId" in target) {
      navigation.navigate("QuotaDetail", target);
    } else {
      navigation.navigate("MemberTabs", { screen: "Assemblies", params: target }, { pop: true });
    }
    dispatch(reminderOpened());
  }, [dispatch, navigation, target]);
}
