import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';

import { selectRecords, selectTimeContext } from '../../application/selectors';
import { ListRow } from '../../components/ListRow';
import { RadioRow } from '../../components/RadioRow';
import { StatusPill } from '../../components/StatusPill';
import {
  canRestore,
  describeRecord,
  getTarget,
} from '../../domain/occurrences';
import { RestoreButton } from './RestoreButton';
import { useTimesText } from './useTimesText';

/** Its selectors compare their results, so a minute tick renders no row. */
export const RecentRow = memo(function RecentRow({
  record,
  isSelecting,
  isSelected,
  onToggle,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const occurrence = useSelector(
    state =>
      describeRecord(selectRecords(state), record, selectTimeContext(state)),
    shallowEqual,
  );
  const isRestorable = useSelector(state =>
    canRestore(occurrence, selectTimeContext(state)),
  );
  const times = useTimesText(occurrence);
  const { id, title, status } = occurrence;
  const rowProps = {
    strong: true,
    title,
    titleLines: 2,
    subtitle: times,
    trailing: <StatusPill status={status} />,
    label: t('recents.row', {
      title,
      times,
      status: t(`common.status.${status}`),
    }),
  };

  if (isSelecting) {
    return (
      <RadioRow
        {...rowProps}
        role="checkbox"
        selected={isSelected}
        onPress={() => onToggle(id)}
      />
    );
  }
  return (
    <>
      <ListRow
        {...rowProps}
        chevron={false}
        onPress={() => navigation.navigate('Detail', getTarget(occurrence))}
        onLongPress={() => onToggle(id)}
      />
      {isRestorable ? <RestoreButton occurrence={occurrence} /> : null}
    </>
  );
});
