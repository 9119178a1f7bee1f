import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { GroupCard } from "./GroupCard";
import { NextPageButton } from "./NextPageButton";
import type { GroupAvailability } from "../../api";
import type { PagedQueryResult } from "../../api/queryResult";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { SectionHeader } from "../../components/SectionHeader";
import { EmptyState } from "../../components/states/EmptyState";
import { QueryContent } from "../../components/states/QueryContent";
import { Skeleton } from "../../components/states/Skeleton";
import { StaleDataNotice } from "../../components/states/StaleDataNotice";

interface GroupListProps {
  query: PagedQueryResult<GroupAvailability>;
  onSelect(availability: GroupAvailability): void;
  /** Undefined when no filter is set. */
  onClearFilter?(): void;
}

function NoGroups({ onClearFilter }: Pick<GroupListProps, "onClearFilter">): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="bookmark-outline"
      title={t("reservations.new.noGroups.title")}
      message={t(`reservations.new.noGroups.${onClearFilter ? "filteredMessage" : "message"}`)}
      action={onClearFilter && { label: t("reservations.new.noGroups.clearFilters"), onPress: onClearFilter }}
    />
  );
}

export function GroupList({ query, onSelect, onClearFilter }: GroupListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryContent query={query} skeleton={<Skeleton heights={[68, 68, 68, 68]} />}>
      {({ pages }) => {
        const groups = pages.flatMap((page) => page.items);
        return (
          <ScrollContent onRefresh={query.refetch}>
            <StaleDataNotice query={query} offlineReason={t("reservations.offlineReason")} />
            {groups.length === 0 ? (
              <NoGroups onClearFilter={onClearFilter} />
            ) : (
              <SectionHeader title={t("reservations.new.chooseGroup")} />
            )}
            {groups.map((availability) => (
              <GroupCard
                key={availability.group.id}
                availability={availability}
                isSelected={false}
                onPress={() => onSelect(availability)}
              />
            ))}
            <NextPageButton label={t("reservations.new.moreGroups")} query={query} />
          </ScrollContent>
        );
      }}
    </QueryContent>
  );
}
