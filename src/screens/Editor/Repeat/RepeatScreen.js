import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip, ChipGroup } from '../../../components/Chip';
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
      <Card title={t('editor.repeat.frequency')}>
        <ChipGroup role="radiogroup">
          {[null, ...FREQUENCIES].map(freq => (
            <Chip
              key={freq ?? 'once'}
              role="radio"
              label={t(`editor.repeat.frequencies.${freq ?? 'once'}`)}
              selected={freq === selectedFreq}
              style={styles.frequency}
              onPress={() =>
                setFields({ recurrence: changeFrequency(schedule, freq) })
              }
            />
          ))}
        </ChipGroup>
      </Card>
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

const styles = StyleSheet.create({
  frequency: { flexGrow: 1, minWidth: '30%' },
});
