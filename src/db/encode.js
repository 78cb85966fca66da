// Turns one key's value into the text to store.
import { chunk } from 'es-toolkit/array/chunk';
import { sumBy } from 'es-toolkit/math/sumBy';
import {
  FORMAT_VERSION,
  LIST_KEYS,
  MAX_VALUE_BYTES,
  partKey,
  RECORDS_PER_PART,
} from './format';

const sameRecords = (a, b) =>
  a.length === b.length && a.every((record, index) => record === b[index]);

// Encoding a megabyte costs more than writing it, so ASCII is only counted.
const byteLength = (text) => {
  const wide = text.replace(/[ -~]+/g, '');
  return text.length - wide.length + new TextEncoder().encode(wide).length;
};

const encodeList = (key, list, partsOnDisk = []) => {
  const entries = {};
  const parts = chunk(list, RECORDS_PER_PART).map((records, index) => {
    const stored = partsOnDisk[index];
    if (stored && sameRecords(stored.records, records)) return stored;
    const text = JSON.stringify(records);
    entries[partKey(key, index)] = text;
    return { records, length: text.length };
  });

  // A character is at least a byte, so a long list needs no byte count.
  if (sumBy(parts, ({ length }) => length - 1) < MAX_VALUE_BYTES) {
    const texts = parts.map(
      ({ records }, index) =>
        entries[partKey(key, index)] ?? JSON.stringify(records),
    );
    const whole = `[${texts.map((text) => text.slice(1, -1)).join(',')}]`;
    if (byteLength(whole) <= MAX_VALUE_BYTES) {
      return { entries: { [key]: whole } };
    }
  }
  entries[key] = JSON.stringify({ parts: parts.length });
  return { entries, parts };
};

/** The entries to write. A part that storage already holds is left out. */
export const encode = (key, value, partsOnDisk) => {
  if (LIST_KEYS.includes(key)) return encodeList(key, value, partsOnDisk);
  const stored =
    key === 'settings' ? { ...value, formatVersion: FORMAT_VERSION } : value;
  return { entries: { [key]: JSON.stringify(stored) } };
};
