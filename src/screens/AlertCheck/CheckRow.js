import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { selectLastAlertDate } from '../../application/notifications/alertCheckSelectors';
import { applyAlertFix } from '../../application/notifications/alertCheckThunks';
import { selectAlertStatus } from '../../application/notifications/alertStatusSlice';
import { ListRow } from '../../components/ListRow';
import { TextButton } from '../../components/TextButton';
import { showToast } from '../../components/Toast';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { COMPACT_FONT_SCALE, spacing } from '../../theme/tokens';

const FIX_LABEL_KEYS = {
  requestPermission: 'alertCheck.allow',
  notifications: 'alertCheck.allow',
  exactAlarms: 'alertCheck.allow',
  channel: 'alertCheck.change',
  battery: 'alertCheck.change',
  backgroundRefresh: 'alertCheck.change',
  refresh: 'alertCheck.retry',
};

function FixButton({ fix, checkTitle }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const label = t(FIX_LABEL_KEYS[fix]);

  async function applyFix() {
    try {
      await dispatch(applyAlertFix(fix));
    } catch {
      showToast({ message: t('alertCheck.fixFailed'), tone: 'error' });
    }
  }

  return (
    <TextButton
      label={label}
      accessibilityLabel={`${label}, ${checkTitle}`}
      maxFontScale={COMPACT_FONT_SCALE}
      style={styles.fixButton}
      onPress={applyFix}
    />
  );
}

export function CheckRow({ check: { id, result, problem } }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const today = useToday();
  const { alertCount } = useSelector(selectAlertStatus);
  const lastAlertDate = useSelector(selectLastAlertDate);
  const title = t(`alertCheck.checks.${id}.title`);

  return (
    <ListRow
      strong
      icon={problem ? 'alert-circle' : 'check-circle'}
      iconColor={problem ? 'warning' : 'success'}
      title={title}
      subtitle={t(`alertCheck.checks.${id}.${result}`, {
        count: alertCount,
        date: lastAlertDate && formatShortDate(lastAlertDate, today),
      })}
      trailing={problem && <FixButton fix={problem.fix} checkTitle={title} />}
    />
  );
}

const styles = StyleSheet.create({
  fixButton: { marginHorizontal: -spacing.sm },
});
