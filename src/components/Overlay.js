import { createContext, useContext, useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

// The default applies to an overlay inside another, which is already counted.
const SetOverlayCountContext = createContext(() => {});

/**
 * Hides `children` from TalkBack while one of them shows an Overlay.
 * `aria-modal` has that effect only on iOS.
 */
export function OverlayBackground({ children }) {
  const [overlayCount, setOverlayCount] = useState(0);

  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <View
        aria-hidden={Platform.OS === 'android' && overlayCount > 0}
        // Otherwise each change of `aria-hidden` would reparent the native screens.
        collapsable={false}
        style={styles.background}
      >
        {children}
      </View>
    </SetOverlayCountContext>
  );
}

/** A portal for a modal dialog or sheet. */
export function Overlay({ children }) {
  const setOverlayCount = useContext(SetOverlayCountContext);

  useEffect(() => {
    setOverlayCount(count => count + 1);
    return () => setOverlayCount(count => count - 1);
  }, [setOverlayCount]);

  return <Portal>{children}</Portal>;
}

const styles = StyleSheet.create({
  background: { flex: 1 },
});
