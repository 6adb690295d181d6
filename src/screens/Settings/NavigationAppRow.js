import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { updateSettings } from '../../application/settingsThunks';
import { BottomSheet } from '../../components/BottomSheet';
import { ListRow } from '../../components/ListRow';
import { RadioRow } from '../../components/RadioRow';
import { RowGroup } from '../../components/RowGroup';
import { useNavigationApps } from '../../hooks/useNavigationApps';

export function NavigationAppRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const apps = useNavigationApps();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectApp(appId) {
    setIsSheetOpen(false);
    dispatch(updateSettings({ navApp: appId }));
  }

  return (
    <>
      <ListRow
        icon="directions"
        title={t('directions.setting')}
        value={apps.find(app => app.isDefault)?.name}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen ? (
        <BottomSheet
          title={t('directions.setting')}
          subtitle={t('directions.settingHint')}
          onClose={() => setIsSheetOpen(false)}
        >
          <RowGroup role="radiogroup">
            {apps.map(app => (
              <RadioRow
                key={app.id}
                title={app.name}
                selected={app.isDefault}
                onPress={() => selectApp(app.id)}
              />
            ))}
          </RowGroup>
        </BottomSheet>
      ) : null}
    </>
  );
}
