import { SelectRow } from './SelectRow';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { updateSettings } from '../../application/settingsThunks';
import { useNavigationApps } from '../../hooks/useNavigationApps';

export function NavigationAppRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const apps = useNavigationApps();

  return (
    <SelectRow
      icon="directions"
      title={t('directions.setting')}
      hint={t('directions.settingHint')}
      options={apps}
      selectedId={apps.find(app => app.isDefault)?.id}
      onSelect={navApp => dispatch(updateSettings({ navApp }))}
    />
  );
}
