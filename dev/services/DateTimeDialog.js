import { isValidDate } from '../../src/domain/time/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../src/components/ConfirmDialog';
import { fontFamilies, radii, spacing } from '../../src/theme/tokens';
import { useTheme } from '../../src/theme/useTheme';
import { DatePicker, TimePicker } from './pickers';

/** Stands in for the system pickers with a browser input above a grid. */
export function DateTimeDialog({
  mode,
  value,
  minimumDate,
  title,
  onConfirm,
  onCancel,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [inputValue, setInputValue] = useState(value);
  const isComplete =
    mode === 'date' ? isValidDate(inputValue) : inputValue !== '';
  const draftValue = isComplete ? inputValue : value;
  const Picker = mode === 'date' ? DatePicker : TimePicker;
  const inputStyle = {
    padding: `${spacing.sm}px ${spacing.md}px`,
    border: `1px solid ${colors.outline}`,
    borderRadius: radii.input,
    outlineColor: colors.primary,
    background: colors.background,
    color: colors.onSurface,
    font: `18px ${fontFamilies.medium}`,
  };

  return (
    <ConfirmDialog
      title={title}
      confirmLabel={t('common.done')}
      onConfirm={() => onConfirm(draftValue)}
      onCancel={onCancel}
    >
      <input
        aria-label={title}
        type={mode}
        min={minimumDate}
        max={mode === 'date' ? '9999-12-31' : undefined}
        value={inputValue}
        style={inputStyle}
        onChange={event => setInputValue(event.target.value)}
        onKeyDown={event => event.key === 'Enter' && onConfirm(draftValue)}
      />
      <Picker value={draftValue} onChange={setInputValue} />
    </ConfirmDialog>
  );
}
