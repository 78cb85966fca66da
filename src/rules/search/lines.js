// A list is searched as one long string with a line for each contact, so the
// scan is a native call and JavaScript runs only for a hit. A set of lines is
// an ascending array of their numbers.
import { once } from 'es-toolkit/function/once';

// A noncharacter, which no stored name or parsed query holds.
export const LINE_BREAK = '\uFFFF';

/** Each line starts with `lead`. */
export const joinLines = (texts, lead = '') =>
  texts.length > 0 ? lead + texts.join(LINE_BREAK + lead) + LINE_BREAK : '';

/** A function from a line's number to its text. */
export const lineReader = (text) => {
  const texts = once(() => text.split(LINE_BREAK));
  return (line) => texts()[line];
};

const merge = (a, b) => {
  if (a.length === 0 || b.length === 0) return a.length > 0 ? a : b;
  const merged = [];
  let next = 0;
  for (let at = 0, count = a.length; at < count; at += 1) {
    const line = a[at];
    while (b[next] < line) merged.push(b[next++]);
    if (b[next] === line) next += 1;
    merged.push(line);
  }
  return merged.concat(b.slice(next));
};

export const unite = (sets) => sets.reduce(merge, []);

/** The lines before `first`, and the rest. */
export const splitAt = (lines, first) => {
  let [low, high] = [0, lines.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (lines[middle] < first) low = middle + 1;
    else high = middle;
  }
  return [lines.slice(0, low), lines.slice(low)];
};

// Looking at this many lines one by one costs about as much as a scan.
const FEW = 3000;
const MOST_REMEMBERED = 100;

/**
 * Indexes what `joinLines` made. Both ways to find give the lines that hold a
 * needle, and given `within`, look only at those lines.
 */
export const createLines = (text) => {
  const texts = text.split(LINE_BREAK);
  const ends = new Int32Array(texts.length);
  const lineAt = new Int32Array(text.length);
  for (let line = 0, start = 0, count = texts.length; line < count; line += 1) {
    const end = start + texts[line].length + 1;
    lineAt.fill(line, start, end);
    ends[line] = start = end;
  }

  const scan = (needle) => {
    const lines = [];
    let at = text.indexOf(needle);
    while (at >= 0) {
      const line = lineAt[at];
      lines.push(line);
      at = text.indexOf(needle, ends[line]);
    }
    return lines;
  };

  const narrow = (lines, needle) =>
    lines.filter((line) => texts[line].includes(needle));

  // A keystroke narrows what the last one found, and a backspace finds it again.
  const remembered = new Map();

  return {
    texts,

    find(needle, within) {
      if (within) return narrow(within, needle);
      if (remembered.has(needle)) return remembered.get(needle);
      const wider = remembered.get(needle.slice(0, -1));
      const lines = wider?.length < FEW ? narrow(wider, needle) : scan(needle);
      if (remembered.size === MOST_REMEMBERED) remembered.clear();
      remembered.set(needle, lines);
      return lines;
    },

    /** `source` is a pattern that cannot match across a line break. */
    findPattern(source, within) {
      const pattern = new RegExp(source, within ? '' : 'g');
      if (within) return within.filter((line) => pattern.test(texts[line]));
      const lines = [];
      while (pattern.test(text)) {
        const line = lineAt[pattern.lastIndex - 1];
        lines.push(line);
        pattern.lastIndex = ends[line];
      }
      return lines;
    },
  };
};
