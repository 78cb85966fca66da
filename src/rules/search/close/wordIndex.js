// The distinct words of all names, each with the contacts that have it. Only the
// words that start like a typed one, or have nearly its consonants, are compared.
import { memoize } from 'es-toolkit/function/memoize';
import { distance } from 'fastest-levenshtein';
import { foldWord } from '../fold';
import { bySound, bySpelling, LIKENESS, SHORTEST_WORD } from './likeness';
import { readingsOf } from './sounds';
import { isComparable, wordsIn } from './words';

// Chinese counts as Latin, since people type its pinyin as it is spelled.
const LATIN = /^[a-z\u3400-\u9FFF]/;

// The first four letters as a set, with a bit for each.
const headOf = (text) =>
  [0, 1, 2, 3].reduce(
    (bits, at) => bits | (1 << (text.charCodeAt(at) % 30)),
    0,
  );

// Removing the lowest bit leaves nothing.
const hasAtMostOneBit = (bits) => (bits & (bits - 1)) === 0;

/** A typo takes at most one letter out of a head, and puts at most one in. */
const couldBeOneTypo = (a, b) =>
  hasAtMostOneBit(a & ~b) && hasAtMostOneBit(b & ~a);

const createEntry = (word) => {
  const text = foldWord(word);
  return {
    text,
    isLatin: LATIN.test(text),
    head: headOf(text),
    contacts: [],
  };
};

const clueOf = ({ contacts, text }, likeness) => ({
  contacts,
  likeness,
  word: { text },
});

const isOneEditApart = (a, b) =>
  Math.abs(a.length - b.length) <= 1 &&
  (a[0] === b[0] || a.at(-1) === b.at(-1)) &&
  distance(a, b) <= 1;

export const createWordIndex = () => {
  const bySkeleton = new Map();
  const entryOf = memoize((word) => {
    const entry = createEntry(word);
    for (const { sound, skeleton } of readingsOf(word)) {
      const group = bySkeleton.get(skeleton) ?? [];
      bySkeleton.set(skeleton, group.concat({ sound, entry }));
    }
    return entry;
  });
  const indexed = new Set();
  let target, changed;

  /** Adds or removes up to `limit` contacts, and tells whether that was all. */
  const update = (contacts, limit = Infinity) => {
    if (contacts !== target) {
      const kept = new Set(contacts);
      target = contacts;
      changed = contacts
        .filter((contact) => !indexed.has(contact))
        .concat([...indexed].filter((contact) => !kept.has(contact)));
    }
    for (const contact of changed.splice(0, limit)) {
      const isGone = indexed.delete(contact);
      if (!isGone) indexed.add(contact);
      for (const word of wordsIn(contact.name).filter(isComparable)) {
        const entry = entryOf(word);
        if (isGone) entry.contacts.splice(entry.contacts.indexOf(contact), 1);
        // An array that is pushed to takes room for 17, and most words need 1.
        else if (entry.contacts.length === 0) entry.contacts = [contact];
        else entry.contacts.push(contact);
      }
    }
    return changed.length === 0;
  };

  /** A clue, as in clues.js, for each word that is spelled or sounds like this. */
  const findAlike = (word) => {
    const { text, isLatin, head } = createEntry(word);
    const found = [];
    const note = (entry, likeness) =>
      likeness >= LIKENESS.hint && found.push(clueOf(entry, likeness));

    entryOf.cache.forEach((entry) => {
      if (couldBeOneTypo(head, entry.head))
        note(entry, bySpelling(text, entry.text));
    });
    for (const typed of readingsOf(word)) {
      const mayBeStart = typed.sound.length >= SHORTEST_WORD;
      bySkeleton.forEach((group, skeleton) => {
        const isNear = isOneEditApart(typed.skeleton, skeleton);
        if (!isNear && !(mayBeStart && skeleton.startsWith(typed.skeleton)))
          return;
        for (const { sound, entry } of group) {
          if (mayBeStart && sound.startsWith(typed.sound))
            note(entry, LIKENESS.soundOfStart);
          if (isNear)
            note(
              entry,
              bySound(typed, { sound, skeleton }, entry.isLatin === isLatin),
            );
        }
      });
    }
    return found;
  };

  const findSame = (word) =>
    entryOf.cache.has(word) ? [clueOf(entryOf(word), 1)] : [];

  return { update, findAlike, findSame };
};
