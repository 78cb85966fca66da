import { once } from 'es-toolkit/function/once';
import { weakMapMemoize } from 'reselect';
import { LABELS } from '../../config/labels';
import { activeContacts, archivedContacts } from '../lists';
import { createCloseMatcher } from './close/closeMatches';
import { splitAt } from './lines';
import { createMatcher } from './matches';

export const ALL_LABELS = 'all';
export const NO_LABEL = 'none';

/** How many cards fill a phone's screen. */
export const SCREENFUL = 7;

/** How many matches a list holds until it is scrolled to their end. */
export const FIRST_PAGE = 30;

export const underChip = (contact, chip) =>
  chip === ALL_LABELS || (contact.labelId ?? NO_LABEL) === chip;

const CHIPS = [NO_LABEL, ...LABELS.map(({ id }) => id)];
const PLACE_OF_CHIP = new Map(CHIPS.map((chip, place) => [chip, place]));

/** A function from places in `contacts` to how many of them each chip holds. */
export const chipCounter = (contacts) => {
  // By number, since a keystroke can count thousands.
  const chipAt = contacts.map(({ labelId }) => PLACE_OF_CHIP.get(labelId) ?? 0);
  return (lines) => {
    const tally = CHIPS.map(() => 0);
    for (let at = 0, count = lines.length; at < count; at += 1) {
      tally[chipAt[lines[at]]] += 1;
    }
    const counts = { [ALL_LABELS]: lines.length };
    CHIPS.forEach((chip, place) => (counts[chip] = tally[place]));
    return counts;
  };
};

export const countByChip = weakMapMemoize((contacts) =>
  chipCounter(contacts)([...contacts.keys()]),
);

/** Searches both tabs at once. `lists` holds each tab's contacts, in order. */
export const createSearch = (lists, region) => {
  const contacts = lists.Active.concat(lists.Archive);
  const matcher = createMatcher(contacts, region);
  const findClose = createCloseMatcher(matcher);
  const count = chipCounter(contacts);
  const firstArchived = lists.Active.length;
  const tabOf = (line) => (line < firstArchived ? 'Active' : 'Archive');

  const find = (words, tab, chip = ALL_LABELS) => {
    const lines = matcher.find(words);
    const [active, archived] = splitAt(lines, firstArchived);
    const [here, there] =
      tab === 'Active' ? [active, archived] : [archived, active];
    const isBest = (line) =>
      words.every((word) => matcher.isAtEdge(word, line));

    return {
      /** This tab's matches, by chip. */
      counts: count(here),
      total: lines.length,

      /**
       * The first `limit` matches, in groups that keep their tab's order. `best`
       * are at the start of a word or at either end of a number.
       */
      groups(limit = Infinity) {
        const [best, inside, otherLabels] = [[], [], []];
        for (let at = 0; at < here.length && best.length < limit; at += 1) {
          const contact = contacts[here[at]];
          if (!underChip(contact, chip)) otherLabels.push(contact);
          else (isBest(here[at]) ? best : inside).push(contact);
        }
        let room = limit;
        const take = (group) => {
          const taken = group.slice(0, room);
          room -= taken.length;
          return taken;
        };
        return {
          best: take(best),
          inside: take(inside),
          otherLabels: take(otherLabels),
          otherTab: take(there).map((line) => contacts[line]),
        };
      },

      /** Close matches, best first. A call of its own, to delay no match. */
      close: once(() =>
        lines.length < SCREENFUL
          ? findClose(words, {
              except: lines,
              mayGuess: !lines.some(isBest),
              isPreferred: (line) => tabOf(line) === tab,
            })
          : [],
      ),
    };
  };

  return {
    /** Does ahead of the first keystroke what that would wait for. */
    prepare: matcher.names,
    /** What one or more words find from a tab, under a chip. */
    find,
  };
};

/** The one search of the stored contacts, which both tabs share. */
export const searchOf = weakMapMemoize((contacts, region) =>
  createSearch(
    { Active: activeContacts(contacts), Archive: archivedContacts(contacts) },
    region,
  ),
);
