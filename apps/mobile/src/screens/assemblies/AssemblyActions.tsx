import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { type Assembly, type Quota, useGetBidOfferQuery } from "../../api";
import { Button } from "../../components/Button";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useOpenUrl } from "../../hooks/useOpenUrl";
import { spacing } from "../../theme";

interface BidButtonProps {
  assemblyId: string;
  quota: Quota;
  showsQuotaNumber: boolean;
}

/** Renders only for the assembly that takes the quota's bids, according to the server's clock. */
function BidButton({ assemblyId, quota, showsQuotaNumber }: BidButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const terms = useGetBidOfferQuery(quota.id).data?.terms;
  const hasBid = Boolean(terms?.submittedBid);

  if (terms?.assembly?.id !== assemblyId || (terms.blockingReason === "bid_cutoff_passed" && !hasBid)) {
    return null;
  }
  const action = t(hasBid ? "assemblies.viewBid" : "assemblies.placeBid");
  return (
    <Button
      label={showsQuotaNumber ? t("assemblies.quotaAction", { action, number: quota.number }) : action}
      size="small"
      disabled={!isOnline && !hasBid}
      onPress={() => navigation.navigate("BidOffer", { quotaId: quota.id })}
      style={styles.button}
    />
  );
}

export function AssemblyActions({ assembly, quotas }: { assembly: Assembly; quotas: Quota[] }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { onlineUrl } = assembly;

  return (
    <View style={styles.actions}>
      {onlineUrl !== null && (
        <Button
          label={t("assemblies.openLink")}
          variant="tonal"
          size="small"
          onPress={() => openUrl(onlineUrl)}
          style={styles.button}
        />
      )}
      {quotas
        .filter(({ status }) => status === "active")
        .map((quota) => (
          <BidButton key={quota.id} assemblyId={assembly.id} quota={quota} showsQuotaNumber={quotas.length > 1} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md },
  button: { flexGrow: 1, minWidth: "45%", maxWidth: "100%", marginTop: spacing.md },
});
