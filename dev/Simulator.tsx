import React from 'react';
import { DAY, HOUR, MINUTE } from '../src/constants/limits';
import { useSignal } from '../src/hooks';
import { ACTION_TITLES } from '../src/reminders/wording';
import { createTimeText } from '../src/utils/timeText';
import type { HeldAlert, NotifierState } from '../test/memoryNotifier';
import { addSampleFamily } from './sampleFamily';
import type { SimulatedPhone } from './simulatedPhone';

const CLOCK_STEPS = { '+1 min': MINUTE, '+15 min': 15 * MINUTE, '+1 h': HOUR, '+6 h': 6 * HOUR, '+1 day': DAY };

const Switch: React.FC<{ label: string; on: boolean; onChange: (on: boolean) => void }> = ({ label, on, onChange }) => (
  <label>
    <input type="checkbox" role="switch" checked={on} onChange={event => onChange(event.target.checked)} />
    {label}
  </label>
);

const AlertText: React.FC<Pick<HeldAlert, 'payload'>> = ({ payload }) => (
  <>
    <strong>{payload.title}</strong> <span>{payload.body}</span>
  </>
);

const reset = (): void => {
  localStorage.clear();
  location.reload();
};

const Simulator: React.FC<{ phone: SimulatedPhone }> = ({ phone }) => {
  const { services, notifier } = phone;
  const { pending, delivered, allowNotifications, allowExactAlarms, openedPage } = useSignal(notifier.state);
  const failWrites = useSignal(phone.failWrites);
  useSignal(services.pulse);
  const moment = services.device.clock();
  const time = createTimeText(moment, true);

  /** On a phone this means a trip to its settings and back. */
  const changeAccess = (changes: Partial<NotifierState>): void => {
    notifier.change({ ...changes, openedPage: null });
    services.resume();
  };

  const loadSample = (): void => {
    services.store.write(addSampleFamily);
    services.alerts.askPermission();
  };

  return (
    <aside className="simulator" aria-label="Phone simulator">
      <h2>Phone simulator</h2>
      <div className="buttons">
        <button disabled={failWrites} onClick={loadSample}>
          Load sample family
        </button>
        <button onClick={reset}>Reset</button>
      </div>
      <Switch
        label="Allow notifications"
        on={allowNotifications}
        onChange={on => changeAccess({ allowNotifications: on, asked: true })}
      />
      <Switch
        label="Allow exact alarms"
        on={allowExactAlarms}
        onChange={on => changeAccess({ allowExactAlarms: on })}
      />
      <Switch label="Fail writes" on={failWrites} onChange={phone.failWrites.set} />
      {openedPage && <p role="status">The app opened the phone's settings. Use the switches above.</p>}

      <h3>It is {time.dateClock(moment.now)}</h3>
      <div className="buttons">
        {Object.entries(CLOCK_STEPS).map(([label, step]) => (
          <button key={label} onClick={() => phone.moveClock(step)}>
            {label}
          </button>
        ))}
      </div>

      <h3>Notifications</h3>
      <ul aria-label="Notifications">
        {delivered.map(alert => (
          <li key={alert.id}>
            <button className="alert" onClick={() => notifier.press(alert)}>
              <AlertText payload={alert.payload} />
            </button>
            <div className="buttons">
              {alert.actions.map(action => (
                <button key={action} onClick={() => notifier.press(alert, action)}>
                  {ACTION_TITLES[action]}
                </button>
              ))}
            </div>
          </li>
        ))}
      </ul>

      <h3>Pending alerts</h3>
      <ul aria-label="Pending alerts">
        {pending.map(({ id, fireAt, payload }) => (
          <li key={id}>
            <time dateTime={new Date(fireAt).toISOString()}>{time.dateClock(fireAt)}</time>{' '}
            <AlertText payload={payload} />
          </li>
        ))}
      </ul>
    </aside>
  );
};

export default Simulator;
