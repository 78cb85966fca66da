import { limitAsync } from 'es-toolkit/promise/limitAsync';
import { nanoid } from 'nanoid';
import { logFailure } from '../log';
import { archiveDue, changeSettings } from '../rules/lifecycle';
import { stampNotificationIds } from '../rules/notificationIds';
import { Refusal } from '../rules/Refusal';
import { emptyData } from './format';
import { createOpener } from './opener';

// A paid subscription is not the owner's data, and must work offline too.
const afterDeleteAll = ({ settings: { premiumActive, premiumCheckedAt } }) =>
  premiumActive
    ? changeSettings(emptyData(), { premiumActive, premiumCheckedAt })
    : emptyData();

const momentAt = (now) => ({ now, newId: nanoid });

/**
 * The one road to the Store. Changes are written one at a time, however long
 * each takes, and `onData(data, tappedAt)` sees one only once it is written.
 * A change resolves to {} or { refused: reason }.
 */
export const createWriteQueue = ({ storage, now, onData, onUnopened }) => {
  const inTurn = limitAsync((task) => task(), 1);
  const waitingSince = [];
  let store;
  let confirmed;

  // Expiry follows from the clock alone, so it shows without waiting for a write.
  const show = (tappedAt) => {
    const latest = momentAt(Math.max(now(), ...waitingSince));
    onData(archiveDue(confirmed, latest), tappedAt);
  };

  const opener = createOpener(storage, {
    onFailure: onUnopened,
    onOpen(opened) {
      ({ store, data: confirmed } = opened);
      show();
    },
  });

  const write = async (next, method, failure) => {
    try {
      await store[method](next);
      confirmed = next;
      return {};
    } catch (error) {
      logFailure(error);
      // It may have landed all the same, so the old data is written back.
      if (next !== confirmed) await store.save(confirmed).catch(logFailure);
      return failure;
    }
  };

  /** A change is dated and judged at its tap, not when its turn comes. */
  const run = (step) => {
    const moment = momentAt(now());
    const opening = opener.open();
    waitingSince.push(moment.now);
    if (confirmed) show();
    return inTurn(async () => {
      try {
        const opened = await opening;
        if (!confirmed) return opened;
        confirmed = archiveDue(confirmed, moment);
        return await step(moment);
      } catch (error) {
        if (error instanceof Refusal) return { refused: error.reason };
        throw error;
      } finally {
        waitingSince.shift();
        if (confirmed) show(moment.now);
      }
    });
  };

  return {
    ...opener,

    /** `failure` is the result if the write fails. */
    change: (rule, failure = { refused: 'unwritable' }) =>
      run((moment) => {
        const next = stampNotificationIds(rule(confirmed, moment), moment.now);
        return write(next, 'save', failure);
      }),

    clear: () =>
      run(() =>
        write(afterDeleteAll(confirmed), 'clear', { refused: 'undeleted' }),
      ),
  };
};
