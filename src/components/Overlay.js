import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const OverlaysContext = createContext([]);
// The default applies to an overlay inside another, which closes with its parent.
const SetOverlaysContext = createContext(() => {});

/**
 * Tracks the overlays that `children` open, and hides `children` from TalkBack
 * behind them. `aria-modal` has that effect only on iOS.
 */
export function OverlayBackground({ children }) {
  const [overlays, setOverlays] = useState([]);

  return (
    <SetOverlaysContext value={setOverlays}>
      <View
        aria-hidden={Platform.OS === 'android' && overlays.length > 0}
        // Otherwise each change of `aria-hidden` would reparent the native screens.
        collapsable={false}
        style={styles.background}
      >
        <OverlaysContext value={overlays}>{children}</OverlaysContext>
      </View>
    </SetOverlaysContext>
  );
}

/** The open dialogs and sheets, as `{ close }`. */
export function useOverlays() {
  return useContext(OverlaysContext);
}

/** A portal for a modal dialog or sheet. */
export function Overlay({ onClose, children }) {
  const setOverlays = useContext(SetOverlaysContext);
  const handleClose = useEffectEvent(onClose);

  useEffect(() => {
    const overlay = { close: () => handleClose() };
    setOverlays(overlays => [...overlays, overlay]);
    return () =>
      setOverlays(overlays => overlays.filter(other => other !== overlay));
  }, [setOverlays]);

  return <Portal>{children}</Portal>;
}

const styles = StyleSheet.create({
  background: { flex: 1 },
});
