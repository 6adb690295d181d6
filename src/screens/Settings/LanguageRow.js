import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { ListRow } from '../../components/ListRow';
import { RadioRow } from '../../components/RadioRow';
import { RowGroup } from '../../components/RowGroup';
import { LANGUAGES } from '../../i18n/i18n';
import { useSetting } from './useSetting';

export function LanguageRow() {
  const { t } = useTranslation();
  const [language, setLanguage] = useSetting('language');
  const [isOpen, setIsOpen] = useState(false);

  function selectLanguage(languageId) {
    setIsOpen(false);
    setLanguage(languageId);
  }

  return (
    <>
      <ListRow
        icon="translate"
        title={t('settings.language')}
        value={LANGUAGES.find(({ id }) => id === language).name}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <BottomSheet
          title={t('settings.language')}
          onClose={() => setIsOpen(false)}
        >
          <RowGroup>
            {LANGUAGES.map(({ id, name }) => (
              <RadioRow
                key={id}
                title={name}
                selected={id === language}
                accessibilityLanguage={id}
                onPress={() => selectLanguage(id)}
              />
            ))}
          </RowGroup>
        </BottomSheet>
      ) : null}
    </>
  );
}
