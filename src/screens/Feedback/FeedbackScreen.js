import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { FeedbackForm } from './FeedbackForm';

export function FeedbackScreen({ navigation }) {
  const { t } = useTranslation();
  const [isSent, setIsSent] = useState(false);
  const header = <StackHeader title={t('feedback.title')} />;

  if (!isSent) {
    return <FeedbackForm header={header} onSent={() => setIsSent(true)} />;
  }
  return (
    <Screen header={header}>
      <EmptyState
        icon="message-check-outline"
        tone="success"
        title={t('feedback.sent.title')}
        message={t('feedback.sent.message')}
        actionLabel={t('common.done')}
        onAction={() => navigation.goBack()}
      />
    </Screen>
  );
}
