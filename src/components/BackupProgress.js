import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { createStyles } from '../theme/createStyles';
import { radii } from '../theme/tokens';
import { EmptyState } from './EmptyState';

/** `progress` is the validated fraction of a backup, or 0 while it is unknown. */
export function BackupProgress({ progress }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <EmptyState
      icon="file-search-outline"
      title={t('backup.checking')}
      message={t('backup.checkingMessage')}
    >
      <View style={styles.container}>
        <ProgressBar
          aria-label={t('backup.checking')}
          indeterminate={progress === 0}
          progress={progress}
          style={styles.bar}
        />
      </View>
    </EmptyState>
  );
}

const BAR_HEIGHT = 6;

const useStyles = createStyles(({ colors }) => ({
  container: { height: BAR_HEIGHT },
  bar: {
    height: BAR_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.outlineVariant,
  },
}));
