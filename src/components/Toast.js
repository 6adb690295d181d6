import { useEffect, useSyncExternalStore } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { createStyles } from '../theme/createStyles';
import { radii, spacing } from '../theme/tokens';
import { FlexibleText } from './FlexibleText';
import { Icon } from './Icon';
import { TextButton } from './TextButton';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

/** Clears the tab bar and a Screen's footer. */
const BOTTOM_OFFSET = 68;

const TONE_ICONS = {
  success: 'check-circle',
  warning: 'alert',
  error: 'alert-circle',
};

const heightListeners = new Set();
let toastHeight = 0;

function setToastHeight(height) {
  toastHeight = height;
  heightListeners.forEach(listener => listener());
}

function subscribeToHeight(listener) {
  heightListeners.add(listener);
  return () => heightListeners.delete(listener);
}

/** The height of the visible toast, or 0, for a control that it would cover. */
export function useToastHeight() {
  return useSyncExternalStore(subscribeToHeight, () => toastHeight);
}

/** `tone` is 'success', 'warning' or 'error'; without one the toast has no icon. */
export function showToast({ message, actionLabel, onAction, tone }) {
  Toast.show({
    type: 'message',
    visibilityTime: actionLabel ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    props: { message, actionLabel, onAction, tone },
  });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastMessage({ message, actionLabel, onAction, tone }) {
  const styles = useStyles();
  const keyboardHeight = useKeyboardHeight();
  // The library avoids the keyboard only on iOS.
  const marginBottom = Platform.OS === 'android' ? keyboardHeight : 0;
  useEffect(() => () => setToastHeight(0), []);

  function handleAction() {
    Toast.hide();
    onAction();
  }

  return (
    <View
      testID="toast"
      style={[styles.toast, { marginBottom }]}
      onLayout={event => setToastHeight(event.nativeEvent.layout.height)}
    >
      {TONE_ICONS[tone] ? <Icon name={TONE_ICONS[tone]} color={tone} /> : null}
      <FlexibleText style={styles.message}>{message}</FlexibleText>
      {actionLabel ? (
        <TextButton label={actionLabel} onPress={handleAction} />
      ) : null}
    </View>
  );
}

const TOAST_CONFIG = {
  // The library keeps a hidden toast mounted, where a screen reader finds it.
  message: ({ isVisible, props }) =>
    isVisible ? <ToastMessage {...props} /> : null,
};

/** Mount it once, after the navigation container. */
export function ToastHost() {
  const insets = useSafeAreaInsets();

  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.outline,
    backgroundColor: isDark ? colors.surfaceVariant : colors.surface,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  message: { paddingVertical: spacing.md },
}));
