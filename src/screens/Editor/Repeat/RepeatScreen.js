import { RadioRow } from '../../../components/RadioRow';
import { RowGroup } from '../../../components/RowGroup';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { changeFrequency } from '../../../domain/editor/recurrenceEditing';
import { FREQUENCIES } from '../../../domain/records/fieldSchemas';
import {
  useFormSchedule,
  useRecurrenceErrors,
  useSetFields,
} from '../formHooks';
import { RecurrenceNotice } from '../RecurrenceNotice';
import { EndDateCard } from './EndDateCard';
import { IntervalCard } from './IntervalCard';
import { MonthDayCard } from './MonthDayCard';
import { NextDates } from './NextDates';
import { WeekdayCard } from './WeekdayCard';

export function RepeatScreen({ navigation }) {
  const { t } = useTranslation();
  const setFields = useSetFields();
  const schedule = useFormSchedule();
  const errors = useRecurrenceErrors();
  const { recurrence } = schedule;
  const selectedFreq = recurrence?.freq ?? null;
  const isInvalid = Object.values(errors).some(Boolean);

  function updateRule(fields) {
    setFields({ recurrence: { ...recurrence, ...fields } });
  }

  const cardProps = { schedule, onChange: updateRule };
  return (
    <Screen
      header={<StackHeader title={t('editor.repeat.title')} />}
      footer={
        <Button
          label={t('common.done')}
          disabled={isInvalid}
          onPress={() => navigation.popTo('ReminderForm')}
        />
      }
    >
      <RowGroup role="radiogroup" aria-label={t('editor.repeat.frequency')}>
        {[null, ...FREQUENCIES].map(freq => (
          <RadioRow
            key={freq ?? 'once'}
            title={t(`editor.repeat.frequencies.${freq ?? 'once'}`)}
            selected={freq === selectedFreq}
            onPress={() =>
              setFields({ recurrence: changeFrequency(schedule, freq) })
            }
          />
        ))}
      </RowGroup>
      {recurrence ? (
        <>
          <IntervalCard {...cardProps} error={errors.interval} />
          {selectedFreq === 'weekly' ? (
            <WeekdayCard {...cardProps} error={errors.days} />
          ) : null}
          {selectedFreq === 'monthly' ? (
            <MonthDayCard {...cardProps} error={errors.days} />
          ) : null}
          <RecurrenceNotice schedule={schedule} />
          <EndDateCard {...cardProps} error={errors.endDate} />
        </>
      ) : null}
      {isInvalid ? null : <NextDates schedule={schedule} />}
    </Screen>
  );
}
