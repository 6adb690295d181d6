import { SelectRow } from './SelectRow';
import { useTranslation } from 'react-i18next';

import { LANGUAGES } from '../../i18n/i18n';
import { useSetting } from './useSetting';

const OPTIONS = LANGUAGES.map(({ id, name }) => ({ id, name, language: id }));

export function LanguageRow() {
  const { t } = useTranslation();
  const [language, setLanguage] = useSetting('language');

  return (
    <SelectRow
      icon="translate"
      title={t('settings.language')}
      options={OPTIONS}
      selectedId={language}
      onSelect={setLanguage}
    />
  );
}
