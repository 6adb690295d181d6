import { RECORD_KIND_ICONS } from '../../components/recordKindIcons';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectRejectedRecords } from '../../application/sync/syncSelectors';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';

const MAX_ROW_COUNT = 10;

export function RejectedRecords() {
  const { t } = useTranslation();
  const records = useSelector(selectRejectedRecords);
  const omittedCount = records.length - MAX_ROW_COUNT;

  if (records.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('sync.rejected.title')}</SectionLabel>
      <RowGroup>
        {records.slice(0, MAX_ROW_COUNT).map(({ kind, id, name, code }) => (
          <ListRow
            key={`${kind}/${id}`}
            icon={RECORD_KIND_ICONS[kind]}
            iconColor="warning"
            title={name || t('sync.rejected.unnamed')}
            titleLines={2}
            subtitle={
              code === 'quota_exceeded'
                ? t('sync.rejected.quota')
                : t('sync.rejected.invalid')
            }
          />
        ))}
        {omittedCount > 0 ? (
          <ListRow
            title={t('sync.rejected.more', { count: omittedCount })}
            titleColor="onSurfaceVariant"
          />
        ) : null}
      </RowGroup>
    </>
  );
}
