import { useState } from 'react';
import { Keyboard } from 'react-native';

import { PickerField } from '../../components/PickerField';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';

/** A field that edits `value` in the system's picker for `mode`, 'date' or 'time'. */
export function DateTimeField({
  mode,
  label,
  value,
  minimumDate,
  onChange,
  ...fieldProps
}) {
  const { DateTimeDialog } = useServices();
  const { formatShortDate, formatTime } = useFormatters();
  const today = useToday();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isDate = mode === 'date';

  function openDialog() {
    Keyboard.dismiss();
    setIsDialogOpen(true);
  }

  function confirmValue(pickedValue) {
    setIsDialogOpen(false);
    onChange(pickedValue);
  }

  return (
    <>
      <PickerField
        label={label}
        icon={isDate ? 'calendar-blank-outline' : 'clock-outline'}
        value={isDate ? formatShortDate(value, today) : formatTime(value)}
        onPress={openDialog}
        {...fieldProps}
      />
      {isDialogOpen ? (
        <DateTimeDialog
          mode={mode}
          title={label}
          value={value}
          minimumDate={minimumDate}
          onConfirm={confirmValue}
          onCancel={() => setIsDialogOpen(false)}
        />
      ) : null}
    </>
  );
}
