import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard } from 'react-native';

import { useKeyboardHeight } from '../../src/hooks/useKeyboardHeight';

function emitKeyboardEvent(name, height) {
  return act(() =>
    DeviceEventEmitter.emit(name, { endCoordinates: { height } }),
  );
}

beforeEach(() => emitKeyboardEvent('keyboardDidHide', 0));

it('returns the height of a keyboard that opened before mounting', async () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
  jest.spyOn(Keyboard, 'metrics').mockReturnValueOnce({ height: 300 });

  const { result } = await renderHook(useKeyboardHeight);

  expect(result.current).toBe(300);
});

it('returns the height of a keyboard that opens after mounting', async () => {
  const { result } = await renderHook(useKeyboardHeight);

  await emitKeyboardEvent('keyboardDidShow', 300);

  expect(result.current).toBe(300);
});

it('returns 0 once the keyboard starts to close', async () => {
  const { result } = await renderHook(useKeyboardHeight);
  await emitKeyboardEvent('keyboardDidShow', 300);

  await emitKeyboardEvent('keyboardWillHide', 300);

  expect(result.current).toBe(0);
});
