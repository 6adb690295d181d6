import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { COMPACT_FONT_SCALE, spacing } from '../../theme/tokens';

const SWIPE_DISTANCE = 24;

/**
 * The card around a calendar grid. Its arrows and a horizontal swipe call
 * `onPage` with -1 or 1. `onToday` is null while today is shown.
 */
export function CalendarPager({ view, range, onPage, onToday, children }) {
  const { t } = useTranslation();
  const { formatDateRange, formatMonthTitle } = useFormatters();
  const today = useToday();
  const isMonth = view === 'month';
  const unit = isMonth ? 'Month' : 'Week';
  const swipe = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-SWIPE_DISTANCE, SWIPE_DISTANCE],
    failOffsetY: [-SWIPE_DISTANCE, SWIPE_DISTANCE],
    onDeactivate: ({ canceled, translationX }) => {
      if (!canceled && Math.abs(translationX) >= SWIPE_DISTANCE) {
        onPage(translationX < 0 ? 1 : -1);
      }
    },
  });

  return (
    <Card padded={false}>
      <View style={styles.header}>
        <Text
          variant="rowTitle"
          role="heading"
          aria-live="polite"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {isMonth
            ? formatMonthTitle(range.fromDate)
            : formatDateRange(range.fromDate, range.toDate, today)}
        </Text>
        {onToday ? (
          <TextButton
            label={t('common.today')}
            textVariant="captionStrong"
            maxFontScale={COMPACT_FONT_SCALE}
            onPress={onToday}
          />
        ) : null}
        <IconButton
          icon="chevron-left"
          size={26}
          label={t(`schedule.calendar.previous${unit}`)}
          onPress={() => onPage(-1)}
        />
        <IconButton
          icon="chevron-right"
          size={26}
          label={t(`schedule.calendar.next${unit}`)}
          onPress={() => onPage(1)}
        />
      </View>
      <GestureDetector gesture={swipe}>
        <View style={styles.grid}>{children}</View>
      </GestureDetector>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 2,
    paddingLeft: spacing.lg,
    paddingRight: 6,
  },
  title: { flex: 1 },
  grid: { paddingHorizontal: '2.5%', paddingBottom: spacing.md },
});
