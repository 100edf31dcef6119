import { LANGUAGES } from '@fieldturn/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ChoiceSheet, ListRow, attempt } from '../../components/index.js';
import { LANGUAGE_NAMES } from '../../locales/index.js';
import { useWorkspace } from '../../store/context.js';
import { saveSettings, useSettings } from '../../store/settings.js';

function SettingRow({ name, icon, options }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const value = useSettings()[name];
  const [choosing, setChoosing] = useState(false);
  const title = t(`account.${name}.title`);

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        detail={options.find((option) => option.value === value)?.title}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <ChoiceSheet
          title={title}
          options={options}
          value={value}
          onPick={(picked) => attempt(() => saveSettings(workspace, { [name]: picked }))}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

export function SettingsCard() {
  const { t } = useTranslation();
  const languages = [
    { value: null, title: t('account.language.device') },
    ...LANGUAGES.map((value) => ({ value, title: LANGUAGE_NAMES[value] })),
  ];
  const units = (name, values) =>
    values.map((value) => ({ value, title: t(`account.${name}.${value}`) }));

  return (
    <Card flush>
      <SettingRow name="language" icon="language-outline" options={languages} />
      <SettingRow name="areaUnit" icon="resize-outline" options={units('areaUnit', ['ha', 'ac'])} />
      <SettingRow
        name="tempUnit"
        icon="thermometer-outline"
        options={units('tempUnit', ['C', 'F'])}
      />
    </Card>
  );
}
