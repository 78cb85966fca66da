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

const encodeList = (key, list, earlierParts = []) => {
  const parts = chunk(list, RECORDS_PER_PART).map((records, index) => {
    const earlier = earlierParts[index];
    return earlier && sameRecords(earlier.records, records)
      ? earlier
      : { records, text: JSON.stringify(records) };
  });

  // A character is at least a byte, so a long list needs no byte count.
  if (sumBy(parts, ({ text }) => text.length - 1) < MAX_VALUE_BYTES) {
    const whole = `[${parts.map(({ text }) => text.slice(1, -1)).join(',')}]`;
    if (byteLength(whole) <= MAX_VALUE_BYTES) {
      return { texts: { [key]: whole }, parts };
    }
  }
  const texts = Object.fromEntries([
    [key, JSON.stringify({ parts: parts.length })],
    ...parts.map(({ text }, index) => [partKey(key, index), text]),
  ]);
  return { texts, parts };
};

/**
 * Returns { value, texts, parts }. Whatever is the same as in the `earlier`
 * result is taken from there.
 */
export const encode = (key, value, earlier) => {
  if (earlier?.value === value) return earlier;
  if (LIST_KEYS.includes(key)) {
    return { value, ...encodeList(key, value, earlier?.parts) };
  }
  const stored =
    key === 'settings' ? { ...value, formatVersion: FORMAT_VERSION } : value;
  return { value, texts: { [key]: JSON.stringify(stored) } };
};
