import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AuthLayout } from "./AuthLayout";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/states/EmptyState";
import { useServices } from "../../device/services";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useLockToggle } from "../../hooks/useLockToggle";
import { useUser } from "../../hooks/useUser";
import { useAppDispatch } from "../../store/hooks";
import { writeLockChoice } from "../../store/lockChoices";
import { lockConfigured } from "../../store/lockSlice";

export function LockOfferScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useUser();
  const { secureStorage } = useServices();
  const toggle = useLockToggle();
  const decline = useAsyncAction(async () => {
    dispatch(lockConfigured({ isEnabled: false, isOfferPending: false }));
    await writeLockChoice(secureStorage, user.id, false);
  });

  return (
    <AuthLayout>
      <EmptyState icon="fingerprint" title={t("lock.offer.title")} message={t("lock.offer.message")} />
      <Button label={t("lock.offer.accept")} isLoading={toggle.isRunning} onPress={toggle.run} />
      <Button label={t("common.notNow")} variant="text" disabled={toggle.isRunning} onPress={decline.run} />
    </AuthLayout>
  );
}
