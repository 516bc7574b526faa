import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import React from 'react';
import { AccessibilityInfo, AppState, BackHandler, Platform } from 'react-native';
import App from '../../App';
import PhoneDateTimeInput from '../../src/device/phone/PhoneDateTimeInput';
import { connectNodeSqlite } from '../../test/nodeSqlite';
import { every, scenario } from '../../test/scenario';
import { createTestPhone } from '../../test/testPhone';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

/** The phone's pickers work in the engine's zone. */
const ENGINE_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

const pass = (ms = 600) => act(() => jest.advanceTimersByTimeAsync(ms));
const press = async name => {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
  await pass();
};
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const show = async (phone, uses24HourClock = true) => {
  render(<App services={phone.services} uses24HourClock={uses24HourClock} />);
  await pass();
};
const open = async (
  s = scenario('09:00', ENGINE_ZONE, { device: { DateTimeInput: PhoneDateTimeInput } }),
  clock24h = true,
) => {
  await show(s.phone, clock24h);
  await press('I understand');
  return s;
};
const fillDose = async () => {
  await press('Log dose: Mia');
  type('Medicine name', 'Ibuprofen');
  type('Amount', '2,5');
};

beforeEach(() => jest.useFakeTimers());

describe('the Dose form on iOS', () => {
  test('stores the typed values in SQLite', async () => {
    const app = await open();
    await fillDose();
    await press('Save for Mia');
    expect(app.doses()).toMatchObject([{ medicineName: 'Ibuprofen', amount: 2.5, unit: 'mL' }]);
  });

  test.each([
    ['Done', 'tablet'],
    ['Cancel', 'mL'],
  ])('closing the unit sheet with %s stores the unit %s', async (buttonName, expectedUnit) => {
    const app = await open();
    await fillDose();
    await press('Unit: mL');
    fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'tablet');
    await press(buttonName);
    await press('Save for Mia');
    expect(app.doses()).toMatchObject([{ unit: expectedUnit }]);
  });

  test('the unit sheet accepts a new selection after Cancel', async () => {
    const app = await open();
    await fillDose();
    await press('Unit: mL');
    fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'mg');
    await press('Cancel');
    await press('Unit: mL');
    fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'tablet');
    await press('Done');
    await press('Save for Mia');
    expect(app.doses()).toMatchObject([{ unit: 'tablet' }]);
  });

  test('uses the time selected in the date sheet', async () => {
    const app = await open();
    await fillDose();
    await press('Given at: Today 09:00');
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(app.at('05:40')));
    await press('Done');
    await press('Save for Mia');
    expect(app.doses()).toMatchObject([{ givenAt: app.at('05:40') }]);
    expect(screen.getByText('· 3 h 20 min ago')).toBeOnTheScreen();
  });

  test('announces Undo after Save', async () => {
    await open();
    await fillDose();
    AccessibilityInfo.announceForAccessibility.mockClear();
    await press('Save for Mia');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Dose saved for Mia. Undo is available.',
    );
  });
});

test('mounting the app reschedules alarms that the phone has lost', async () => {
  const app = scenario();
  await app.log('08:00', { schedule: every(6) });
  app.phone.notifier.loseAlarms();
  await show(app.phone);
  await act(() => app.goTo('14:00'));
  expect(app.delivered()).toHaveLength(1);
});

test("on Android the date's picker is followed by the time's", async () => {
  // Only the picker is drawn as on Android: Jest has resolved every library for iOS.
  const DateTimeInput = props => {
    const system = jest.replaceProperty(Platform, 'OS', 'android');
    const picker = PhoneDateTimeInput(props);
    system.restore();
    return picker;
  };
  const s = await open(scenario('09:00', ENGINE_ZONE, { device: { DateTimeInput } }));
  await fillDose();
  const picks = [s.at('2027-01-11 09:00'), s.at('2027-01-11 23:50')];
  const opened = jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(({ onValueChange }) => onValueChange({}, new Date(picks.shift())));
  await press('Given at: Today 09:00');
  expect(opened.mock.calls.map(([{ mode, value, is24Hour }]) => [mode, s.label(value.getTime()), is24Hour])).toEqual([
    ['date', 'Tue 09:00', true],
    ['time', 'Mon 09:00', true],
  ]);
  expect(screen.getByRole('button', { name: 'Given at: Yesterday 23:50' })).toBeOnTheScreen();
});

test('Save pressed three times before a render makes one dose, one reminder and one preset', async () => {
  const s = await open();
  await fillDose();
  fireEvent.press(screen.getByRole('switch', { name: 'Remind me for next dose' }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Save as preset' }));
  type('Hours', '6');
  const save = screen.getByRole('button', { name: 'Save for Mia' });
  await act(async () => [1, 2, 3].forEach(() => fireEvent.press(save)));
  expect(
    s
      .dump()
      .slice(1, 4)
      .map(rows => rows.length),
  ).toEqual([1, 1, 1]);
});

test('the back button asks before leaving a changed form, and closes that question next', async () => {
  const handlers = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    handlers.unshift(handler);
    return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
  });
  const back = () => act(async () => handlers.some(handler => handler()));
  await open();
  await fillDose();
  await back();
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  await back();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('2,5');
});

test('an error at a field is announced', async () => {
  await open();
  await fillDose();
  type('Amount', '0');
  await press('Save for Mia');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Enter an amount above 0');
});

test("returning to the app refreshes times and permission; the clock style starts as the phone's", async () => {
  const s = scenario();
  await s.log('08:00', { schedule: every(6) });
  await open(s, false);
  s.phone.now = s.at('14:10');
  s.phone.notifier.change({ allowNotifications: false });
  await act(async () => AppState.addEventListener.mock.calls.at(-1)[1]('active'));
  expect(screen.getByText('Ibuprofen was due 2:00 PM')).toBeOnTheScreen();
  expect(screen.getByText("Reminders won't alert you — notifications are off")).toBeOnTheScreen();
});

test('an alert tapped before any screen exists opens its Dose form', async () => {
  const s = await open(scenario());
  screen.unmount();
  await s.log('08:00', { amount: 7.5, schedule: every(6) });
  await s.goTo('14:00');
  await s.phone.restart();
  await s.phone.notifier.press(s.delivered()[0]);
  await show(s.phone);
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('7.5');
  expect(s.doses()).toHaveLength(1);
});

describe('trouble', () => {
  test('a database that will not open says so, and a retry opens it', async () => {
    const connect = jest.fn(connectNodeSqlite).mockImplementationOnce(() => {
      throw new Error('unable to open database file');
    });
    await show(createTestPhone({ now: 0, zone: 'UTC', device: { connect } }));
    expect(screen.getByText("Couldn't open your records")).toBeOnTheScreen();
    await press('Try again');
    expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  });

  test('a database from a newer version says so', async () => {
    const driver = connectNodeSqlite();
    driver.execute('PRAGMA user_version = 999');
    await show(createTestPhone({ now: 0, zone: 'UTC', driver }));
    expect(screen.getByText('Your records are from a newer version')).toBeOnTheScreen();
  });

  test('damage that a screen runs into is reported as damage', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const s = await open(scenario());
    s.phone.driver.execute = () => {
      throw new Error('database disk image is malformed');
    };
    await press('Mia');
    expect(screen.getByText("Couldn't read your records")).toBeOnTheScreen();
    console.error.mockRestore();
  });

  test('a rendering error shows a way back', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const DateTimeInput = () => {
      throw new Error('broken picker');
    };
    await open(scenario('09:00', 'UTC', { device: { DateTimeInput } }));
    await press('Log dose: Mia');
    await press('Back to Children');
    expect(screen.getByRole('button', { name: 'Leo' })).toBeOnTheScreen();
    console.error.mockRestore();
  });

  test('a full disk keeps the form, and Save works once there is room', async () => {
    const s = await open(scenario());
    const { driver } = s.phone;
    driver.execute('CREATE TABLE ballast (bytes)');
    driver.execute('CREATE TRIGGER grow AFTER INSERT ON doses BEGIN INSERT INTO ballast VALUES (zeroblob(9999)); END');
    driver.execute('PRAGMA max_page_count = 1');
    await fillDose();
    await press('Save for Mia');
    expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
    expect([screen.getByLabelText('Amount').props.value, s.doses()]).toEqual(['2,5', []]);
    driver.execute('PRAGMA max_page_count = 100000');
    await press('Save for Mia');
    expect(s.doses()).toHaveLength(1);
  });
});
