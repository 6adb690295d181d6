import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '../../../components/Chip';
import { Text } from '../../../components/Text';
import { createNumberSet, toggleNumber } from '../../../domain/numberSet';
import {
  EARLY_OFFSET_CHOICES_MIN,
  MAX_EARLY_ALERT_COUNT,
} from '../../../domain/records/fieldSchemas';
import { useFormatters } from '../../../hooks/useFormatters';

/** Edits `value`, a list of early alert offsets in minutes. */
export function EarlyAlertChips({ value, onChange }) {
  const { t } = useTranslation();
  const { formatDurationChip, formatLongDuration } = useFormatters();
  // An imported offset keeps its chip after it is deselected.
  const [choices] = useState(() =>
    createNumberSet([...EARLY_OFFSET_CHOICES_MIN, ...value]),
  );
  const isAtLimit = value.length >= MAX_EARLY_ALERT_COUNT;

  return (
    <>
      <ChipGroup>
        {choices.map(offsetMin => (
          <Chip
            key={offsetMin}
            label={formatDurationChip(offsetMin)}
            accessibilityLabel={t('editor.alerts.before', {
              duration: formatLongDuration(offsetMin),
            })}
            selected={value.includes(offsetMin)}
            disabled={isAtLimit && !value.includes(offsetMin)}
            onPress={() => onChange(toggleNumber(value, offsetMin))}
          />
        ))}
      </ChipGroup>
      {isAtLimit ? (
        <Text variant="caption" color="onSurfaceVariant" aria-live="polite">
          {t('editor.alerts.limit', { limit: MAX_EARLY_ALERT_COUNT })}
        </Text>
      ) : null}
    </>
  );
}
