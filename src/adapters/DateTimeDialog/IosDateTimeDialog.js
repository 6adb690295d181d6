import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getCountry, uses24HourClock } from 'react-native-localize';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import {
  convertPickerDateToValue,
  convertValueToPickerDate,
  PICKER_ZONE,
} from './pickerDate';

// The native picker ignores a `width` style, so a narrower dialog scales it.
const PICKER_WIDTH = 330;

/** The picker takes both its language and its clock format from this id. */
function buildLocaleId(language) {
  const hourCycle = uses24HourClock() ? 'h23' : 'h12';
  return `${language}_${getCountry()}@hours=${hourCycle}`;
}

export function IosDateTimeDialog({
  mode,
  value,
  minimumDate,
  title,
  onConfirm,
  onCancel,
}) {
  const { t, i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  const [availableWidth, setAvailableWidth] = useState(PICKER_WIDTH);
  // The picker displays an earlier value as `minimumDate` and reports no change.
  const [draftValue, setDraftValue] = useState(
    minimumDate && value < minimumDate ? minimumDate : value,
  );
  const scale = Math.min(1, availableWidth / PICKER_WIDTH);

  return (
    <ConfirmDialog
      title={title}
      confirmLabel={t('common.done')}
      onConfirm={() => onConfirm(draftValue)}
      onCancel={onCancel}
    >
      <View
        style={styles.container}
        onLayout={event => setAvailableWidth(event.nativeEvent.layout.width)}
      >
        <DateTimePicker
          testID="date-time-picker"
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={convertValueToPickerDate(draftValue, mode)}
          minimumDate={
            minimumDate && convertValueToPickerDate(minimumDate, 'date')
          }
          timeZoneName={PICKER_ZONE}
          locale={buildLocaleId(i18n.language)}
          themeVariant={isDark ? 'dark' : 'light'}
          accentColor={colors.primary}
          style={{ transform: [{ scale }] }}
          onValueChange={(_event, pickerDate) =>
            setDraftValue(convertPickerDateToValue(pickerDate, mode))
          }
        />
      </View>
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', marginHorizontal: -spacing.lg },
});
