// A contact matches when each word of the query is in its name or number.
import { once } from 'es-toolkit/function/once';
import { foldLines, withoutSpaces, wordStartOf } from './fold';
import { createLines, joinLines, lineReader, unite } from './lines';
import { createNumberLines, isAtEitherEnd } from './numberLines';
import { divisionsOf, longestFirst } from './query';

const indexNames = (saved) => {
  const folded = foldLines(saved);
  return { ...createLines(withoutSpaces(folded)), wordsAt: lineReader(folded) };
};

/** Names are folded at the first word, and numbers at the first digit. */
export const createMatcher = (contacts, region) => {
  const savedNames = once(() =>
    joinLines(
      contacts.map(({ name }) => name),
      ' ',
    ),
  );
  const names = once(() => indexNames(savedNames()));
  const numbers = once(() =>
    createNumberLines(
      contacts.map(({ phone }) => phone),
      region,
    ),
  );

  const findWord = ({ text, groups }, within) => {
    const inNames = names().find(text, within);
    if (!groups) return inNames;
    const divided = divisionsOf(groups).map(({ inName, inNumber }) => {
      const named = names().find(inName, within);
      return named.length > 0 ? numbers().find(inNumber, named) : named;
    });
    return unite([inNames, numbers().find(text, within), ...divided]);
  };

  /** The lines that match one or more words. */
  const find = (words) => {
    const done = [];
    let lines;
    // The longest word leaves the fewest, and implies any word inside it.
    for (const word of longestFirst(words)) {
      if (!word.groups && done.some((text) => text.includes(word.text))) {
        continue;
      }
      lines = findWord(word, lines);
      if (lines.length === 0) break;
      done.push(word.text);
    }
    return lines;
  };

  /** Whether a word that a line has starts a word there, or ends its number. */
  const isAtEdge = ({ text, groups }, line) => {
    if (groups) {
      const { phone } = contacts[line];
      if (isAtEitherEnd(phone, text)) return true;
      // Digits that are in neither were found as the number's other form.
      if (!names().texts[line].includes(text)) return !phone.includes(text);
    }
    const words = names().wordsAt(line);
    if (words.includes(` ${text}`)) return true;
    return words.includes(` ${text[0]}`) && wordStartOf(words, text) >= 0;
  };

  return { contacts, savedNames, names, numbers, findWord, find, isAtEdge };
};
