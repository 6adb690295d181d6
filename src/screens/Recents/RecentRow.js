import { SelectionMark } from '../../components/SelectionMark';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';

import { selectRecords, selectTimeContext } from '../../application/selectors';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import {
  canRestore,
  describeRecord,
  getTarget,
} from '../../domain/occurrences/occurrences';
import { LIST_ROW_STYLE, spacing } from '../../theme/tokens';
import { RestoreButton } from './RestoreButton';
import { useTimesText } from './useTimesText';

// The status pill wraps below texts that it would make narrower than this.
const MIN_TEXT_WIDTH = 120;

function RowContent({ title, times, status }) {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.content}>
      <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {times}
        </Text>
      </View>
      <StatusPill status={status} />
    </View>
  );
}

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
  const statusName = t(`common.status.${status}`);
  const toggleRow = () => onToggle(id);
  const openDetail = () => navigation.navigate('Detail', getTarget(occurrence));

  return (
    <>
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelecting ? isSelected : undefined}
        label={t('recents.row', { title, times, status: statusName })}
        style={styles.row}
        onPress={isSelecting ? toggleRow : openDetail}
        onLongPress={toggleRow}
      >
        {isSelecting ? <SelectionMark selected={isSelected} /> : null}
        <RowContent title={title} times={times} status={status} />
      </Touchable>
      {isRestorable && !isSelecting ? (
        <RestoreButton occurrence={occurrence} />
      ) : null}
    </>
  );
});

const styles = StyleSheet.create({
  row: { ...LIST_ROW_STYLE, paddingVertical: spacing.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});
