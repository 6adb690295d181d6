import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Modal } from 'react-native-paper';

import { createStyles } from '../theme/createStyles';
import { radii, spacing } from '../theme/tokens';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';

const MAX_WIDTH = 400;
const PADDING = 20;

/**
 * Mount it only while it is open. `onClose` runs for the backdrop and Android's
 * back button. It renders in a portal, outside the screen's React contexts.
 */
export function Dialog({ title, message, actions, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const keyboardHeight = useKeyboardHeight();
  // On iOS, Paper applies `maxWidth` to the content but not to its background.
  const width = Math.min(useWindowDimensions().width - 2 * PADDING, MAX_WIDTH);

  return (
    <Overlay onClose={onClose}>
      <View style={[styles.viewport, { marginBottom: keyboardHeight }]}>
        <Modal
          visible
          overlayAccessibilityLabel={t('common.close')}
          style={styles.wrapper}
          contentContainerStyle={[styles.surface, { width }]}
          onDismiss={onClose}
        >
          <View role="dialog" aria-label={title} style={styles.dialog}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              <Text variant="heading" role="heading">
                {title}
              </Text>
              {message ? (
                <Text variant="paragraph" color="onSurfaceVariant">
                  {message}
                </Text>
              ) : null}
              {children}
            </ScrollView>
            {actions ? <View style={styles.actions}>{actions}</View> : null}
          </View>
        </Modal>
      </View>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewport: { flex: 1 },
  wrapper: { alignItems: 'center', padding: PADDING },
  surface: {
    maxWidth: '100%',
    maxHeight: '100%',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  dialog: {
    flexShrink: 1,
    borderWidth: 1,
    borderRadius: radii.sheet,
    borderColor: colors.outlineVariant,
  },
  content: { gap: spacing.sm, padding: PADDING },
  actions: {
    gap: spacing.sm,
    paddingHorizontal: PADDING,
    paddingBottom: PADDING,
  },
}));
