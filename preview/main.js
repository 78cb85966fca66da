import { createRoot } from 'react-dom/client';
import { launchPreview } from './launchPreview';

const LOCK = 'temp-contacts';

const Waiting = () => (
  <div className="waiting" role="status">
    <h1>Already open in another tab</h1>
    <p>
      Temp Contacts works in one tab at a time. Close the other tab to go on
      here.
    </p>
  </div>
);

const root = createRoot(document.getElementById('app'));

// Each tab holds the data in memory, so two would overwrite each other's.
const hasTurn = new Promise((resolve) => {
  const keep = () => new Promise(() => resolve());
  navigator.locks.request(LOCK, { ifAvailable: true }, (lock) => {
    if (lock) return keep();
    root.render(<Waiting />);
    return navigator.locks.request(LOCK, keep);
  });
});
const launched = hasTurn.then(() => (window.phone = launchPreview(root)));

// A script that is quicker than the launch waits for it.
window.phone = new Proxy(
  {},
  {
    get:
      (_, call) =>
      async (...args) =>
        (await launched)[call](...args),
  },
);
