import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

// Only iOS sends the `Will` events.
const SHOW_EVENTS = ['keyboardWillShow', 'keyboardDidShow'];
const HIDE_EVENTS = ['keyboardWillHide', 'keyboardDidHide'];

/**
 * The keyboard's height, or 0. On Android it excludes the bottom inset. Unlike
 * KeyboardAvoidingView, it includes a keyboard that opened before mounting.
 */
export function useKeyboardHeight() {
  const [height, setHeight] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics().height : 0,
  );

  useEffect(() => {
    const handleShow = event => setHeight(event.endCoordinates.height);
    const handleHide = () => setHeight(0);
    const subscriptions = [
      ...SHOW_EVENTS.map(name => Keyboard.addListener(name, handleShow)),
      ...HIDE_EVENTS.map(name => Keyboard.addListener(name, handleHide)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return height;
}
