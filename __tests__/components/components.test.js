import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  Platform,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { BottomSheet } from '../../src/components/BottomSheet';
import { Button } from '../../src/components/Button';
import { Chip } from '../../src/components/Chip';
import { ConfirmDialog } from '../../src/components/ConfirmDialog';
import { ListRow } from '../../src/components/ListRow';
import { SearchField } from '../../src/components/SearchField';
import { SwitchRow } from '../../src/components/SwitchRow';
import { TextField } from '../../src/components/TextField';
import { showToast, ToastHost } from '../../src/components/Toast';
import { i18n } from '../../src/i18n/i18n';
import { ThemeProvider } from '../../src/theme/ThemeProvider';
import { pressControl } from '../../test/renderApp';

function renderThemed(element) {
  return render(
    <I18nextProvider i18n={i18n}>
      <GestureHandlerRootView>
        <ThemeProvider themeId="midnight">{element}</ThemeProvider>
      </GestureHandlerRootView>
    </I18nextProvider>,
  );
}

describe('Button', () => {
  it('ignores a press while it is loading', async () => {
    const onPress = jest.fn();
    await renderThemed(<Button loading label="Save" onPress={onPress} />);

    await pressControl('Save');

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('Chip', () => {
  it('exposes its selection to screen readers', async () => {
    await renderThemed(<Chip selected label="5m" onPress={jest.fn()} />);

    expect(screen.getByRole('checkbox', { name: '5m' })).toBeChecked();
  });
});

describe('ListRow', () => {
  it('is announced as one phrase', async () => {
    await renderThemed(
      <ListRow title="Language" value="English" onPress={jest.fn()} />,
    );

    expect(screen.getByRole('button')).toHaveAccessibleName(
      'Language, English',
    );
  });
});

describe('SwitchRow', () => {
  it('reports the opposite value when pressed', async () => {
    const onValueChange = jest.fn();
    await renderThemed(
      <SwitchRow title="Sync" value onValueChange={onValueChange} />,
    );

    await fireEvent.press(screen.getByRole('switch', { checked: true }));

    expect(onValueChange).toHaveBeenCalledWith(false);
  });
});

describe('TextField', () => {
  it('announces its error', async () => {
    await renderThemed(<TextField label="Title" error="Enter a title" />);

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a title');
  });

  it('sends its error to VoiceOver, which has no live regions', async () => {
    await renderThemed(<TextField label="Name" error="Enter a name" />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Enter a name',
    );
  });
});

describe('SearchField', () => {
  it('clears its text', async () => {
    const onChangeText = jest.fn();
    await renderThemed(
      <SearchField label="Search" value="tokyo" onChangeText={onChangeText} />,
    );

    await pressControl('Clear search');

    expect(onChangeText).toHaveBeenCalledWith('');
  });
});

describe('ConfirmDialog', () => {
  it.each([
    ['Delete', 'confirmed'],
    ['Cancel', 'cancelled'],
  ])('reports %s as %s', async (buttonName, expected) => {
    const results = [];
    await renderThemed(
      <ConfirmDialog
        title="Delete it?"
        confirmLabel="Delete"
        onConfirm={() => results.push('confirmed')}
        onCancel={() => results.push('cancelled')}
      />,
    );

    await pressControl(buttonName);

    expect(results).toEqual([expected]);
  });

  it('limits the width of its background in a wide iOS window', async () => {
    await renderThemed(
      <ConfirmDialog title="Delete it?" confirmLabel="Delete" />,
    );

    expect(screen.getByTestId('modal-surface-outer-layer')).toHaveStyle({
      width: 400,
    });
  });
});

describe('showToast', () => {
  it('runs its action once and hides', async () => {
    const onAction = jest.fn();
    await renderThemed(<ToastHost />);
    await act(() =>
      showToast({ message: 'Deleted', actionLabel: 'Undo', onAction }),
    );

    await pressControl('Undo');

    expect(onAction).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Deleted')).toBeNull();
  });

  it("appears above Android's keyboard", async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    await renderThemed(<ToastHost />);
    jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
    jest.spyOn(Keyboard, 'metrics').mockReturnValueOnce({ height: 300 });

    await act(() => showToast({ message: 'Deleted' }));
    platform.restore();

    expect(screen.getByTestId('toast')).toHaveStyle({ marginBottom: 300 });
  });
});

describe('BottomSheet', () => {
  afterEach(() => jest.restoreAllMocks());

  it("handles Android's back button by closing", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const onClose = jest.fn();
    await renderThemed(<BottomSheet title="Snooze" onClose={onClose} />);
    const [, pressBack] = addListener.mock.lastCall;

    expect(pressBack()).toBe(true);
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
