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
const MOST_REMEMBERED = 32;

/**
 * Makes a way to find lines from `scan(needle)` and `narrow(lines, needle)`. A
 * keystroke narrows what the one before it found, and a backspace scans nothing.
 */
const finder = (scan, narrow) => {
  const remembered = [];
  return (needle, within) => {
    if (within) return narrow(within, needle);
    const wider = remembered.findLast((each) => needle.startsWith(each.needle));
    if (wider?.needle === needle) return wider.lines;
    const lines =
      wider?.lines.length < FEW ? narrow(wider.lines, needle) : scan(needle);
    if (remembered.push({ needle, lines }) > MOST_REMEMBERED)
      remembered.shift();
    return lines;
  };
};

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

  const scanText = (needle) => {
    const lines = [];
    let at = text.indexOf(needle);
    while (at >= 0) {
      const line = lineAt[at];
      lines.push(line);
      at = text.indexOf(needle, ends[line]);
    }
    return lines;
  };

  const scanPattern = (source) => {
    const pattern = new RegExp(source, 'g');
    const lines = [];
    while (pattern.test(text)) {
      const line = lineAt[pattern.lastIndex - 1];
      lines.push(line);
      pattern.lastIndex = ends[line];
    }
    return lines;
  };

  return {
    texts,

    find: finder(scanText, (lines, needle) =>
      lines.filter((line) => texts[line].includes(needle)),
    ),

    /**
     * Takes a pattern's source. Without `within`, it must match inside one line,
     * and adding to its end must only ever narrow it.
     */
    findPattern: finder(scanPattern, (lines, source) => {
      if (lines.length === 0) return lines;
      const pattern = new RegExp(source);
      return lines.filter((line) => pattern.test(texts[line]));
    }),
  };
};
