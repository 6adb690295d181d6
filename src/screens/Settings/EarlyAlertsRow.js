import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { DialogRow } from './DialogRow';
import { EarlyAlertsEditor } from './EarlyAlertsEditor';
import { useSetting } from './useSetting';

export function EarlyAlertsRow() {
  const { t } = useTranslation();
  const { formatDuration, formatList } = useFormatters();
  const [offsetsMin] = useSetting('defaultOffsetsMin');

  return (
    <DialogRow
      icon="bell-outline"
      title={t('settings.earlyAlerts.title')}
      value={
        offsetsMin.length > 0
          ? formatList(offsetsMin.map(formatDuration))
          : t('common.none')
      }
      message={t('settings.earlyAlerts.message')}
    >
      <EarlyAlertsEditor />
    </DialogRow>
  );
}
