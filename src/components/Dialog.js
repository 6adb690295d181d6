import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { createStyles } from '../theme/createStyles';
import { radii, spacing } from '../theme/tokens';
import { Text } from './Text';

/**
 * Mount it only while it is open. `onClose` runs for the backdrop and Android's
 * back button. It renders in a portal, outside the screen's React contexts.
 */
export function Dialog({ title, message, actions, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View style={styles.viewport}>
          <Modal
            visible
            overlayAccessibilityLabel={t('common.close')}
            style={styles.wrapper}
            contentContainerStyle={styles.surface}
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
      </KeyboardAvoidingView>
    </Portal>
  );
}

const PADDING = 20;

const useStyles = createStyles(({ colors }) => ({
  viewport: { flex: 1 },
  wrapper: { alignItems: 'center', padding: PADDING },
  surface: {
    width: '100%',
    maxWidth: 400,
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
