import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DayNightIcon } from '../../../components/DayNightIcon';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { getZoneCity, getZoneCountry } from '../../../domain/time/zoneCatalog';
import {
  convertUtcToWallTime,
  getZoneAbbreviation,
} from '../../../domain/time/zones';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTimeContext } from '../../../hooks/useTimeContext';
import { LIST_ROW_STYLE, spacing } from '../../../theme/tokens';
import { useOffsetText } from '../useOffsetText';

/** `details` are the texts of `children`, for screen readers. */
function ChoiceRow({
  title,
  subtitle,
  details = [],
  selected,
  onPress,
  children,
}) {
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      label={[title, subtitle, ...details].join(', ')}
      style={styles.row}
      onPress={onPress}
    >
      <View style={styles.names}>
        <View style={styles.line}>
          <Text variant="bodyStrong" style={styles.title}>
            {title}
          </Text>
          {selected ? <Icon name="check" size={18} color="primary" /> : null}
        </View>
        <Text variant="caption" color="onSurfaceVariant">
          {subtitle}
        </Text>
      </View>
      {children}
    </Touchable>
  );
}

/** Shows `tz` with its current time, under `matchedName` if a search found it so. */
export function ZoneRow({ tz, matchedName, ...rowProps }) {
  const { t, i18n } = useTranslation();
  const { formatTime } = useFormatters();
  const { nowMs } = useTimeContext();
  const offsetText = useOffsetText(tz, nowMs);
  const { time } = convertUtcToWallTime(nowMs, tz);
  const city = getZoneCity(tz, i18n.language);
  const subtitleParts = [
    getZoneCountry(tz, i18n.language),
    matchedName
      ? t('zonePicker.cityTime', { city })
      : getZoneAbbreviation(tz, nowMs),
  ];

  return (
    <ChoiceRow
      title={matchedName ?? city}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      details={[formatTime(time), offsetText]}
      {...rowProps}
    >
      <View style={styles.clock}>
        <View style={styles.line}>
          <DayNightIcon time={time} />
          <Text variant="timeSmall" align="right" style={styles.title}>
            {formatTime(time)}
          </Text>
        </View>
        <Text variant="caption" color="onSurfaceVariant" align="right">
          {offsetText}
        </Text>
      </View>
    </ChoiceRow>
  );
}

export function FloatingRow(rowProps) {
  const { t } = useTranslation();

  return (
    <ChoiceRow
      title={t('common.whereverIAm')}
      subtitle={t('zonePicker.floatingHint')}
      {...rowProps}
    >
      <Icon name="airplane" size={22} color="primary" />
    </ChoiceRow>
  );
}

const styles = StyleSheet.create({
  row: { ...LIST_ROW_STYLE, paddingVertical: spacing.md },
  names: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
  clock: { alignItems: 'flex-end', maxWidth: '50%' },
});
