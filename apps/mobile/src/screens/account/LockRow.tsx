import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";

import { IconTile } from "../../components/IconTile";
import { SwitchRow } from "../../components/SwitchRow";
import type { BiometricAvailability } from "../../device/biometrics";
import { useServices } from "../../device/services";
import { useLockToggle } from "../../hooks/useLockToggle";

/** Read again on each app state change, because the user enrols in the phone's settings. */
function useBiometricAvailability(): BiometricAvailability {
  const { biometrics } = useServices();
  const [availability, setAvailability] = useState<BiometricAvailability>("available");

  useEffect(() => {
    const readAvailability = (): void => void biometrics.getAvailability().then(setAvailability);
    readAvailability();
    const subscription = AppState.addEventListener("change", readAvailability);
    return () => subscription.remove();
  }, [biometrics]);

  return availability;
}

export function LockRow(): ReactNode {
  const { t } = useTranslation();
  const availability = useBiometricAvailability();
  const { isEnabled, run } = useLockToggle();
  const isDisabled = !isEnabled && availability !== "available";

  return (
    <SwitchRow
      leading={<IconTile icon="fingerprint" tone={isDisabled ? "neutral" : "primary"} />}
      title={t("lock.setting")}
      subtitle={t(`lock.availability.${availability}`)}
      value={isEnabled}
      disabled={isDisabled}
      onChange={run}
    />
  );
}
