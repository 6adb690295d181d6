import { isSameZone } from '../domain/time/zoneChoices';
import { StyleSheet, View } from 'react-native';

import { buildHourBands } from '../domain/time/hourBands';
import { useFormatters } from '../hooks/useFormatters';
import { tones } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Text } from './Text';

const DUE_TONE = { foreground: 'onPrimary', background: 'primary' };

const CELL_TONES = {
  work: tones.success,
  edge: tones.warning,
  night: { foreground: 'onSurfaceVariant', background: 'background' },
};

function Band({ shift, cells }) {
  const { colors } = useTheme();
  const { formatHour } = useFormatters();
  // The first and last cells show only as far as `shift` moves them in.
  const visibleCount = cells.length - 2;
  const cellPercent = 100 / visibleCount;
  const position = {
    width: `${cells.length * cellPercent}%`,
    left: `${(shift - 1) * cellPercent}%`,
  };

  return (
    <View style={styles.viewport}>
      <View style={[styles.band, position]}>
        {cells.map(({ hour, kind, isDue }, index) => {
          const { foreground, background } = isDue
            ? DUE_TONE
            : CELL_TONES[kind];
          // A clipped 15 would read as 5.
          const isClipped = index + shift < 1 || index + shift > visibleCount;
          return (
            <View
              key={index}
              style={[styles.cell, { backgroundColor: colors[background] }]}
            >
              <Text variant="badge" color={foreground} allowFontScaling={false}>
                {isClipped ? '' : formatHour(hour)}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}

/**
 * The hours around `dueMs` in `tz`, above the same hours in `deviceZone`, or one
 * band when the zones are the same. It is hidden from screen readers, so show
 * both times as text beside it.
 */
export function HourBands({ dueMs, tz, deviceZone, floating = false }) {
  const targetZone = floating ? deviceZone : tz;
  const { target, local } = buildHourBands({
    dueMs,
    tz: targetZone,
    deviceZone,
  });

  return (
    <View aria-hidden style={styles.bands}>
      {isSameZone(targetZone, deviceZone) ? null : <Band {...target} />}
      <Band {...local} />
    </View>
  );
}

const styles = StyleSheet.create({
  bands: { gap: 3 },
  viewport: { overflow: 'hidden', borderRadius: 6 },
  band: { flexDirection: 'row', gap: 1 },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', height: 20 },
});
