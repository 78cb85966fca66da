import { partition } from 'es-toolkit/array/partition';
import { once } from 'es-toolkit/function/once';
import { mapValues } from 'es-toolkit/object/mapValues';
import { weakMapMemoize } from 'reselect';
import { LABELS } from '../../config/labels';
import { activeContacts, archivedContacts, splitSorted } from '../lists';
import { createCloseMatcher } from './close/closeMatches';
import { createWordIndex } from './close/wordIndex';
import { groupMatches } from './groups';
import { createMatcher } from './matches';

export const ALL_LABELS = 'all';
export const NO_LABEL = 'none';

/** How many cards fill a phone's screen. */
export const SCREENFUL = 7;

/** How many matches a list holds until it is scrolled to their end. */
export const FIRST_PAGE = 30;

const CLOSE_BENEATH_MATCHES = 3;
const CONTACTS_PER_SLICE = 50;

export const underChip = (contact, chip) =>
  chip === ALL_LABELS || (contact.labelId ?? NO_LABEL) === chip;

const CHIPS = [NO_LABEL, ...LABELS.map(({ id }) => id)];
const INDEX_OF_CHIP = Object.fromEntries(
  CHIPS.map((chip, index) => [chip, index]),
);

/** A function from positions in `contacts` to how many of them each chip holds. */
export const chipCounter = (contacts) => {
  // Chips go by index, since a keystroke can count thousands.
  const chipAt = contacts.map(
    ({ labelId }) => INDEX_OF_CHIP[labelId ?? NO_LABEL],
  );
  return (positions) => {
    const tally = CHIPS.map(() => 0);
    for (let at = 0, count = positions.length; at < count; at += 1) {
      tally[chipAt[positions[at]]] += 1;
    }
    const counts = { [ALL_LABELS]: positions.length };
    CHIPS.forEach((chip, index) => (counts[chip] = tally[index]));
    return counts;
  };
};

export const countByChip = weakMapMemoize((contacts) =>
  chipCounter(contacts)([...contacts.keys()]),
);

/** Searches both tabs at once. `lists` holds each tab's contacts, in order. */
export const createSearch = (lists, region, wordIndex = createWordIndex()) => {
  const contacts = lists.Active.concat(lists.Archive);
  const matcher = createMatcher(contacts, region);
  const findClose = createCloseMatcher(
    contacts,
    region,
    matcher.names,
    wordIndex,
  );
  const count = chipCounter(contacts);
  const isInActive = (position) => position < lists.Active.length;
  const contactAt = (position) => contacts[position];

  const find = (words, tab, chip = ALL_LABELS) => {
    const found = matcher.find(words);
    const [active, archived] = splitSorted(found, isInActive);
    const [here, there] =
      tab === 'Active' ? [active, archived] : [archived, active];

    const isUnderChip = (position) => underChip(contacts[position], chip);
    const [best, otherLabels] =
      chip === ALL_LABELS ? [here, []] : partition(here, isUnderChip);

    return {
      /** This tab's matches, by chip. */
      counts: count(here),
      /** The other tab's matches, under any label. */
      otherTotal: there.length,
      total: found.length,

      /** The first `limit` matches, by group. Whole words lead, and partial ones trail. */
      groups(limit = Infinity) {
        const ranking = {
          leadersOf: (place) => matcher.withWholeWords(words, place),
          isBest: matcher.bestMatchTest(words, found),
        };
        return mapValues(
          groupMatches({ best, otherLabels, otherTab: there }, ranking, limit),
          (group) => group.map(contactAt),
        );
      },

      /**
       * Close matches, best first, as { contact, words } with the words to
       * highlight. A call of its own, to delay no match.
       */
      close: once(() => {
        if (found.length >= SCREENFUL) return [];
        // A full name has found its person.
        if (words.length > 1 && matcher.withWholeWords(words, here).length > 0)
          return [];
        const thisTabFirst =
          tab === 'Active' ? contacts : lists.Archive.concat(lists.Active);
        const most = found.length > 0 ? CLOSE_BENEATH_MATCHES : SCREENFUL;
        return findClose(words, found.map(contactAt), thisTabFirst, most);
      }),
    };
  };

  return {
    /** Does ahead of the first keystroke what that would wait for. */
    prepare: matcher.names,
    /**
     * Does a few milliseconds of what the first `close` would wait for, and tells
     * whether that is all.
     */
    prepareClose: () => wordIndex.update(contacts, CONTACTS_PER_SLICE),
    /** What one or more words find from a tab, under a chip. */
    find,
  };
};

// Outlives each search, so that a change to one contact indexes only that one.
const storedWords = createWordIndex();

/** The one search of the stored contacts, which both tabs share. */
export const searchOf = weakMapMemoize((contacts, region) =>
  createSearch(
    { Active: activeContacts(contacts), Archive: archivedContacts(contacts) },
    region,
    storedWords,
  ),
);
