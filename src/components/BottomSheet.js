import Sheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../hooks/useBackButton';
import { createStyles } from '../theme/createStyles';
import { radii, spacing } from '../theme/tokens';
import { Heading } from './Heading';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

function Backdrop({ style, ...backdropProps }) {
  const styles = useStyles();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <BottomSheetBackdrop
        {...backdropProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        style={[style, styles.backdrop]}
      />
    </View>
  );
}

function Handle() {
  const styles = useStyles();

  return <View style={styles.handle} />;
}

/**
 * A sheet as tall as its content. Mount it only while it is open. It renders in
 * a portal, outside the screen's React contexts.
 */
export function BottomSheet({ title, subtitle, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useBackButton(onClose);
  // An open keyboard would cover the sheet.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Overlay onClose={onClose}>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={StyleSheet.absoluteFill}
        onAccessibilityEscape={onClose}
      >
        <Sheet
          enablePanDownToClose
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={insets.top}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          onClose={onClose}
        >
          <BottomSheetScrollView>
            <View
              style={[
                styles.content,
                { paddingBottom: insets.bottom + spacing.lg },
              ]}
            >
              <View style={styles.header}>
                <Heading
                  variant="heading"
                  title={title}
                  subtitle={subtitle}
                  style={styles.titles}
                />
                <IconButton
                  icon="close"
                  label={t('common.close')}
                  color="onSurfaceVariant"
                  onPress={onClose}
                />
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </Sheet>
      </View>
    </Overlay>
  );
}

// The library's own background announces an untranslated label.
function Background({ style }) {
  const styles = useStyles();

  return <View style={[style, styles.background]} />;
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.outlineVariant}`,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
  },
  titles: { flex: 1 },
}));
