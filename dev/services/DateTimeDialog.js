import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../src/components/ConfirmDialog';
import { fontFamilies, radii, spacing } from '../../src/theme/tokens';
import { useTheme } from '../../src/theme/useTheme';

/** Stands in for the system pickers with the browser's date and time inputs. */
export function DateTimeDialog({
  mode,
  value,
  minimumDate,
  title,
  onConfirm,
  onCancel,
}) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [draft, setDraft] = useState(value);
  const inputStyle = {
    padding: spacing.md,
    border: `1px solid ${colors.outline}`,
    borderRadius: radii.input,
    background: colors.background,
    color: colors.onSurface,
    colorScheme: isDark ? 'dark' : 'light',
    font: `18px ${fontFamilies.medium}`,
  };

  return (
    <ConfirmDialog
      title={title}
      confirmLabel={t('common.done')}
      onConfirm={() => onConfirm(draft || value)}
      onCancel={onCancel}
    >
      <input
        aria-label={title}
        type={mode}
        min={minimumDate}
        max={mode === 'date' ? '9999-12-31' : undefined}
        defaultValue={value}
        style={inputStyle}
        onChange={event => setDraft(event.target.value)}
      />
    </ConfirmDialog>
  );
}
