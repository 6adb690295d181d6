import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import {
  LAST_DAY_FIELDS,
  repeatsOnLeapDay,
  skipsShortMonths,
} from '../../domain/editor/recurrenceEditing';
import { useSetFields } from './formHooks';

/** Explains a rule whose day is missing from some months or years. */
export function RecurrenceNotice({ schedule, style }) {
  const { t } = useTranslation();
  const setFields = useSetFields();
  const { recurrence } = schedule;

  if (skipsShortMonths(schedule)) {
    return (
      <Banner
        icon="calendar-alert-outline"
        message={t('editor.repeat.skippedMonths', { day: recurrence.monthDay })}
        actionLabel={t('editor.repeat.useLastDay')}
        style={style}
        onAction={() =>
          setFields({ recurrence: { ...recurrence, ...LAST_DAY_FIELDS } })
        }
      />
    );
  }
  if (repeatsOnLeapDay(schedule)) {
    return (
      <Banner
        tone="primary"
        message={t('editor.repeat.leapDay')}
        style={style}
      />
    );
  }
  return null;
}
