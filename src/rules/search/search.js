import { memoize } from 'es-toolkit/function/memoize';
import { cachePerObject } from '../cachePerObject';
import { keyOf } from './keys';
import { findTypos } from './typos';

export const ALL_LABELS = 'all';
export const NO_LABEL = 'none';

export const chipOf = (contact) => contact.labelId ?? NO_LABEL;

export const underChip = (contact, chip) =>
  chip === ALL_LABELS || chipOf(contact) === chip;

// Kept per contact, so changing one does not refold the rest.
const entryMakerFor = memoize((region) =>
  cachePerObject((contact) => ({ contact, key: keyOf(contact, region) })),
);

// Plain loops: Hermes has no JIT, so a callback per contact would be most of
// the cost.
const narrow = (entries, { needles }) => {
  const kept = [];
  for (let index = 0; index < entries.length; index += 1) {
    const entry = entries[index];
    for (let each = 0; each < needles.length; each += 1) {
      if (entry.key.includes(needles[each])) {
        kept.push(entry);
        break;
      }
    }
  }
  return kept;
};

const countByChip = (contacts) => {
  const counts = { [ALL_LABELS]: contacts.length };
  for (let index = 0; index < contacts.length; index += 1) {
    const chip = contacts[index].labelId ?? NO_LABEL;
    counts[chip] = (counts[chip] ?? 0) + 1;
  }
  return counts;
};

export const resultOf = (matches) => ({
  matches,
  counts: countByChip(matches),
});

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
    steps[0] ??= { words: [], entries: contacts.map(entryMakerFor(region)) };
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

    /** { matches, counts }, with a count for each chip that has a match. */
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
