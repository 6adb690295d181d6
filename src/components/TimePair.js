import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { getZoneCity } from '../domain/time/zoneCatalog';
import {
  convertUtcToWallTime,
  getZoneAbbreviation,
} from '../domain/time/zones';
import { useFormatters } from '../hooks/useFormatters';
import { createStyles } from '../theme/createStyles';
import { typography, COMPACT_FONT_SCALE, spacing } from '../theme/tokens';
import { DayNightIcon } from './DayNightIcon';
import { Text } from './Text';

// A large pair needs this width for padding and labels, plus that of its digits.
const LARGE_PAIR_FIXED_WIDTH = 180;
const PAIR_DIGITS_WIDTH_EM = 6;
const LEADING_DAY_PERIODS_WIDTH = 56;

/** The largest size, up to that of `timeLarge`, that keeps each label beside its digits. */
function useLargeFontSize(isDayPeriodFirst) {
  const digitsWidth =
    useWindowDimensions().width -
    LARGE_PAIR_FIXED_WIDTH -
    (isDayPeriodFirst ? LEADING_DAY_PERIODS_WIDTH : 0);
  const fontSize = Math.max(
    digitsWidth / PAIR_DIGITS_WIDTH_EM,
    typography.time.fontSize,
  );
  return Math.min(fontSize, typography.timeLarge.fontSize);
}

function ZonedTime({ time, zoneLabel, color, large }) {
  const styles = useStyles();
  const { splitTime } = useFormatters();
  const { digits, dayPeriod, isDayPeriodFirst } = splitTime(time);
  const largeFontSize = useLargeFontSize(isDayPeriodFirst);
  const isNarrow = largeFontSize < typography.timeLarge.fontSize;
  const dayPeriodText = dayPeriod && (
    <Text
      variant="captionStrong"
      color={color}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >
      {dayPeriod}
    </Text>
  );

  return (
    <View
      style={[styles.time, (isNarrow || dayPeriod) && styles.condensedTime]}
    >
      {isDayPeriodFirst ? dayPeriodText : null}
      <Text
        variant={large ? 'timeLarge' : 'time'}
        color={color}
        maxFontSizeMultiplier={large ? 1 : COMPACT_FONT_SCALE}
        style={large && { fontSize: largeFontSize }}
      >
        {digits}
      </Text>
      {/* Large digits are tall enough for the two labels to stack. */}
      <View style={!large && styles.inlineLabels}>
        {isDayPeriodFirst ? null : dayPeriodText}
        <Text
          variant="captionMedium"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {zoneLabel}
        </Text>
      </View>
    </View>
  );
}

function Caption({ time, parts }) {
  const styles = useStyles();

  return (
    <View style={styles.caption}>
      <DayNightIcon time={time} />
      <Text
        variant="caption"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.captionText}
      >
        {parts.filter(Boolean).join(' · ')}
      </Text>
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
  const targetParts = [
    getZoneCity(tz, i18n.language),
    (large || target.date !== local.date) && formatWeekday(target.date),
  ];
  const localParts = [
    floating && t('common.whereverIAm'),
    localCaption ?? getZoneCity(deviceZone, i18n.language),
    large && formatWeekday(local.date),
  ];

  return (
    <View style={styles.pair}>
      <View style={styles.line}>
        {floating ? null : (
          <ZonedTime
            time={target.time}
            zoneLabel={getZoneAbbreviation(tz, dueMs)}
            color="onSurface"
            large={large}
          />
        )}
        <ZonedTime
          time={local.time}
          zoneLabel={t('common.local')}
          color="primary"
          large={large}
        />
      </View>
      <View style={styles.line}>
        {floating ? null : <Caption time={target.time} parts={targetParts} />}
        <Caption time={local.time} parts={localParts} />
      </View>
      {floating ? null : <View style={styles.divider} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pair: { gap: 1 },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: 20 },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '50%',
    width: 1,
    marginLeft: -3,
    backgroundColor: colors.outlineVariant,
  },
  time: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  condensedTime: { columnGap: spacing.xs },
  inlineLabels: { flexDirection: 'row', gap: 6 },
  caption: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 3 },
  captionText: { flex: 1 },
}));
