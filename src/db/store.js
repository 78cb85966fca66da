import { pickBy } from 'es-toolkit/object/pickBy';
import { nanoid } from 'nanoid';
import { decode } from './decode';
import { encode } from './encode';
import { emptyData, isPartKey, KEYS, partKey, sideKey } from './format';

/**
 * The Store, over a named AsyncStorage database, whose `setMany` is atomic.
 * Calls must not overlap, and `save` must follow a `load` that succeeded.
 */
export const createStore = (storage) => {
  let onDisk = {};
  let partKeysOnDisk = new Set();
  let sideEntries = {};

  const load = async () => {
    const partKeys = (await storage.getAllKeys()).filter(isPartKey);
    const values = await storage.getMany([...KEYS, ...partKeys]);
    const decoded = decode(pickBy(values, (text) => text !== null));
    onDisk = decoded.onDisk;
    partKeysOnDisk = new Set(partKeys);
    // These go into the same write that replaces the damaged text.
    sideEntries = Object.fromEntries(
      decoded.damage.map(({ key, text }) => [sideKey(key, nanoid()), text]),
    );
    return decoded.data;
  };

  const sparePartKeys = (next) => {
    const used = Object.entries(next).flatMap(([key, { parts = [] }]) =>
      parts.map((_, index) => partKey(key, index)),
    );
    return [...partKeysOnDisk].filter((key) => !used.includes(key));
  };

  /** Writes, at once, the keys whose value is not the one last stored. */
  const save = async (data) => {
    const changed = KEYS.filter((key) => data[key] !== onDisk[key]?.value);
    if (changed.length === 0) return;

    const next = { ...onDisk };
    const entries = { ...sideEntries };
    for (const key of changed) {
      const encoded = encode(key, data[key], onDisk[key]?.parts);
      Object.assign(entries, encoded.entries);
      next[key] = { value: data[key], parts: encoded.parts };
      // Unknown until the write reports success.
      delete onDisk[key];
    }
    // Emptied inside the atomic write, so no deleted record can come back.
    const spare = sparePartKeys(next);
    for (const key of spare) entries[key] = '[]';
    for (const key of Object.keys(entries).filter(isPartKey)) {
      partKeysOnDisk.add(key);
    }

    await storage.setMany(entries);
    onDisk = next;
    sideEntries = {};
    if (spare.length === 0) return;
    await storage.removeMany(spare).then(
      () => spare.forEach((key) => partKeysOnDisk.delete(key)),
      // The change is stored; the next save removes the empty keys.
      () => {},
    );
  };

  /** Removes every key, side keys too, and returns the data of a new install. */
  const clear = async () => {
    onDisk = {};
    await storage.clear();
    partKeysOnDisk = new Set();
    sideEntries = {};
    return emptyData();
  };

  return { load, save, clear };
};
