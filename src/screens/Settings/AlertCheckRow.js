import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectAlertCheckSummary } from '../../application/notifications/alertCheckSelectors';
import { ListRow } from '../../components/ListRow';
import { StatusPill } from '../../components/StatusPill';

export function AlertCheckRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { problemCount } = useSelector(selectAlertCheckSummary);
  const hasProblems = problemCount > 0;
  const title = t('alertCheck.title');
  const status = hasProblems
    ? t('alertCheck.problemBadge', { problemCount })
    : t('alertCheck.allSet');

  return (
    <ListRow
      icon={hasProblems ? 'shield-alert-outline' : 'shield-check-outline'}
      title={title}
      label={`${title}, ${status}`}
      trailing={
        <StatusPill label={status} tone={hasProblems ? 'warning' : 'success'} />
      }
      onPress={() => navigation.navigate('AlertCheck')}
    />
  );
}
