import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DividedCard } from "../../components/Card";
import type { IconName } from "../../components/Icon";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { OptionDialog } from "../../components/OptionDialog";
import type { ChoiceProps } from "../../components/options";
import { SectionHeader } from "../../components/SectionHeader";
import { useDialog } from "../../hooks/useDialog";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { selectSettings, type Settings, settingsChanged } from "../../store/settingsSlice";

const THEMES: Settings["theme"][] = ["system", "light", "dark"];
const LANGUAGES: Settings["language"][] = ["system", "pt-BR", "en"];

interface ChoiceRowProps<Value> extends ChoiceProps<Value> {
  icon: IconName;
  title: string;
}

function ChoiceRow<Value extends string>({ icon, title, ...choice }: ChoiceRowProps<Value>): ReactNode {
  const dialog = useDialog();
  const selectedOption = choice.options.find((option) => option.value === choice.value);
  return (
    <>
      <ListRow
        leading={<IconTile icon={icon} />}
        title={title}
        subtitle={selectedOption?.label}
        onPress={dialog.open}
      />
      <OptionDialog title={title} {...choice} {...dialog.props} />
    </>
  );
}

export function AppearanceSection(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);

  return (
    <>
      <SectionHeader title={t("account.appearance")} />
      <DividedCard>
        <ChoiceRow
          icon="theme-light-dark"
          title={t("account.theme")}
          options={THEMES.map((value) => ({ value, label: t(`account.themes.${value}`) }))}
          value={settings.theme}
          onChange={(theme) => dispatch(settingsChanged({ theme }))}
        />
        <ChoiceRow
          icon="translate"
          title={t("account.language")}
          options={LANGUAGES.map((value) => ({ value, label: t(`account.languages.${value}`) }))}
          value={settings.language}
          onChange={(language) => dispatch(settingsChanged({ language }))}
        />
      </DividedCard>
    </>
  );
}
