import { mapValues } from 'es-toolkit/object/mapValues';
import { omitBy } from 'es-toolkit/object/omitBy';
import { pickBy } from 'es-toolkit/object/pickBy';
import { nanoid } from 'nanoid';
import { logFailure } from '../log';
import { newestCopy } from './copies';
import { decode } from './decode';
import {
  BLANK,
  COPY_KEY,
  FORMAT_VERSION,
  isPartKey,
  KEYS,
  sideKey,
} from './format';
import { layOut, noteText } from './parts';
import { withoutDeleted } from './setAside';

const toText = (value) =>
  typeof value === 'string' ? value : noteText(value, JSON.stringify(value));

const isNoSideKey = (_, key) =>
  KEYS.includes(key) || isPartKey(key) || COPY_KEY.test(key);

const valuesOf = ({ contacts, events }) => ({
  ...contacts?.values,
  ...events?.values,
});

/**
 * The Store, over a named AsyncStorage database, whose `setMany` is atomic.
 * Calls must not overlap, and the first must be a `load` that succeeds.
 */
export const createStore = (storage) => {
  // What each key holds, or undefined if that is unknown. A part is held as its
  // records, since its text would double the memory.
  let held;
  // These three are as of the load, or of the last write that succeeded.
  let layouts;
  let contacts;
  let setAside;

  const load = async () => {
    const stored = await storage.getMany(await storage.getAllKeys());
    const copy = newestCopy(stored);
    const { data, damage, layouts: intact } = decode(copy ?? stored);
    layouts = copy ? {} : intact;
    held = { ...stored, ...valuesOf(layouts) };
    contacts = data.contacts;
    setAside = omitBy(copy ?? stored, isNoSideKey);
    // These go into the same write that replaces the damaged text.
    for (const { key, text } of damage) setAside[sideKey(key, nanoid())] = text;
    return data;
  };

  /** Only for keys that hold no data, so a failure is no loss. */
  const remove = async (keys) => {
    keys.forEach((key) => (held[key] = undefined));
    await storage.removeMany(keys).then(() => {
      keys.forEach((key) => delete held[key]);
    }, logFailure);
  };

  /** Atomic: all other keys are blanked in the same call, and then removed. */
  const replaceAll = async (values) => {
    const spare = omitBy(held, (_, key) => key in values);
    const changed = pickBy(
      { ...values, ...mapValues(spare, () => BLANK) },
      (value, key) => value !== held[key],
    );
    if (Object.keys(changed).length > 0) {
      Object.assign(
        held,
        mapValues(changed, () => undefined),
      );
      await storage.setMany(mapValues(changed, toText));
      Object.assign(held, changed);
    }
    if (Object.keys(spare).length > 0) await remove(Object.keys(spare));
  };

  const write = async (data, sideTexts) => {
    const next = {
      contacts: layOut('contacts', data.contacts, layouts.contacts),
      events: layOut('events', data.events, layouts.events),
    };
    await replaceAll({
      ...sideTexts,
      ...valuesOf(next),
      settings: JSON.stringify({
        ...data.settings,
        formatVersion: FORMAT_VERSION,
      }),
      labels: JSON.stringify(data.labels),
    });
    layouts = next;
    contacts = data.contacts;
    setAside = sideTexts;
  };

  return {
    load,

    save: (data) =>
      write(data, withoutDeleted(setAside, contacts, data.contacts)),

    /**
     * Replaces everything with the `empty` data in one write, side keys too.
     * Then it removes the keys, but for settings that hold a subscription.
     */
    async clear(empty) {
      await write(empty, {});
      const kept = empty.settings.premiumActive && 'settings';
      await remove(KEYS.filter((key) => key !== kept));
    },
  };
};
