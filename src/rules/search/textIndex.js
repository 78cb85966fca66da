// Many texts are searched as one long string, so that a scan is a native call
// and JavaScript runs only for a hit.
import { intersect } from './positions';

// Looking at this many texts one by one costs about as much as a scan.
const FEW = 500;
const MOST_REMEMBERED = 32;

/**
 * Makes `find(needle, within)` from a way to scan every text and a way to narrow
 * a result. A keystroke narrows what the one before it found, and a backspace
 * scans nothing.
 */
const createFinder = (scan, narrow) => {
  const recent = [];
  const findAll = (needle) => {
    const wider = recent.findLast((each) => needle.startsWith(each.needle));
    if (wider?.needle === needle || wider?.found.length === 0) {
      return wider.found;
    }
    const found =
      wider?.found.length < FEW ? narrow(wider.found, needle) : scan(needle);
    if (recent.push({ needle, found }) > MOST_REMEMBERED) recent.shift();
    return found;
  };
  return (needle, within) => {
    if (!within) return findAll(needle);
    return within.length < FEW
      ? narrow(within, needle)
      : intersect(findAll(needle), within);
  };
};

/** Where each text starts, and which text each character belongs to. */
const locateTexts = (joined, count, separator) => {
  const starts = new Int32Array(count + 1);
  const positionAt = new Int32Array(joined.length);
  for (let position = 0, start = 0; position < count; position += 1) {
    const end = joined.indexOf(separator, start + 1);
    positionAt.fill(position, start, end);
    starts[position + 1] = start = end;
  }
  return { starts, positionAt };
};

/**
 * Indexes the `count` texts in `joined`, which has `separator` before each and at
 * its end. A needle may start with it. Both ways to find give positions, and given
 * `within`, look only at those.
 */
export const createTextIndex = (joined, count, separator) => {
  const { starts, positionAt } = locateTexts(joined, count, separator);
  const textAt = (position) =>
    joined.slice(starts[position], starts[position + 1]);

  const scanText = (needle) => {
    const found = [];
    let at = joined.indexOf(needle);
    while (at >= 0) {
      const position = positionAt[at];
      found.push(position);
      at = joined.indexOf(needle, starts[position + 1]);
    }
    return found;
  };

  const scanPattern = (source) => {
    const pattern = new RegExp(source, 'g');
    const found = [];
    while (pattern.test(joined)) {
      const position = positionAt[pattern.lastIndex - 1];
      found.push(position);
      pattern.lastIndex = starts[position + 1];
    }
    return found;
  };

  return {
    textAt: (position) => textAt(position).slice(1),

    find: createFinder(scanText, (positions, needle) =>
      positions.filter((position) => textAt(position).includes(needle)),
    ),

    /**
     * Takes a pattern's source. It must match inside one text, and adding to its
     * end must only ever narrow it.
     */
    findPattern: createFinder(scanPattern, (positions, source) => {
      const pattern = new RegExp(source);
      return positions.filter((position) => pattern.test(textAt(position)));
    }),
  };
};
