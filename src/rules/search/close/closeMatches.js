// One telling word brings a contact, and each word that it has adds to its rank.
import { uniq } from 'es-toolkit/array/uniq';
import { foldWord } from '../fold';
import { numbersInText } from '../numbersInText';
import { cluesFor } from './clues';
import { LIKENESS } from './likeness';
import { wordsIn } from './words';

// Contacts that score well below the best only fill the list up to a few cards.
const NEAR_THE_BEST = 0.9;
const FEW_CARDS = 3;
// A clue that is further than this below its word's best one finds nobody.
const MARGIN = 0.25;
// More is a pasted message, whose further words count only as they are spelled.
const MOST_COMPARED = 4;
// The part of a word's weight that shrinks as it finds more contacts.
const RARITY = 0.4;

/**
 * For one word: each contact's `best` clue, the contacts that it `found`, and its
 * `weight`. If the word matches as typed, weak guesses at it find nobody.
 */
const weigh = (clues, isMatched) => {
  const best = new Map();
  const found = [];
  let top = isMatched ? 1 : 0;
  for (const clue of clues.sort((a, b) => b.likeness - a.likeness)) {
    for (const contact of clue.contacts) {
      if (best.has(contact) || clue.likeness === 0) continue;
      best.set(contact, clue);
      top ||= Math.min(clue.likeness, 1);
      if (clue.likeness >= Math.max(LIKENESS.telling, top - MARGIN))
        found.push(contact);
    }
  }
  return {
    best,
    found,
    weight: 1 - RARITY + RARITY / Math.sqrt(found.length || 1),
  };
};

/** The contacts that some word found. `rank` is `sum`, weighted by rarity. */
const score = (contacts, evidence) => {
  const found = new Set(evidence.flatMap((each) => each.found));
  const results = contacts
    .filter((contact) => found.has(contact))
    .map((contact) => ({ contact, sum: 0, rank: 0 }));
  for (const { best, weight } of evidence) {
    results.forEach((result) => {
      const likeness = best.get(result.contact)?.likeness ?? 0;
      result.sum += likeness;
      result.rank += likeness * weight;
    });
  }
  return results;
};

// A whole number counts as two words.
const numberClue = ({ contact, digits, isWhole }) => ({
  contacts: [contact],
  likeness: isWhole ? 2 : 1,
  word: { text: digits, groups: [digits] },
});

export const createCloseMatcher = (contacts, region, names, wordIndex) => {
  const compare = (word) =>
    weigh(
      cluesFor(word, contacts, names(), wordIndex),
      names().find(foldWord(word)).length > 0,
    );
  // While one word is typed, the others stay as they are.
  let compared = new Map();

  /** Leaves out `matches`. Contacts that rank alike keep their order in `ordered`. */
  return (words, matches, ordered, most) => {
    wordIndex.update(contacts);
    const typed = uniq(
      words.flatMap((word) => (word.groups ? word.text : wordsIn(word.typed))),
    ).filter(foldWord);
    compared = new Map(
      typed
        .slice(0, MOST_COMPARED)
        .map((word) => [word, compared.get(word) ?? compare(word)]),
    );
    const evidence = [
      ...compared.values(),
      ...typed
        .slice(MOST_COMPARED)
        .map((word) => weigh(wordIndex.findSame(word))),
      weigh(numbersInText(words, contacts, region).map(numberClue)),
    ].filter(({ best }) => best.size > 0);

    const results = score(ordered, evidence);
    const top = results.reduce((most, { sum }) => Math.max(most, sum), 0);
    const room = FEW_CARDS - matches.length;
    return results
      .filter(({ contact }) => !matches.includes(contact))
      .sort((a, b) => b.rank - a.rank)
      .filter(({ sum }, at) => at < room || sum >= top * NEAR_THE_BEST)
      .slice(0, most)
      .map(({ contact }) => ({
        contact,
        words: evidence.flatMap(({ best }) => best.get(contact)?.word ?? []),
      }));
  };
};
