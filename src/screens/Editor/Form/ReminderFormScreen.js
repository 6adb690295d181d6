import { Controller, useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { saveReminderWithPlace } from '../../../application/places/placeThunks';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FormTextField } from '../../../components/FormTextField';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import {
  MAX_NOTES_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../../domain/records/fieldSchemas';
import { DeleteReminderButton } from './DeleteReminderButton';
import { EarlyAlertChips } from './EarlyAlertChips';
import { OptionsCard } from './OptionsCard';
import { useSectionScroll } from './useSectionScroll';
import { WhenCard } from './WhenCard';

function findFirstInvalidSection(errors) {
  if (errors.title || errors.notes) {
    return 'text';
  }
  return errors.wallTime ? 'when' : 'options';
}

export function ReminderFormScreen({ reminderId, onFinish }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { handleSubmit } = useFormContext();
  const { defaultValues, isSubmitting } = useFormState();
  const { scrollRef, trackSection, scrollToSection } = useSectionScroll();

  const submitForm = handleSubmit(
    async values => {
      await dispatch(saveReminderWithPlace(values));
      onFinish();
    },
    errors => scrollToSection(findFirstInvalidSection(errors)),
  );

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <StackHeader
          leading="cancel"
          title={t(reminderId ? 'editor.editTitle' : 'editor.newTitle')}
        />
      }
      footer={
        <Button
          label={t('common.save')}
          loading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Card onLayout={trackSection('text')}>
        <FormTextField
          multiline
          name="title"
          autoFocus={defaultValues.title === ''}
          label={t('editor.title')}
          lengthLimit={MAX_TITLE_LENGTH}
          requiredMessage={t('editor.errors.titleRequired')}
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
        />
        <FormTextField
          multiline
          name="notes"
          label={t('editor.notes')}
          lengthLimit={MAX_NOTES_LENGTH}
        />
      </Card>
      <WhenCard onLayout={trackSection('when')} />
      <Card title={t('editor.alerts.title')}>
        <Controller
          name="earlyOffsetsMin"
          render={({ field }) => (
            <EarlyAlertChips value={field.value} onChange={field.onChange} />
          )}
        />
      </Card>
      <OptionsCard
        onLayout={trackSection('options')}
        onZoneSuggested={() => scrollToSection('options')}
      />
      {reminderId ? (
        <DeleteReminderButton reminderId={reminderId} onDelete={onFinish} />
      ) : null}
    </Screen>
  );
}
