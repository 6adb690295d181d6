import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { uses24HourClock } from 'react-native-localize';

import { useTheme } from '../../theme/useTheme';
import {
  convertPickerDateToValue,
  convertValueToPickerDate,
  PICKER_ZONE,
} from './pickerDate';

/** The system dialog. Its month and weekday names follow the device's language. */
export function AndroidDateTimeDialog({
  mode,
  value,
  minimumDate,
  onConfirm,
  onCancel,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  const handleValueChange = useEffectEvent((_event, pickerDate) =>
    onConfirm(convertPickerDateToValue(pickerDate, mode)),
  );

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: convertValueToPickerDate(value, mode),
      minimumDate: minimumDate && convertValueToPickerDate(minimumDate, 'date'),
      timeZoneName: PICKER_ZONE,
      is24Hour: uses24HourClock(),
      positiveButton: { label: t('common.done'), textColor: colors.primary },
      negativeButton: { label: t('common.cancel'), textColor: colors.primary },
      onValueChange: handleValueChange,
      onDismiss: onCancel,
      onError(error) {
        console.warn(`Failed to open the ${mode} picker`, error);
        onCancel();
      },
    }),
  );

  // Opening again on a later render would discard the user's selection.
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
