// A contact matches when each word of the query is in its name or number.
import { once } from 'es-toolkit/function/once';
import { createNameIndex } from './nameIndex';
import { createNumberIndex, LAST_DIGITS, startsNumber } from './numberIndex';
import { intersect, unite } from './positions';
import { divisionsOf } from './query';

// The longest word leaves the fewest for the next.
const longestFirst = (words) =>
  [...words].sort((a, b) => b.text.length - a.text.length);

const both = (a, b) => (position) => a(position) && b(position);

/** Names are indexed at the first word, and numbers at the first digit. */
export const createMatcher = (contacts, region) => {
  const names = once(() => createNameIndex(contacts.map(({ name }) => name)));
  const numbers = once(() =>
    createNumberIndex(
      contacts.map(({ phone }) => phone),
      region,
    ),
  );

  const findWord = ({ text, groups }, within) => {
    if (within?.length === 0) return within;
    const inNames = names().find(text, within);
    if (!groups) return inNames;
    const divided = divisionsOf(groups).map(({ inName, inNumber }) => {
      const named = names().find(inName, within);
      return named.length > 0 ? numbers().find(inNumber, named) : named;
    });
    return unite([inNames, numbers().find(text, within), ...divided]);
  };

  /** The positions of the contacts that match all of one or more words. */
  const find = (words) =>
    longestFirst(words).reduce(
      (within, word) => findWord(word, within),
      undefined,
    );

  const edgeTest = ({ text, groups }, found) => {
    const startsWord = names().wordStartTest(text);
    if (!groups) return startsWord;
    const named = new Set(names().find(text));
    const endsNumber = (position) => contacts[position].phone.endsWith(text);
    // Four digits are likeliest an ending, so then a number's start ranks lower.
    if (
      text.length === LAST_DIGITS &&
      text[0] !== '+' &&
      found.some(endsNumber)
    ) {
      return (position) =>
        endsNumber(position) || (named.has(position) && startsWord(position));
    }
    return (position) => {
      const { phone } = contacts[position];
      if (phone.endsWith(text) || startsNumber(phone, text)) return true;
      if (named.has(position)) return startsWord(position);
      // The contact matched, but holds these digits nowhere. So they start its
      // number in another form, as 020 starts +44 20.
      return !phone.includes(text);
    };
  };

  /**
   * A test for the positions in `found`: whether every word starts a word of the
   * name, or is at either end of the number.
   */
  const bestMatchTest = (words, found) =>
    words.map((word) => edgeTest(word, found)).reduce(both);

  /** Those of `found` whose names have every word as a whole word. */
  const withWholeWords = (words, found) =>
    words.reduce((left, { text, spaced, groups }) => {
      const named = groups ? intersect(names().find(text), left) : left;
      return names().withWholeWord(spaced, named);
    }, found);

  return { names, find, bestMatchTest, withWholeWords };
};
