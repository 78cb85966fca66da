import { mapKeys } from 'es-toolkit/object/mapKeys';
import { pickBy } from 'es-toolkit/object/pickBy';
import { createOverdueList } from '../rules/createOverdueList';
import { BLANK, copyKey, readCopyKey } from './format';

/** The newest copy that is not blanked, or else the plain keys. */
const newestOf = (values) => {
  const copies = [];
  for (const [stored, text] of Object.entries(values)) {
    const { generation, key } = readCopyKey(stored);
    (copies[generation] ??= {})[key] = text;
  }
  const isLive = ({ settings = BLANK }) => settings !== BLANK;
  return copies.filter(isLive).at(-1) ?? copies[0] ?? {};
};

/**
 * Makes storage hold given texts, writing only those that differ.
 *
 * An overdue write may land at any time, on top of later ones. So until it has
 * answered, everything is also written to a copy under keys that it cannot
 * touch, and a read prefers that copy.
 */
export const createDisk = (storage, onLateAnswer) => {
  // Each key that storage may hold, with its text if that is known.
  let held;
  let generation;
  const overdue = createOverdueList(onLateAnswer);

  const forget = (keys) => keys.forEach((key) => held.set(key, undefined));

  const touch = async (keys, call) => {
    forget(keys);
    try {
      await call;
    } catch (error) {
      if (overdue.note(error, keys)) generation += 1;
      throw error;
    }
  };

  /** Only for keys that hold nothing, so it never fails. */
  const remove = (keys) =>
    touch(keys, storage.removeMany(keys)).then(
      () => keys.forEach((key) => held.delete(key)),
      () => {},
    );

  const read = async () => {
    const values = await storage.getMany(await storage.getAllKeys());
    held = new Map(Object.entries(values));
    generation = Math.max(
      0,
      ...Object.keys(values).map((key) => readCopyKey(key).generation),
    );
    return newestOf(values);
  };

  /** Atomic: the other keys are blanked in the same call, then removed. */
  const write = async (texts) => {
    forget(overdue.takeTargets());
    const copy = overdue.isEmpty()
      ? {}
      : mapKeys(texts, (_, key) => copyKey(generation, key));
    const wanted = { ...texts, ...copy };
    const spare = [...held.keys()].filter((key) => !(key in wanted));
    const entries = pickBy(
      { ...wanted, ...Object.fromEntries(spare.map((key) => [key, BLANK])) },
      (text, key) => text !== held.get(key),
    );

    const keys = Object.keys(entries);
    if (keys.length > 0) await touch(keys, storage.setMany(entries));
    keys.forEach((key) => held.set(key, entries[key]));
    if (spare.length > 0) await remove(spare);
  };

  return { read, write, remove };
};
