import { connectNodeSqlite } from '../../test/nodeSqlite';
import { createNativeNotifee } from '../../test/notifeeNativeDouble';

const MINUTE = 60_000;
const START = Date.parse('2027-01-12T08:00:00.400Z');

const settle = async () => {
  for (let turn = 0; turn < 5; turn++) {
    await new Promise(setImmediate);
  }
};

afterEach(() => jest.restoreAllMocks());

/** A phone on which the real index.js runs, adapters and all. Only what is native is doubled. No screen is mounted. */
const phoneWith = async os => {
  const native = createNativeNotifee(os);
  const database = connectNodeSqlite();
  let now = START;
  jest.spyOn(Date, 'now').mockImplementation(() => now);

  const phone = {
    native,
    shown: () => [...native.shown.values()],
    alarms: () =>
      [...native.alarms.values()].map(alarm => Math.round((alarm.at - START) / MINUTE)).sort((a, b) => a - b),
    launch: async () => {
      jest.resetModules();
      jest.doMock('@op-engineering/op-sqlite', () => ({
        open: () => ({ executeSync: (sql, params) => ({ rows: database.execute(sql, params) }) }),
      }));
      const { AppRegistry, DeviceEventEmitter, NativeModules, Platform } = require('react-native');
      require('../../App');
      const headlessTasks = {};
      Platform.OS = os;
      NativeModules.NotifeeApiModule = native.module;
      AppRegistry.registerHeadlessTask = (name, task) => (headlessTasks[name] = task);
      AppRegistry.registerComponent = (_, root) => (phone.root = root());
      native.attach({ headlessTasks, emit: (...event) => DeviceEventEmitter.emit(...event) });
      require('../../index');
      phone.services = phone.root({}).props.services;
      await settle();
    },
    pass: async minutes => {
      now += minutes * MINUTE;
      await native.fireDue();
      await settle();
    },
    log: async (schedule, medicineName = 'Ibuprofen') => {
      const entry = { medicineName, amount: 5, unit: 'mL', unitCustom: null, givenAt: now, givenBy: null, note: null };
      const { childId } = phone;
      const written = phone.services.store.write(tx =>
        require('../../src/doses/actions').logDose(tx, { childId, entry, schedule }),
      );
      await phone.services.alerts.askPermission();
      await settle();
      return written;
    },
  };
  await phone.launch();
  const child = { name: 'Mia <3 & co', color: 'red', birthDate: null, notes: null };
  phone.childId = phone.services.store.write(tx => require('../../src/children/actions').addChild(tx, child)).result;
  await settle();
  return phone;
};

const hourly = (repeatCount = 1) => ({ type: 'afterInterval', intervalMin: 60, repeatCount, label: null });
const access = phone => phone.services.alerts.health.get().access;
const ringing = async os => {
  const phone = await phoneWith(os);
  await phone.log(hourly());
  await phone.pass(61);
  return phone;
};

describe.each(['android', 'ios'])('on %s', os => {
  test('an alert rings aloud, not early, with the text as typed and both buttons', async () => {
    const phone = await phoneWith(os);
    await phone.log(hourly(), '<b>Calpol</b> &amp;');
    await phone.pass(60 - 0.2 / 60);
    expect(phone.shown()).toEqual([]);
    await phone.pass(1 / 60);
    expect(phone.shown()).toMatchObject([
      {
        title: 'Mia <3 & co: <b>Calpol</b> &amp;',
        audible: true,
        buttons: [
          { label: 'Log now', opensApp: true },
          { label: 'Snooze 15 min', opensApp: os === 'ios' },
        ],
      },
    ]);
  });

  test('a refused prompt keeps the reminder and reports notifications as off', async () => {
    const phone = await phoneWith(os);
    expect(access(phone).notifications).toBe(os === 'ios' ? 'unasked' : 'denied');
    phone.native.grantsWhenAsked = false;
    await phone.log(hourly());
    expect(phone.services.alerts.health.get()).toMatchObject({
      hasReminders: true,
      access: { notifications: 'denied' },
    });
  });

  test('a dose removes the delivered alert and overwrites the rest, which still ring', async () => {
    const phone = await phoneWith(os);
    await phone.log(hourly(3));
    await phone.pass(61);
    const [first] = phone.shown();
    const created = phone.native.created;
    await phone.log(null, 'Paracetamol');
    expect(phone.native.created).toBe(created);
    await phone.log(null);
    expect([phone.shown(), phone.native.created]).toEqual([[], created + 2]);
    await phone.pass(60);
    expect(phone.shown().map(alert => alert.body.split('.')[1] !== first.body.split('.')[1])).toEqual([true]);
  });

  test('Undo brings back an alert that the dose had cancelled', async () => {
    const phone = await phoneWith(os);
    await phone.log(hourly());
    await phone.pass(45);
    const { reversal } = await phone.log(null);
    expect(phone.alarms()).toEqual([]);
    phone.services.store.undo(reversal);
    await settle();
    await phone.pass(16);
    expect(phone.shown()).toHaveLength(1);
  });

  test('alarms that were erased but are still listed are set again on launch and on return', async () => {
    const phone = await phoneWith(os);
    await phone.log(hourly(2));
    for (const open of [phone.launch, () => phone.services.resume()]) {
      phone.native.alarms.clear();
      await open();
      expect(phone.alarms()).toEqual([60, 120]);
    }
  });

  test('no more than 60 are handed over', async () => {
    const phone = await phoneWith(os);
    await phone.log({ type: 'fixedTimes', times: ['01:00', '07:00', '13:00'], endDate: null, label: null });
    await phone.log(hourly(10), 'Paracetamol');
    expect([phone.alarms().length, phone.alarms().includes(600)]).toEqual([60, true]);
  });

  test('an interval keeps its instant on travel, with the app closed', async () => {
    const phone = await phoneWith(os);
    await phone.log(hourly());
    phone.native.travelEast(5);
    expect(phone.alarms()).toEqual([60]);
  });

  test('Snooze works in a process started for it, in the background', async () => {
    const phone = await ringing(os);
    const [alert] = phone.shown();
    phone.native.foreground = false;
    await phone.launch();
    await phone.native.press(alert, 'snooze');
    // Android may end the process as soon as the handler resolves.
    await (os === 'ios' && settle());
    expect([phone.alarms(), phone.services.taps.get()]).toEqual([[76], []]);
  });

  test.each([
    ['default', true],
    ['log', false],
  ])('pressing %s is held for the navigator (in front: %s)', async (button, foreground) => {
    const phone = await ringing(os);
    phone.native.foreground = foreground;
    await phone.native.press(phone.shown()[0], button);
    expect(phone.services.taps.get()).toMatchObject([{ childId: phone.childId, occurrence: '60' }]);
  });

  test('a test alert rings with no buttons', async () => {
    const phone = await phoneWith(os);
    await phone.services.alerts.askPermission();
    await phone.services.alerts.ringOnce({ payload: { title: 'Test', body: 'Hello' }, delay: 1 });
    await phone.pass(1);
    expect(phone.shown()).toMatchObject([{ title: 'Test', audible: true, buttons: [] }]);
  });
});

describe('on android alone', () => {
  test('without exact alarms it falls back to inexact ones, and returns to exact once allowed', async () => {
    const phone = await phoneWith('android');
    const exactness = () => [access(phone).exactAlarms, ...[...phone.native.alarms.values()].map(alarm => alarm.exact)];
    await phone.log(hourly());
    phone.native.revokeExactAlarms();
    await phone.launch();
    expect([exactness(), phone.alarms()]).toEqual([[false, false], [60]]);
    phone.native.exactAlarms = true;
    await phone.services.resume();
    expect(exactness()).toEqual([true, true]);
  });

  test('a blocked channel counts as off, and settings open on that channel', async () => {
    const phone = await ringing('android');
    await phone.services.device.notifier.openSettings('notifications');
    phone.native.channelBlocked = true;
    await phone.services.resume();
    await phone.services.device.notifier.openSettings('notifications');
    await phone.services.device.notifier.openSettings('exactAlarms');
    expect([access(phone).notifications, phone.native.openedSettings]).toEqual([
      'denied',
      ['app', 'reminders', 'alarms'],
    ]);
  });

  test('the tap that starts the app counts once, though it arrives twice', async () => {
    const phone = await ringing('android');
    const [alert] = phone.shown();
    expect(alert.notification.android.pressAction.launchActivity).toBe('default');
    phone.native.initialNotification = { notification: alert.notification, pressAction: { id: 'log' } };
    await phone.launch();
    expect(phone.services.taps.get()).toHaveLength(1);
    await phone.native.press(alert, 'log');
    expect(phone.services.taps.get()).toHaveLength(1);
  });

  test.each([[{ id: 'snooze' }], [undefined]])(
    'an initial notification with the action %j is ignored',
    async pressAction => {
      const phone = await ringing('android');
      phone.native.initialNotification = { notification: phone.shown()[0].notification, pressAction };
      await phone.launch();
      expect([phone.services.taps.get(), phone.alarms()]).toEqual([[], []]);
    },
  );
});

test("on iOS, settings open through Linking, and sharing goes to the system's sheet", async () => {
  const { services } = await phoneWith('ios');
  const { Linking, Share } = require('react-native');
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await services.device.notifier.openSettings('notifications');
  await services.device.share('Medicine log');
  expect([Linking.openSettings.mock.calls.length, share.mock.calls]).toEqual([1, [[{ message: 'Medicine log' }]]]);
});

test('the shortest interval is 1 minute in debug builds and 15 in release', async () => {
  const phone = await phoneWith('ios');
  expect(phone.services.device.shortestIntervalMin).toBe(1);
  jest.replaceProperty(global, '__DEV__', false);
  await phone.launch();
  expect(phone.services.device.shortestIntervalMin).toBe(15);
});

test('the clock looks up 64 far dates in turn, which is what makes Hermes notice a new zone', () => {
  const { phoneClock } = require('../../src/device/phone/clock');
  jest.spyOn(Date, 'now').mockReturnValue(0);
  const lookUp = jest.spyOn(Date.prototype, 'getTimezoneOffset');
  Array.from({ length: 64 }, phoneClock);
  const days = lookUp.mock.contexts.map(date => date.getTime() / 86_400_000).sort((a, b) => a - b);
  expect(days).toEqual(Array.from({ length: 64 }, (_, index) => 400 + 40 * index));
});
