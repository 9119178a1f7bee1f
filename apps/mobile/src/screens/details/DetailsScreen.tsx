import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { DetailsForm } from "./DetailsForm";
import { PendingChange } from "./PendingChange";
import { type MemberDetails, useGetDetailsQuery } from "../../api";
import { Screen } from "../../components/layout/Screen";
import { TopBar } from "../../components/layout/TopBar";
import { QueryContent } from "../../components/states/QueryContent";
import { Skeleton } from "../../components/states/Skeleton";
import { StaleDataNotice } from "../../components/states/StaleDataNotice";

export function DetailsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useGetDetailsQuery();
  // Submitting replaces the pending change with one of another id, which ends the editing.
  const [editedChangeId, setEditedChangeId] = useState<string | null>(null);
  const notice = <StaleDataNotice query={query} offlineReason={t("details.offlineReason")} />;

  function renderDetails(details: MemberDetails): ReactNode {
    const change = details.latestChange?.status === "pending" ? details.latestChange : null;
    return change && change.id !== editedChangeId ? (
      <PendingChange details={details} change={change} notice={notice} onEdit={() => setEditedChangeId(change.id)} />
    ) : (
      <DetailsForm details={details} initialDetails={change?.payload ?? details} notice={notice} />
    );
  }

  return (
    <Screen>
      <TopBar title={t("details.title")} />
      <QueryContent query={query} skeleton={<Skeleton heights={[96, 220, 280]} />}>
        {renderDetails}
      </QueryContent>
    </Screen>
  );
}
