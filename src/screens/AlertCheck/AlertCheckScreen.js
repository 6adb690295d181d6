import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import {
  selectAlertChecks,
  selectAlertCheckSummary,
} from '../../application/notifications/alertCheckSelectors';
import {
  sendTestAlert,
  TEST_ALERT_DELAY_SECONDS,
} from '../../application/notifications/alertCheckThunks';
import { selectAlertStatus } from '../../application/notifications/alertStatusSlice';
import { Button } from '../../components/Button';
import { Hero } from '../../components/Hero';
import { NoteCard } from '../../components/NoteCard';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { showToast } from '../../components/Toast';
import { useServices } from '../../hooks/useServices';
import { CheckRow } from './CheckRow';

function SummaryHero() {
  const { t } = useTranslation();
  const { problemCount, worstEffect } = useSelector(selectAlertCheckSummary);

  return problemCount === 0 ? (
    <Hero
      icon="shield-check-outline"
      tone="success"
      title={t('alertCheck.allSet')}
      message={t('alertCheck.allSetMessage')}
    />
  ) : (
    <Hero
      icon="shield-alert-outline"
      tone="warning"
      title={t('alertCheck.problems', { count: problemCount })}
      message={t(`alertCheck.effects.${worstEffect}`)}
    />
  );
}

function TestAlertButton() {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  async function sendAlert() {
    const outcome = await dispatch(sendTestAlert());
    showToast({
      message: t(`alertCheck.test.${outcome}`, {
        seconds: TEST_ALERT_DELAY_SECONDS,
      }),
      tone: outcome === 'scheduled' ? 'success' : 'error',
    });
  }

  return <Button label={t('alertCheck.test.send')} onPress={sendAlert} />;
}

export function AlertCheckScreen() {
  const { t } = useTranslation();
  const platform = useServices().device.getPlatform();
  const checks = useSelector(selectAlertChecks);
  const { hasMoreAlerts } = useSelector(selectAlertStatus);

  return (
    <Screen
      header={<StackHeader title={t('alertCheck.title')} />}
      footer={<TestAlertButton />}
    >
      <SummaryHero />
      <RowGroup>
        {checks.map(check => (
          <CheckRow key={check.id} check={check} />
        ))}
      </RowGroup>
      <NoteCard
        icon="bell-sleep-outline"
        title={t(`alertCheck.muting.${platform}.title`)}
        text={t(`alertCheck.muting.${platform}.text`)}
      />
      {hasMoreAlerts ? (
        <NoteCard
          icon="calendar-refresh-outline"
          title={t('alertCheck.refill.title')}
          text={t('alertCheck.refill.text')}
        />
      ) : null}
    </Screen>
  );
}
