import { RECORD_KIND_ICONS } from './recordKindIcons';
import { useTranslation } from 'react-i18next';

import { RECORD_KINDS } from '../domain/records/records';
import { convertUtcToWallTime } from '../domain/time/zones';
import { useFormatters } from '../hooks/useFormatters';
import { useTimeContext } from '../hooks/useTimeContext';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { SectionLabel } from './SectionLabel';
import { Text } from './Text';

function FileRow({ fileName, exportedAt }) {
  const { t } = useTranslation();
  const { formatFullDate, formatTime } = useFormatters();
  const { deviceZone } = useTimeContext();
  const exportTime =
    exportedAt && convertUtcToWallTime(Date.parse(exportedAt), deviceZone);

  return (
    <ListRow
      strong
      icon="file-check-outline"
      iconColor="success"
      title={fileName}
      titleLines={2}
      subtitle={
        exportTime &&
        t('backup.exportedAt', {
          date: formatFullDate(exportTime.date),
          time: formatTime(exportTime.time),
        })
      }
    />
  );
}

function KindRow({ kind, recordCount, mergeCounts }) {
  const { t } = useTranslation();
  const outcomes = Object.entries(mergeCounts)
    .filter(([, count]) => count > 0)
    .map(([outcome, count]) => t(`backup.outcome.${outcome}`, { count }));

  return (
    <ListRow
      strong
      icon={RECORD_KIND_ICONS[kind]}
      title={t(`backup.kind.${kind}`)}
      subtitle={outcomes.join(' · ')}
      trailing={
        <Text variant="time">{t('backup.total', { total: recordCount })}</Text>
      }
    />
  );
}

/** Shows a valid backup's name, its date and the `summary` from `readBackup`. */
export function BackupSummary({ fileName, exportedAt, summary }) {
  const { t } = useTranslation();

  return (
    <>
      <RowGroup>
        <FileRow fileName={fileName} exportedAt={exportedAt} />
      </RowGroup>
      <SectionLabel>{t('backup.contents')}</SectionLabel>
      <RowGroup>
        {RECORD_KINDS.map(kind => (
          <KindRow key={kind} kind={kind} {...summary[kind]} />
        ))}
      </RowGroup>
    </>
  );
}
