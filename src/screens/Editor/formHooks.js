/** Hooks on the form that EditorScreen provides. */
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectPlace } from '../../application/places/placeSelectors';
import { getSchedule } from '../../domain/reminders/reminderSchedule';
import { useTimeContext } from '../../hooks/useTimeContext';

/** Returns `setFields(fields)`, which also updates the errors that span fields. */
export function useSetFields() {
  const { setValue, trigger } = useFormContext();
  const { isSubmitted } = useFormState();

  return function setFields(fields) {
    for (const [name, value] of Object.entries(fields)) {
      setValue(name, value, { shouldDirty: true });
    }
    // A time is often in the past until its date and zone are chosen too, so
    // that error waits for Save.
    trigger(isSubmitted ? ['wallTime', 'recurrence'] : 'recurrence');
  };
}

/** The form's schedule and its `floating` flag. `tz` is the effective zone. */
export function useFormSchedule() {
  const { deviceZone } = useTimeContext();
  const [tz, floating, wallDate, wallTime, recurrence] = useWatch({
    name: ['tz', 'floating', 'wallDate', 'wallTime', 'recurrence'],
  });
  const values = { tz, floating, wallDate, wallTime, recurrence };
  return { ...getSchedule(values, deviceZone), floating };
}

/** The form's place, whether it is saved or new, or null. */
export function useFormPlace() {
  const [placeId, newPlace] = useWatch({ name: ['placeId', 'newPlace'] });
  return useSelector(state => selectPlace(state, placeId)) ?? newPlace;
}

/** The message, if any, for the rule's `interval`, `days` and `endDate`. */
export function useRecurrenceErrors() {
  const { t } = useTranslation();
  const error = useFormState().errors.recurrence;

  switch (error?.type) {
    case 'schedule.neverMatches':
      return { days: t('editor.errors.neverMatches') };
    case 'schedule.endsBeforeStart':
      return { endDate: t('editor.errors.endsBeforeStart') };
    case 'schedule.ended':
      return { endDate: t('editor.errors.ended') };
    default:
      return {
        interval: error?.interval && t('editor.errors.interval'),
        days: error?.weekdays && t('editor.errors.noWeekday'),
      };
  }
}
