import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '../../components/Chip';
import { Text } from '../../components/Text';
import { createNumberSet } from '../../domain/numberSet';
import {
  EARLY_OFFSET_CHOICES_MIN,
  MAX_EARLY_ALERT_COUNT,
} from '../../domain/records/fieldSchemas';
import { useFormatters } from '../../hooks/useFormatters';
import { DurationPicker } from './DurationPicker';
import { useSetting } from './useSetting';

/** A chip selects one alert; the picker changes it, or removes it with "None". */
export function EarlyAlertsEditor() {
  const { t } = useTranslation();
  const { formatDuration, formatLongDuration } = useFormatters();
  const [offsetsMin, setOffsetsMin] = useSetting('defaultOffsetsMin');
  // Null selects a new alert.
  const [selectedMin, setSelectedMin] = useState(offsetsMin[0] ?? null);
  const otherOffsetsMin = offsetsMin.filter(offset => offset !== selectedMin);
  const unusedOffsetsMin = EARLY_OFFSET_CHOICES_MIN.filter(
    offset => !otherOffsetsMin.includes(offset),
  );
  const isAtLimit = offsetsMin.length >= MAX_EARLY_ALERT_COUNT;

  function formatOffset(offsetMin) {
    return offsetMin === null
      ? t('common.none')
      : t('editor.alerts.before', { duration: formatLongDuration(offsetMin) });
  }

  function replaceSelectedOffset(offsetMin) {
    setSelectedMin(offsetMin);
    setOffsetsMin(
      offsetMin === null
        ? otherOffsetsMin
        : createNumberSet([...otherOffsetsMin, offsetMin]),
    );
  }

  return (
    <>
      <ChipGroup>
        {offsetsMin.map(offsetMin => (
          <Chip
            key={offsetMin}
            role="radio"
            icon="bell"
            label={formatDuration(offsetMin)}
            accessibilityLabel={formatOffset(offsetMin)}
            selected={offsetMin === selectedMin}
            onPress={() => setSelectedMin(offsetMin)}
          />
        ))}
        {isAtLimit || offsetsMin.length === 0 ? null : (
          <Chip
            role="radio"
            icon="plus"
            label={t('settings.earlyAlerts.new')}
            selected={selectedMin === null}
            onPress={() => setSelectedMin(null)}
          />
        )}
      </ChipGroup>
      <DurationPicker
        label={t('settings.earlyAlerts.time')}
        choicesMin={[null, ...unusedOffsetsMin]}
        valueMin={selectedMin}
        formatChoice={formatOffset}
        onChange={replaceSelectedOffset}
      />
      <Text variant="caption" color="onSurfaceVariant">
        {selectedMin === null
          ? t('settings.earlyAlerts.addHint', { limit: MAX_EARLY_ALERT_COUNT })
          : t('settings.earlyAlerts.removeHint', { none: t('common.none') })}
      </Text>
    </>
  );
}
