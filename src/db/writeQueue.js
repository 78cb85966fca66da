import { nanoid } from 'nanoid';
import { createTurns } from '../rules/createTurns';
import { archiveDue, changeSettings } from '../rules/lifecycle';
import { stampNotificationIds } from '../rules/notificationIds';
import { Overdue } from '../rules/Overdue';
import { Refusal } from '../rules/Refusal';
import { emptyData } from './format';

// A paid subscription is not the owner's data, and must work offline too.
const afterDeleteAll = ({ settings: { premiumActive, premiumCheckedAt } }) =>
  premiumActive
    ? changeSettings(emptyData(), { premiumActive, premiumCheckedAt })
    : emptyData();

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
      data ??= await store.load();
    } catch (error) {
      const refusal =
        error instanceof Refusal ? error : new Refusal('unreadable');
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

  const write = async (next, call, failure) => {
    try {
      await call(next);
      data = next;
    } catch (error) {
      // It may have landed all the same, so the old data is written back.
      if (next !== data) change((same) => same);
      throw new Refusal(error instanceof Overdue ? 'storage-silent' : failure);
    }
  };

  /** `failure` is the reason to give if the write fails. */
  const change = (rule, failure = 'unwritable') =>
    run((moment) => {
      const next = rule(data, moment);
      // Catching up has just stamped data that the rule left alone.
      const stamped =
        next === data ? data : stampNotificationIds(next, moment.now);
      return write(stamped, store.save, failure);
    });

  return {
    change,
    clear: () =>
      run(() => write(afterDeleteAll(data), store.clear, 'undeleted')),
  };
};
