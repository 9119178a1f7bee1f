import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ListOpenGroupsApiArg } from "../../api";
import { Chip, ChipRow } from "../../components/Chip";
import { OptionDialog } from "../../components/OptionDialog";
import { useDialog } from "../../hooks/useDialog";

const RANGES = ["any", "low", "medium", "high"] as const;
type Range = (typeof RANGES)[number];

export interface GroupFilter {
  credit: Range;
  term: Range;
}

export const NO_GROUP_FILTER: GroupFilter = { credit: "any", term: "any" };

const CREDIT_BOUNDS: Record<Range, ListOpenGroupsApiArg> = {
  any: {},
  low: { maxCreditValue: 100_000_00 },
  medium: { minCreditValue: 100_000_00, maxCreditValue: 300_000_00 },
  high: { minCreditValue: 300_000_01 },
};

const TERM_BOUNDS: Record<Range, ListOpenGroupsApiArg> = {
  any: {},
  low: { maxTermMonths: 60 },
  medium: { minTermMonths: 61, maxTermMonths: 120 },
  high: { minTermMonths: 121 },
};

export function getGroupBounds({ credit, term }: GroupFilter): ListOpenGroupsApiArg {
  return { ...CREDIT_BOUNDS[credit], ...TERM_BOUNDS[term] };
}

interface GroupFiltersProps {
  filter: GroupFilter;
  onChange(filter: GroupFilter): void;
}

function RangeChip({ name, filter, onChange }: GroupFiltersProps & { name: keyof GroupFilter }): ReactNode {
  const { t } = useTranslation();
  const dialog = useDialog();
  const prefix = `reservations.new.${name}Filter` as const;
  const range = filter[name];

  return (
    <>
      <Chip
        label={t(`${prefix}.${range === "any" ? "title" : range}`)}
        trailingIcon="menu-down"
        isSelected={range !== "any"}
        onPress={dialog.open}
      />
      <OptionDialog
        title={t(`${prefix}.title`)}
        options={RANGES.map((value) => ({ value, label: t(`${prefix}.${value}`) }))}
        value={range}
        onChange={(value) => onChange({ ...filter, [name]: value })}
        {...dialog.props}
      />
    </>
  );
}

export function GroupFilters(props: GroupFiltersProps): ReactNode {
  return (
    <ChipRow>
      <RangeChip name="credit" {...props} />
      <RangeChip name="term" {...props} />
    </ChipRow>
  );
}
