import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ReminderFormScreen } from './Form/ReminderFormScreen';
import { PlacePickerScreen } from './PlacePicker/PlacePickerScreen';
import { RepeatScreen } from './Repeat/RepeatScreen';
import { useExitGuard } from './useExitGuard';
import { useReminderForm } from './useReminderForm';
import { ZonePickerScreen } from './ZonePicker/ZonePickerScreen';

const Stack = createNativeStackNavigator();

/**
 * Edits the reminder with the route's `reminderId`, or creates one from its
 * optional `prefill`. The screens of its stack share one form.
 */
export function EditorScreen({ route }) {
  const { t } = useTranslation();
  const { reminderId, prefill } = route.params ?? {};
  const form = useReminderForm(reminderId, prefill);
  const { isDirty, isSubmitting } = form.formState;
  const exitGuard = useExitGuard(isDirty && !isSubmitting);

  return (
    <FormProvider {...form}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="ReminderForm">
          {() => (
            <ReminderFormScreen
              reminderId={reminderId}
              onFinish={exitGuard.finishEditing}
            />
          )}
        </Stack.Screen>
        <Stack.Screen name="ZonePicker" component={ZonePickerScreen} />
        <Stack.Screen name="Repeat" component={RepeatScreen} />
        <Stack.Screen name="PlacePicker" component={PlacePickerScreen} />
      </Stack.Navigator>
      {exitGuard.isConfirmingExit ? (
        <ConfirmDialog
          destructive
          title={t('editor.discard.title')}
          message={t('editor.discard.message')}
          confirmLabel={t('editor.discard.confirm')}
          cancelLabel={t('editor.discard.cancel')}
          onConfirm={exitGuard.confirmExit}
          onCancel={exitGuard.cancelExit}
        />
      ) : null}
    </FormProvider>
  );
}
