import { Card } from '../../components/Card';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { sendFeedback } from '../../application/feedback/feedbackThunks';
import { HTTP_STATUS } from '../../application/httpStatus';
import { selectAlertChecks } from '../../application/notifications/alertCheckSelectors';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { formatDiagnostics, MAX_MESSAGE_LENGTH } from '../../domain/feedback';
import { useRequestErrorFormatter } from '../../hooks/useRequestErrorFormatter';
import { useServices } from '../../hooks/useServices';
import { useThunkRequest } from '../../hooks/useThunkRequest';
import { DiagnosticsField } from './DiagnosticsField';
import { useFeedbackForm } from './useFeedbackForm';

function useDiagnostics() {
  const { device } = useServices();

  return formatDiagnostics({
    appVersion: device.getAppVersion(),
    platform: device.getPlatform(),
    model: device.getModel(),
    alertChecks: useSelector(selectAlertChecks),
  });
}

function SendFailure({ error }) {
  const { t } = useTranslation();
  const formatRequestError = useRequestErrorFormatter();

  return (
    <>
      {error.status === HTTP_STATUS.notImplemented ? (
        <Banner icon="cloud-off-outline" message={t('feedback.unavailable')} />
      ) : (
        <Banner tone="error" message={formatRequestError(error)} />
      )}
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {t('feedback.draftKept')}
      </Text>
    </>
  );
}

export function FeedbackForm({ header, onSent }) {
  const { t } = useTranslation();
  const diagnostics = useDiagnostics();
  const { control, formState, handleSubmit } = useFeedbackForm();
  const request = useThunkRequest();

  function submitFeedback({ includesDiagnostics, ...fields }) {
    const feedback = includesDiagnostics ? { ...fields, diagnostics } : fields;
    Keyboard.dismiss();
    return request.send(sendFeedback(feedback), onSent);
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          {request.error ? <SendFailure error={request.error} /> : null}
          <Button
            label={t('feedback.send')}
            loading={request.isPending}
            onPress={handleSubmit(submitFeedback)}
          />
        </>
      }
    >
      <Card title={t('feedback.message')}>
        <FormTextField
          multiline
          control={control}
          name="message"
          label={t('feedback.message')}
          placeholder={t('feedback.messagePlaceholder')}
          lengthLimit={MAX_MESSAGE_LENGTH}
          requiredMessage={t('feedback.messageRequired')}
          readOnly={request.isPending}
          inputStyle={styles.message}
        />
      </Card>
      <Card title={t('feedback.replyAddress')}>
        <FormTextField
          control={control}
          name="replyAddress"
          icon="email-outline"
          inputMode="email"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          label={t('feedback.replyAddress')}
          placeholder={t('feedback.replyPlaceholder')}
          hint={t('feedback.replyHint')}
          error={formState.errors.replyAddress && t('feedback.replyInvalid')}
          readOnly={request.isPending}
        />
      </Card>
      <DiagnosticsField control={control} diagnostics={diagnostics} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: { minHeight: 160 },
});
