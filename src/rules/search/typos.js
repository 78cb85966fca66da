import { escapeRegExp } from 'es-toolkit/string/escapeRegExp';
import { fold } from './fold';

const MAX_SUGGESTIONS = 5;
const SHORTEST_WORD = 4;
const LETTER = '[^\\d\\s]';

const canHaveTypo = ({ text }) =>
  !/\d/.test(text) && [...text].length >= SHORTEST_WORD;

// Every spelling with one wrong, missing, extra or swapped letter.
const spellingsOf = (text) => {
  const letters = [...text].map(escapeRegExp);
  return letters.flatMap((letter, at) => {
    const before = letters.slice(0, at).join('');
    const after = (skip) => letters.slice(at + skip).join('');
    return [
      `${before}${LETTER}?${after(1)}`,
      `${before}${LETTER}${after(0)}`,
      `${before}${letters[at + 1] ?? ''}${letter}${after(2)}`,
    ];
  });
};

const startsAWord = (name, pattern) =>
  name
    .split(/[\s\p{P}\p{S}]+/u)
    .map(fold)
    .some((_, at, parts) => pattern.test(parts.slice(at).join('')));

/** `matching(words)` gives the search entries that match those words. */
export const findTypos = (words, matching, isWanted) => {
  const found = new Set();
  for (const word of words.filter(canHaveTypo)) {
    const spellings = spellingsOf(word.text).join('|');
    const anywhere = new RegExp(spellings);
    const atStart = new RegExp(`^(?:${spellings})`);
    // One typo leaves the word's head or its tail whole, which is quick to see.
    const middle = Math.floor(word.text.length / 2);
    const ends = [word.text.slice(0, middle), word.text.slice(middle + 1)];
    const others = words.filter((other) => other !== word);

    for (const { contact, key } of matching([...others, { needles: ends }])) {
      if (
        isWanted(contact) &&
        anywhere.test(key) &&
        startsAWord(contact.name, atStart)
      ) {
        found.add(contact);
        if (found.size === MAX_SUGGESTIONS) return [...found];
      }
    }
  }
  return [...found];
};
