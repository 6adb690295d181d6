import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../theme/createStyles';
import { spacing } from '../theme/tokens';

/** The `contentContainerStyle` of a list in a Screen with `scrollable={false}`. */
export const SCREEN_CONTENT_STYLE = {
  flexGrow: 1,
  paddingHorizontal: spacing.lg,
  paddingBottom: spacing.lg,
};

/**
 * Lays out a fixed `header`, the content and a fixed `footer` inside the safe
 * area and above the keyboard. With `hasTabBar`, the tab bar covers the bottom
 * inset.
 */
export function Screen({
  header,
  footer,
  scrollable = true,
  hasTabBar = false,
  scrollRef,
  contentStyle,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: bottomInset,
    paddingLeft: insets.left,
  };

  return (
    // An edge-to-edge Android window is not resized for the keyboard, so both
    // platforms need the padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <View style={[styles.fill, safeAreaPadding]}>
        {header}
        {scrollable ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            style={styles.fill}
            contentContainerStyle={[styles.scrollContent, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  scrollContent: { ...SCREEN_CONTENT_STYLE, gap: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
}));
