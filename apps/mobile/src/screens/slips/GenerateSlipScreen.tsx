import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { AnticipationSlipForm } from "./AnticipationSlipForm";
import { BalanceSlipForm } from "./BalanceSlipForm";
import { OpenSlipForm } from "./OpenSlipForm";
import { type SlipSelection, usePreviewSlipQuery } from "../../api";
import { toApiError } from "../../api/errors";
import { Screen } from "../../components/layout/Screen";
import { Content, ScrollContent } from "../../components/layout/ScrollContent";
import { TopBar } from "../../components/layout/TopBar";
import { SegmentedControl } from "../../components/SegmentedControl";
import { EmptyState } from "../../components/states/EmptyState";
import { QueryContent } from "../../components/states/QueryContent";
import { Skeleton } from "../../components/states/Skeleton";
import { useQuota } from "../../hooks/useQuota";
import type { ScreenProps } from "../../navigation/types";

const SLIP_TYPES: SlipSelection["type"][] = ["open", "balance", "anticipation"];
const FORMS = { open: OpenSlipForm, balance: BalanceSlipForm, anticipation: AnticipationSlipForm };

export function GenerateSlipScreen({ navigation, route }: ScreenProps<"GenerateSlip">): ReactNode {
  const { t } = useTranslation();
  const { quotaId } = route.params;
  const [type, setType] = useState(route.params.type);
  const quotaQuery = useQuota(quotaId);
  // Without a choice of installments, the preview prices every one that this type of slip may cover.
  const eligibleQuery = usePreviewSlipQuery({ quotaId, selection: { type } });

  const Form = FORMS[type];
  const skeleton = <Skeleton heights={[280, 64]} />;

  return (
    <Screen>
      <TopBar title={t("slips.generate.title")} />
      <Content>
        <SegmentedControl
          options={SLIP_TYPES.map((value) => ({ value, label: t(`slips.types.${value}`) }))}
          value={type}
          onChange={setType}
        />
      </Content>
      {toApiError(eligibleQuery.error).code === "nothing_to_pay" ? (
        <ScrollContent>
          <EmptyState
            icon="check-decagram-outline"
            title={t("slips.generate.nothingToPay")}
            message={t("errors.nothing_to_pay")}
            action={{ label: t("slips.detail.viewQuota"), onPress: () => navigation.popTo("QuotaDetail", { quotaId }) }}
          />
        </ScrollContent>
      ) : (
        <QueryContent query={quotaQuery} skeleton={skeleton}>
          {({ quota }) => (
            <QueryContent query={eligibleQuery} skeleton={skeleton}>
              {({ quote }) => <Form quota={quota} fullQuote={quote} />}
            </QueryContent>
          )}
        </QueryContent>
      )}
    </Screen>
  );
}
