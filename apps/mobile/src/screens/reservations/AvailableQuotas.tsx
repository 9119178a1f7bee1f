import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NextPageButton } from "./NextPageButton";
import { type QuotaReference, useListAvailableQuotaPagesInfiniteQuery } from "../../api";
import { mergePages } from "../../api/pagination";
import { Card } from "../../components/Card";
import { QuotaGrid } from "../../components/reservations/QuotaGrid";
import { SectionHeader } from "../../components/SectionHeader";
import { LoadFailureNotice } from "../../components/states/LoadFailureNotice";
import { Spinner } from "../../components/states/Spinner";

interface AvailableQuotasProps {
  groupId: string;
  maxCount: number;
  selectedQuotas: QuotaReference[];
  onChange(selectedQuotas: QuotaReference[]): void;
}

export function AvailableQuotas({ groupId, maxCount, selectedQuotas, onChange }: AvailableQuotasProps): ReactNode {
  const { t } = useTranslation();
  const query = useListAvailableQuotaPagesInfiniteQuery(groupId, { refetchOnMountOrArgChange: true });
  // A selected quota stays in the grid after a refetch omits it, so that it can still be deselected.
  const quotas = mergePages([...(query.currentData?.pages ?? []), { items: selectedQuotas, nextPage: null }]);

  return (
    <Card>
      <SectionHeader
        title={t("reservations.new.availableQuotas")}
        caption={t("reservations.new.selectedCount", { selected: selectedQuotas.length, max: maxCount })}
      />
      <LoadFailureNotice query={query} />
      {query.isLoading && <Spinner />}
      <QuotaGrid
        quotas={quotas.sort((first, second) => first.number - second.number)}
        selectedQuotas={selectedQuotas}
        canSelect={() => selectedQuotas.length < maxCount}
        onChange={onChange}
      />
      <NextPageButton label={t("reservations.new.moreQuotas")} query={query} />
    </Card>
  );
}
