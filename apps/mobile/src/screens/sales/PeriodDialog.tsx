import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../components/Button";
import { Chip, ChipRow } from "../../components/Chip";
import { Dialog, type DialogProps } from "../../components/Dialog";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { Text } from "../../components/Text";
import { useServices } from "../../device/services";
import { useFormatters } from "../../i18n/formatters";
import { addDays, getMonthStart, getToday, type Period } from "../../lib/dates";

const PRESET_NAMES = ["week", "thisMonth", "lastMonth"] as const;
const FIELD_NAMES = ["startDate", "endDate"] as const;

function buildPresets(today: string): Record<(typeof PRESET_NAMES)[number], Period> {
  return {
    week: { startDate: addDays(today, -6), endDate: today },
    thisMonth: { startDate: getMonthStart(today), endDate: today },
    lastMonth: { startDate: getMonthStart(today, -1), endDate: addDays(getMonthStart(today), -1) },
  };
}

interface PeriodFormProps {
  period?: Period;
  onChange(period?: Period): void;
}

function PeriodForm({ period: appliedPeriod, onChange }: PeriodFormProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { formatDate } = useFormatters();
  const { Calendar } = useServices().datePicker;
  const [today] = useState(getToday);
  const presets = buildPresets(today);
  const [period, setPeriod] = useState(appliedPeriod ?? presets.thisMonth);
  const [openField, setOpenField] = useState<keyof Period | null>(null);

  /** A date beyond the other end of the period moves that end too. */
  function changeDate(field: keyof Period, date: string): void {
    const newPeriod = { ...period, [field]: date };
    setPeriod(newPeriod.startDate <= newPeriod.endDate ? newPeriod : { startDate: date, endDate: date });
  }

  return (
    <>
      <ChipRow>
        {PRESET_NAMES.map((name) => (
          <Chip
            key={name}
            label={t(`sales.period.presets.${name}`)}
            isSelected={presets[name].startDate === period.startDate && presets[name].endDate === period.endDate}
            onPress={() => setPeriod(presets[name])}
          />
        ))}
      </ChipRow>
      <View>
        {FIELD_NAMES.map((field) => (
          <View key={field}>
            <ListRow
              leading={<IconTile icon="calendar-outline" />}
              title={t(`sales.period.${field}`)}
              trailing={
                <Text variant="bodyStrong" color="primary">
                  {formatDate(period[field])}
                </Text>
              }
              onPress={() => setOpenField(openField === field ? null : field)}
            />
            {openField === field && (
              <Calendar
                label={t(`sales.period.${field}`)}
                language={i18n.language}
                value={period[field]}
                maximumDate={today}
                onChange={(date) => changeDate(field, date)}
                onDismiss={() => setOpenField(null)}
              />
            )}
          </View>
        ))}
      </View>
      <Button label={t("sales.period.apply")} onPress={() => onChange(period)} />
      {appliedPeriod && <Button label={t("sales.period.clear")} variant="text" onPress={() => onChange(undefined)} />}
    </>
  );
}

export function PeriodDialog({
  period,
  onChange,
  ...dialogProps
}: PeriodFormProps & Omit<DialogProps, "title">): ReactNode {
  const { t } = useTranslation();

  function applyPeriod(newPeriod?: Period): void {
    dialogProps.onDismiss();
    onChange(newPeriod);
  }

  return (
    <Dialog title={t("sales.period.title")} {...dialogProps}>
      <PeriodForm period={period} onChange={applyPeriod} />
    </Dialog>
  );
}
