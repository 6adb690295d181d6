import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import {
  selectHasWriteFailed,
  selectReadStatus,
} from '../application/storage/storageStatusSlice';
import { retryWrite } from '../application/storage/storageThunks';
import { Banner } from '../components/Banner';
import { LoadingState } from '../components/LoadingState';
import { OverlayBackground } from '../components/Overlay';
import { RecoveryScreen } from '../screens/Recovery/RecoveryScreen';
import { createStyles } from '../theme/createStyles';
import { spacing } from '../theme/tokens';

/** Shows `children` once the stored state is loaded, and any storage failure. */
export function StorageGate({ children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useDispatch();
  const readStatus = useSelector(selectReadStatus);
  const hasWriteFailed = useSelector(selectHasWriteFailed);

  return (
    <View style={styles.container}>
      {hasWriteFailed ? (
        <Banner
          tone="error"
          message={t('common.saveFailed')}
          actionLabel={t('common.retry')}
          style={[styles.banner, { marginTop: insets.top }]}
          onAction={() => dispatch(retryWrite())}
        />
      ) : null}
      <SafeAreaInsetsContext
        value={hasWriteFailed ? { ...insets, top: spacing.sm } : insets}
      >
        <OverlayBackground>
          {readStatus === 'loading' ? <LoadingState /> : null}
          {readStatus === 'failed' ? <RecoveryScreen /> : null}
          {readStatus === 'ready' ? children : null}
        </OverlayBackground>
      </SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, backgroundColor: colors.background },
  banner: { marginHorizontal: spacing.lg },
}));
