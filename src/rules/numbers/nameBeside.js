// Finds the name in the words around a number. It is only ever a draft, which the
// owner sees before saving.
import {
  CAPITAL,
  CASELESS_LETTER,
  LETTER,
  MARK,
  pattern,
  SMALL_LETTER,
} from '../characters';
import { readName } from '../names';
import { PHONE_WORD } from './labels';

/** A noncharacter, to stand where a number was. */
export const NUMBER_MARK = '\uFFFF';

const MOST_WORDS = 6;
const EDGE = /[\s\p{Pd}:;,/|·•()<>[\]"“”«»📞☎📱📲]|\uFE0F/u;
const LABEL = pattern()`(?<!${LETTER})${PHONE_WORD}(?!${LETTER})\.?`;
const NUMBER_WITH_LABELS = pattern(
  'gi',
)`(?:${EDGE}{0,6}${LABEL})?${EDGE}{0,6}${NUMBER_MARK}(?:${EDGE}{0,6}${LABEL}\))?${EDGE}{0,6}`;

// Headings, links, an extension and a chat's time stamp.
const NO_PART_OF_A_NAME =
  /\b(?:(?:name|e-?mail):|(?:https?:\/\/|[\w.+-]{1,64}@\w)\S*|(?:x|ext\.?) ?\d+\b)|\[[\d\s:,./apm-]+\]/gi;

const OPENS_A_SENTENCE =
  /^(?:hi|hey|hello|dear|please|call|text|ring|reach|contact|thanks?|this|it|i|we|you|here)(?![\wÀ-ÿ])/i;
const NOT_A_NAME =
  /^(?:your|my|our|the|an?|if|for|or|sms|whatsapp|pin|(?:mon|tues|wednes|thurs|fri|satur|sun)day)$/i;

const CAPITALISED_WORD = pattern()`(?<!\d|${LETTER})${CAPITAL}(?:${LETTER}|${MARK}|['’-])+(?!\d|${LETTER})`;
const CAPITALISED = pattern(
  'g',
)`(?:${CAPITALISED_WORD}(?: (?=${CAPITAL}))?){1,3}`;
const EMOJI = /\p{Extended_Pictographic}/u;
const SENTENCE_END = /[.!?¡¿。]/;
const CLAUSE_END = /[.!?。,、،:\n\uFFFF]/;

const capitalisedIn = (text, at) =>
  [...text.matchAll(CAPITALISED)].flatMap(({ 0: match, index }) => {
    const found = match.trimEnd();
    const all = found.split(' ');
    const words = all.filter(
      (word) => !OPENS_A_SENTENCE.test(word) && !NOT_A_NAME.test(word),
    );
    const end = index + found.length;
    const before = text.slice(0, index);
    const between = end <= at ? text.slice(end, at) : text.slice(at, index);
    const greeted = /^\W*\S*\s?$/.test(before) && /^[,!]/.test(text.slice(end));
    // Any word has a capital at the start of a sentence.
    const mayBeAnyWord =
      all.length === 1 &&
      end !== at &&
      /(?:^|[.!?¡¿\n])\s*$/.test(before.slice(-4));
    const sameSentence = !SENTENCE_END.test(between);
    const distance = sameSentence ? between.length / 1e4 : 1;
    const rank =
      distance +
      (index > at ? 0.5 : 0) +
      (mayBeAnyWord ? 2 : 0) +
      (greeted ? 3 : 0);
    // German gives "my number" and "14 o'clock" a capital too.
    if (/n[uú]m[bm]?er/i.test(found) || /\d\s$/.test(before.slice(-2)))
      return [];
    return words.length > 0 ? [{ name: words.join(' '), rank }] : [];
  });

const likeliestName = (text, place) => {
  const at = text.split(NUMBER_MARK, place + 1).join(NUMBER_MARK).length;
  const [best] = capitalisedIn(text, at).sort((a, b) => a.rank - b.rank);
  if (best || SMALL_LETTER.test(text)) return best?.name ?? '';
  // A script without capitals gives no hint but nearness.
  const clauses = [
    ...text.slice(0, at).split(CLAUSE_END).reverse(),
    ...text.slice(at).split(CLAUSE_END),
  ];
  return clauses.find((clause) => LETTER.test(clause)) ?? '';
};

const readsAsAName = (words, text) => {
  const parts = text.split(NUMBER_MARK);
  return (
    words !== '' &&
    words.split(' ').length <= MOST_WORDS &&
    !/[!?。]/.test(words) &&
    !OPENS_A_SENTENCE.test(words) &&
    // Words between two numbers belong to one of them.
    !LETTER.test(parts.slice(1, -1).join('')) &&
    // Some scripts have no spaces to count words by.
    parts.filter((part) => CASELESS_LETTER.test(part)).length < 2
  );
};

/**
 * The name for the number at `place`, in a text with a NUMBER_MARK for each
 * number. Empty if there is none.
 */
export const nameBeside = (marked, place) => {
  const text = marked
    .replace(NO_PART_OF_A_NAME, ' ')
    .replace(NUMBER_WITH_LABELS, NUMBER_MARK)
    .replace(/\uFFFF[a-zа-я]{1,4}(?=\uFFFF)/g, NUMBER_MARK);
  const { name = '' } = readName(text.replace(/\uFFFF\.?/g, ' '));
  if (!LETTER.test(text) && !EMOJI.test(text)) return '';
  return readsAsAName(name, text)
    ? name
    : (readName(likeliestName(text, place)).name ?? '');
};
