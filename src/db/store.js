import { omitBy } from 'es-toolkit/object/omitBy';
import { nanoid } from 'nanoid';
import { decode } from './decode';
import { createDisk } from './disk';
import { encode } from './encode';
import { isPartKey, KEYS, sideKey } from './format';
import { withoutDeleted, withoutOrphans } from './setAside';

/**
 * The Store, over a named AsyncStorage database, whose `setMany` is atomic.
 * Calls must not overlap, and the first must be a `load` that succeeds. After
 * `onLateAnswer`, a `save` puts right what an overdue write has changed.
 */
export const createStore = (storage, onLateAnswer) => {
  const disk = createDisk(storage, onLateAnswer);
  let encoded;
  // As of the last load, or the last write that succeeded.
  let contacts;
  let setAside;

  const load = async () => {
    const values = await disk.read();
    const decoded = decode(values);
    encoded = decoded.encoded;
    contacts = decoded.data.contacts;
    setAside = withoutOrphans(
      omitBy(values, (_, key) => KEYS.includes(key) || isPartKey(key)),
      contacts,
    );
    // These go into the same write that replaces the damaged text.
    for (const { key, text } of decoded.damage) {
      setAside[sideKey(key, nanoid())] = text;
    }
    return decoded.data;
  };

  const write = async (data, sideTexts) => {
    const texts = { ...sideTexts };
    for (const key of KEYS) {
      encoded[key] = encode(key, data[key], encoded[key]);
      Object.assign(texts, encoded[key].texts);
    }
    await disk.write(texts);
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
      await disk.remove(KEYS.filter((key) => key !== kept));
    },
  };
};
