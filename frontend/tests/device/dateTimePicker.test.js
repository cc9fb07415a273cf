import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import { dateTimePicker } from '../../src/services/device/dateTimePicker';

jest.mock('react-native', () => ({ Platform: { OS: 'android' }, StyleSheet: { create: jest.fn() } }));
jest.mock('@react-native-community/datetimepicker', () => ({ DateTimePickerAndroid: { open: jest.fn() } }));

const INITIAL_VALUE = new Date(2027, 0, 12, 15, 0);
const CHOSEN_DAY = new Date(2027, 0, 20, 15, 0);
const CHOSEN_INSTANT = new Date(2027, 0, 20, 9, 30);

/** Resolves each of the next dialogs with one of `results`, in order. A `null` result dismisses its dialog. */
function setDialogResults(results) {
  DateTimePickerAndroid.open.mockReset().mockImplementation(({ onValueChange, onDismiss }) => {
    const result = results.shift();
    return result ? onValueChange({}, result) : onDismiss();
  });
}

test('opens the Android time dialog on the chosen day', async () => {
  setDialogResults([CHOSEN_DAY, CHOSEN_INSTANT]);

  expect(await dateTimePicker.openDialog({ value: INITIAL_VALUE })).toBe(CHOSEN_INSTANT);
  expect(DateTimePickerAndroid.open.mock.calls).toMatchObject([
    [{ mode: 'date', value: INITIAL_VALUE }],
    [{ mode: 'time', value: CHOSEN_DAY }],
  ]);
});

test.each([
  ['date', [null, CHOSEN_INSTANT]],
  ['time', [CHOSEN_DAY, null]],
])('returns null when the %s dialog is dismissed', async (dialogName, results) => {
  setDialogResults(results);

  expect(await dateTimePicker.openDialog({ value: INITIAL_VALUE })).toBeNull();
});
