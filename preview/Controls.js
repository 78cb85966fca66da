import { useStore as useSelected } from 'zustand';

const HOUR = 3_600_000;
const SKIPS = {
  '1 hour': HOUR,
  '1 day': 24 * HOUR,
  '4 days': 96 * HOUR,
  '1 week': 168 * HOUR,
};
const SWITCHES = {
  notifications: 'Notifications allowed',
  contacts: 'Address book allowed',
  canCall: 'Can place calls',
  storeReachable: 'App store reachable',
  writes: 'Storage writes work',
  reads: 'Storage reads work',
  payments: 'Payments go through',
  paymentsClear: 'Payments clear at once',
  writesAnswer: 'Storage writes answer',
  readsAnswer: 'Storage reads answer',
  schedulerAnswers: 'Notifications answer',
  storeAnswers: 'App store answers',
  purchaseAnswers: 'Purchases answer',
  addressBookAnswers: 'Address book answers',
  dialerAnswers: 'Dialer answers',
};

const when = (time) =>
  new Date(time).toLocaleString(undefined, {
    dateStyle: 'medium',
    timeStyle: 'short',
  });

const Listing = ({ title, lines }) => (
  <>
    <h3>{title}</h3>
    {lines.length === 0 && <p>None</p>}
    <ul>
      {lines.map((line, index) => (
        <li key={index}>{line}</li>
      ))}
    </ul>
  </>
);

export const Controls = ({ app, phone, world, onTap }) => {
  const state = useSelected(world);
  const now = useSelected(app.state, (appState) => appState.now);
  const tap = (id, action) => {
    phone.tap(id, action);
    onTap?.();
  };

  return (
    <div className="controls">
      <h2>Simulated phone</h2>
      {state.tray.map(({ id, title, body, actions }) => (
        <div key={id} className="notification">
          <p>
            <strong>{title}</strong>
            <br />
            {body}
          </p>
          {[{ title: 'Open' }, ...actions].map((action) => (
            <button key={action.title} onClick={() => tap(id, action.id)}>
              {action.title}
            </button>
          ))}
        </div>
      ))}

      <h3>Clock: {when(now)}</h3>
      {Object.entries(SKIPS).map(([name, ms]) => (
        <button key={name} onClick={() => phone.skip(ms)}>
          Skip {name}
        </button>
      ))}

      <h3>Switches</h3>
      {Object.entries(SWITCHES).map(([key, name]) => (
        <label key={key}>
          <input
            type="checkbox"
            checked={state[key]}
            onChange={({ target }) => {
              phone.set({ [key]: target.checked });
              // On a phone, changing one means leaving the app and returning.
              app.wake();
            }}
          />{' '}
          {name}
        </label>
      ))}

      <Listing
        title="Pending notifications"
        lines={state.pending.map(
          ({ fireAt, title }) => `${when(fireAt)}: ${title}`,
        )}
      />
      <Listing
        title="Address book"
        lines={state.addressBook.map(
          (entry) => `${entry.name}, ${entry.phone}`,
        )}
      />
      <Listing
        title="Dialled"
        lines={state.dialed.map(({ kind, number }) => `${kind} ${number}`)}
      />
    </div>
  );
};
