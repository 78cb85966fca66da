import { nanoid } from 'nanoid';
import { createTurns } from '../rules/createTurns';
import { archiveDue } from '../rules/lifecycle';
import { stampNotificationIds } from '../rules/notificationIds';
import { Refusal } from '../rules/Refusal';

const orRefuse = (promise, reason) =>
  promise.catch((error) => {
    throw error instanceof Refusal ? error : new Refusal(reason);
  });

/**
 * The one road to the Store. Changes run one at a time, and `publish` sees a
 * change only once it is written, so a failed write leaves memory as it was.
 * Each call resolves to {} or { refused: reason }.
 */
export const createWriteQueue = ({ store, now, publish }) => {
  const inTurn = createTurns();
  let data;

  const catchUp = async (moment) => {
    const firstRead = !data;
    try {
      data ??= await orRefuse(store.load(), 'unreadable');
    } catch (refusal) {
      publish({ openFailure: refusal.reason });
      throw refusal;
    }
    // Expiry follows from the clock alone, so it holds even if no write works.
    data = stampNotificationIds(archiveDue(data, moment), moment.now);
    if (firstRead) publish({ data, now: moment.now, openFailure: undefined });
  };

  const run = (step) =>
    inTurn(async () => {
      const moment = { now: now(), newId: nanoid };
      try {
        await catchUp(moment);
        await step(moment);
        return {};
      } catch (error) {
        if (error instanceof Refusal) return { refused: error.reason };
        throw error;
      } finally {
        publish({ data, now: moment.now });
      }
    });

  const write = async (next) => {
    await orRefuse(store.save(next), 'unwritable');
    data = next;
  };

  return {
    change: (rule) =>
      run((moment) => {
        const next = rule(data, moment);
        // Catching up has just stamped data that the rule left alone.
        return write(
          next === data ? data : stampNotificationIds(next, moment.now),
        );
      }),

    clear: () =>
      run(async () => {
        data = await orRefuse(store.clear(), 'unwritable');
      }),
  };
};
