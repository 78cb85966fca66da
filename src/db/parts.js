// Lays a list out over its keys, so that a change rewrites as little as it can.
import { chunk } from 'es-toolkit/array/chunk';
import { sumBy } from 'es-toolkit/math/sumBy';
import { MAX_VALUE_BYTES, partKey, RECORDS_PER_PART } from './format';

// Encoding a megabyte costs more than writing it, so ASCII is only counted.
const byteLength = (text) => {
  const wide = text.replace(/[ -~]+/g, '');
  return text.length - wide.length + new TextEncoder().encode(wide).length;
};

// Of each part that was read or written, so that a long list is known to be
// long without being turned into text.
const textLengths = new WeakMap();

export const noteText = (part, text) => {
  textLengths.set(part, text.length);
  return text;
};

/** The list as one text, if one key can hold that. */
const wholeText = (list, parts) => {
  const atLeast = sumBy(parts, (part) => (textLengths.get(part) ?? 1) - 1);
  const text = atLeast < MAX_VALUE_BYTES && JSON.stringify(list);
  return text && byteLength(text) <= MAX_VALUE_BYTES ? text : undefined;
};

/**
 * Each record stays in the part that it was in, so deleting one shifts no other.
 * A part whose records are unchanged is the same array as before.
 */
const divide = (list, earlierParts) => {
  let next = 0;
  const update = (part) => {
    const start = next;
    let changed = false;
    for (let at = 0; at < part.length; at += 1) {
      const isSame = list[next] === part[at];
      if (isSame || list[next]?.id === part[at].id) next += 1;
      changed ||= !isSame;
    }
    return changed ? list.slice(start, next) : part;
  };
  const parts = earlierParts.map(update).filter(({ length }) => length > 0);
  const added = list.slice(next);
  if (added.length === 0) return parts;
  const last = parts.at(-1)?.length < RECORDS_PER_PART ? parts.pop() : [];
  return parts.concat(chunk(last.concat(added), RECORDS_PER_PART));
};

/** A layout: the `list`, its `parts`, and the `values` that its keys hold. */
export const inOneKey = (key, list, text) => ({
  list,
  parts: [],
  values: { [key]: text },
});

export const inParts = (key, list, parts) => ({
  list,
  parts,
  values: Object.fromEntries([
    [key, JSON.stringify({ parts: parts.length })],
    ...parts.map((part, index) => [partKey(key, index), part]),
  ]),
});

/** The layout for `list`, as near to the `earlier` one as it can be. */
export const layOut = (key, list, earlier) => {
  if (earlier?.list === list) return earlier;
  const parts = divide(list, earlier?.parts ?? []);
  const text = wholeText(list, parts);
  return text ? inOneKey(key, list, text) : inParts(key, list, parts);
};
