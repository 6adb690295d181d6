import { renderWithProviders } from '../../test/nativeModules/renderWithProviders';
import { startProcess } from '../../test/nativeModules/startProcess';

const SELECTED_MS = Date.parse('2027-03-28T02:30:00Z');
const MODE_CASES = [
  ['date', '2027-03-10', '2027-03-28'],
  ['time', '08:00', '02:30'],
];

let onConfirm;
let onCancel;

function buildDialog(props) {
  const { createDateTimeDialog } = require('../../src/adapters/DateTimeDialog');
  const DateTimeDialog = createDateTimeDialog();
  return (
    <DateTimeDialog
      mode="date"
      value="2027-03-10"
      title="Date"
      onConfirm={onConfirm}
      onCancel={onCancel}
      {...props}
    />
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  onConfirm = jest.fn();
  onCancel = jest.fn();
});

describe('on iOS', () => {
  let fireEvent;
  let localizeModule;

  beforeEach(() => {
    localizeModule = startProcess('ios').nativeModules.RNLocalize;
    ({ fireEvent } = require('@testing-library/react-native/pure'));
  });

  it('passes the wall date to the picker as UTC', async () => {
    const screen = await renderWithProviders(buildDialog());

    expect(screen.getByTestId('date-time-picker').props).toMatchObject({
      date: Date.parse('2027-03-10T00:00:00Z'),
      timeZoneName: 'UTC',
    });
  });

  it.each(MODE_CASES)(
    'confirms the selected %s',
    async (mode, value, expected) => {
      const screen = await renderWithProviders(buildDialog({ mode, value }));

      await fireEvent(screen.getByTestId('date-time-picker'), 'change', {
        nativeEvent: { timestamp: SELECTED_MS },
      });
      await fireEvent.press(screen.getByText('Done'));

      expect(onConfirm.mock.calls).toEqual([[expected]]);
    },
  );

  it('confirms the minimum date in place of an earlier value', async () => {
    const screen = await renderWithProviders(
      buildDialog({ minimumDate: '2027-04-01' }),
    );

    await fireEvent.press(screen.getByText('Done'));

    expect(onConfirm).toHaveBeenCalledWith('2027-04-01');
  });

  it.each([
    ['ja', true, 'ja_DE@hours=h23'],
    ['zh-Hant', false, 'zh-Hant_DE@hours=h12'],
  ])(
    'combines language %s and 24-hour clock %s as %s',
    async (language, is24Hour, expected) => {
      localizeModule.uses24HourClock.mockReturnValue(is24Hour);

      const screen = await renderWithProviders(buildDialog(), { language });

      expect(screen.getByTestId('date-time-picker').props.locale).toBe(
        expected,
      );
    },
  );
});

describe('on Android', () => {
  let picker;

  beforeEach(() => {
    startProcess('android');
    // Jest resolves the library's iOS files, where these two methods are stubs.
    picker =
      require('@react-native-community/datetimepicker').DateTimePickerAndroid;
    picker.open = jest.fn();
    picker.dismiss = jest.fn();
  });

  function getOptions() {
    return picker.open.mock.lastCall[0];
  }

  it('passes the wall dates to the dialog as UTC', async () => {
    await renderWithProviders(buildDialog({ minimumDate: '2027-03-01' }));

    expect(getOptions()).toMatchObject({
      value: new Date('2027-03-10T00:00:00Z'),
      minimumDate: new Date('2027-03-01T00:00:00Z'),
      timeZoneName: 'UTC',
    });
  });

  it("labels the buttons in the app's language", async () => {
    await renderWithProviders(buildDialog(), { language: 'de' });

    expect(getOptions().negativeButton.label).toBe('Abbrechen');
  });

  it.each(MODE_CASES)(
    'confirms the selected %s',
    async (mode, value, expected) => {
      await renderWithProviders(buildDialog({ mode, value }));

      getOptions().onValueChange({}, new Date(SELECTED_MS));

      expect(onConfirm).toHaveBeenCalledWith(expected);
    },
  );

  it('does not open the dialog again when its parent renders', async () => {
    const screen = await renderWithProviders(buildDialog());

    await screen.rerender(buildDialog({ onConfirm: jest.fn() }));

    expect(picker.open).toHaveBeenCalledTimes(1);
  });

  it('cancels when the dialog fails to open', async () => {
    await renderWithProviders(buildDialog());
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    getOptions().onError(new Error('no activity'));

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog when it unmounts', async () => {
    const screen = await renderWithProviders(buildDialog());

    await screen.unmount();

    expect(picker.dismiss).toHaveBeenCalledWith('date');
  });
});
