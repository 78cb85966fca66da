import { memoize } from 'es-toolkit/function/memoize';
import { LABELS } from '../../config/labels';
import { keysOf } from './keys';
import { findTypos } from './typos';

export const ALL_LABELS = 'all';
export const NO_LABEL = 'none';

export const underChip = (contact, chip) =>
  chip === ALL_LABELS || (contact.labelId ?? NO_LABEL) === chip;

// Kept per contact, so changing one does not refold the rest.
const knownEntriesIn = memoize(() => new WeakMap());

const entriesOf = (contacts, region) => {
  const known = knownEntriesIn(region);
  const entries = contacts.map(known.get, known);
  const fresh = contacts.filter((_, at) => !entries[at]);
  const keys = keysOf(fresh, region);
  let next = 0;
  return entries.map((entry, at) => {
    if (entry) return entry;
    const contact = contacts[at];
    const made = { contact, key: keys[next++] };
    known.set(contact, made);
    return made;
  });
};

const narrow = (entries, { needles }) => {
  const [first] = needles;
  const count = needles.length;
  return entries.filter(({ key }) => {
    if (key.includes(first)) return true;
    for (let at = 1; at < count; at += 1) {
      if (key.includes(needles[at])) return true;
    }
    return false;
  });
};

const CHIPS = [NO_LABEL, ...LABELS.map(({ id }) => id)];

export const resultOf = (matches) => {
  const counts = { [ALL_LABELS]: matches.length };
  for (const chip of CHIPS) counts[chip] = 0;
  matches.forEach(({ labelId }) => {
    counts[labelId ?? NO_LABEL] += 1;
  });
  return { matches, counts };
};

/** Whatever matches all of `words` also matches `wider`. */
const implies = (words, wider) =>
  words.some(({ needles }) =>
    needles.every((needle) =>
      wider.needles.some((part) => needle.includes(part)),
    ),
  );

/** Searches one list, in its order. Nothing is folded until the first word. */
export const createSearch = (contacts, region) => {
  const everything = resultOf(contacts);
  // Each step narrows the one before it: a longer query scans only what is
  // left, and a backspace scans nothing.
  const steps = [];

  const prepare = () => {
    steps[0] ??= { words: [], entries: entriesOf(contacts, region) };
  };

  const stepFor = (words) => {
    prepare();
    while (!steps.at(-1).words.every((wider) => implies(words, wider))) {
      steps.pop();
    }
    const last = steps.at(-1);
    const added = words.filter((word) => !implies(last.words, word));
    if (added.length > 0) {
      steps.push({ words, entries: added.reduce(narrow, last.entries) });
    }
    return steps.at(-1);
  };

  return {
    everything,
    prepare,

    /** { matches, counts }, with a count for each chip. */
    find(words) {
      if (words.length === 0) return everything;
      const step = stepFor(words);
      step.result ??= resultOf(step.entries.map(({ contact }) => contact));
      return step.result;
    },

    /** A few contacts that would match but for one typo. */
    suggest(words, chip) {
      prepare();
      const matching = (others) => others.reduce(narrow, steps[0].entries);
      return findTypos(words, matching, (contact) => underChip(contact, chip));
    },
  };
};
