import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { InvalidBackupError } from '../domain/backup/format';
import { spacing } from '../theme/tokens';
import { EmptyState } from './EmptyState';
import { Text } from './Text';

function describeCause(t, { code, details }) {
  if (code !== 'invalidRecord') {
    return t(`backup.cause.${code}`, details);
  }
  const { kind, index, field } = details;
  const key = field === '' ? 'invalidRecord' : 'invalidField';
  return t(`backup.cause.${key}.${kind}`, { position: index + 1, field });
}

/** Names the cause of an `error` from `readBackup`, and offers the next step. */
export function BackupFailure({
  error,
  readErrorMessage,
  actionLabel,
  onAction,
}) {
  const { t } = useTranslation();
  const isInvalid = error instanceof InvalidBackupError;

  return (
    <EmptyState
      icon="file-alert-outline"
      tone="error"
      title={t(isInvalid ? 'backup.invalid' : 'backup.unreadable')}
      message={
        isInvalid
          ? describeCause(t, error)
          : (readErrorMessage ?? t('backup.unreadableMessage'))
      }
      actionLabel={actionLabel ?? t('backup.chooseAnother')}
      onAction={onAction}
    >
      <Text
        variant="caption"
        color="onSurfaceVariant"
        align="center"
        style={styles.note}
      >
        {t('backup.nothingChanged')}
      </Text>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: spacing.sm },
});
