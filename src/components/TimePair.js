import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getZoneCity } from '../domain/zoneCatalog';
import { convertUtcToWallTime, getZoneAbbreviation } from '../domain/zones';
import { useFormatters } from '../hooks/useFormatters';
import { createStyles } from '../theme/createStyles';
import { COMPACT_FONT_SCALE, spacing } from '../theme/tokens';
import { DayNightIcon } from './DayNightIcon';
import { Text } from './Text';

function TimeColumn({ time, zoneLabel, captions, color, large }) {
  const styles = useStyles();
  const { splitTime } = useFormatters();
  const { digits, dayPeriod, isDayPeriodFirst } = splitTime(time);

  return (
    <View style={styles.column}>
      <View style={styles.timeLine}>
        <View style={[styles.clock, isDayPeriodFirst && styles.reversed]}>
          <Text
            variant={large ? 'timeLarge' : 'time'}
            color={color}
            maxFontSizeMultiplier={large ? 1 : COMPACT_FONT_SCALE}
          >
            {digits}
          </Text>
          {dayPeriod ? (
            <Text
              variant="captionStrong"
              color={color}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {dayPeriod}
            </Text>
          ) : null}
        </View>
        <Text variant="captionMedium" color="onSurfaceVariant">
          {zoneLabel}
        </Text>
      </View>
      <View style={styles.captionLine}>
        <DayNightIcon time={time} />
        <Text variant="caption" color="onSurfaceVariant" style={styles.caption}>
          {captions.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}

/**
 * Shows `dueMs` in `tz` and in `deviceZone`, or once when `floating`.
 * `localCaption` replaces the local city. The `large` pair names both weekdays;
 * the small one names the target weekday when the dates differ.
 */
export function TimePair({
  dueMs,
  tz,
  deviceZone,
  floating = false,
  localCaption,
  large = false,
}) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const { formatWeekday } = useFormatters();
  const local = convertUtcToWallTime(dueMs, deviceZone);
  const target = convertUtcToWallTime(dueMs, tz);

  return (
    <View style={styles.pair}>
      {floating ? null : (
        <>
          <TimeColumn
            time={target.time}
            zoneLabel={getZoneAbbreviation(tz, dueMs)}
            captions={[
              getZoneCity(tz, i18n.language),
              (large || target.date !== local.date) &&
                formatWeekday(target.date),
            ]}
            color="onSurface"
            large={large}
          />
          <View style={styles.divider} />
        </>
      )}
      <TimeColumn
        time={local.time}
        zoneLabel={t('common.local')}
        captions={[
          floating && t('common.whereverIAm'),
          localCaption ?? getZoneCity(deviceZone, i18n.language),
          large && formatWeekday(local.date),
        ]}
        color="primary"
        large={large}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pair: { flexDirection: 'row' },
  column: { flex: 1, gap: 1 },
  divider: {
    width: 1,
    marginLeft: spacing.sm,
    marginRight: spacing.md,
    backgroundColor: colors.outlineVariant,
  },
  timeLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  clock: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 3,
    maxWidth: '100%',
  },
  reversed: { flexDirection: 'row-reverse', justifyContent: 'flex-end' },
  captionLine: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  caption: { flex: 1 },
}));
