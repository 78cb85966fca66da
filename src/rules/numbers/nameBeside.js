// Finds the name in the words around a number. It is only ever a draft, which the
// owner sees before saving.
import { readName } from '../names';
import { PHONE_WORD } from './labels';

/** A noncharacter, to stand where a number was. */
export const NUMBER_MARK = '\uFFFF';

const MOST_WORDS = 6;
const EDGE = String.raw`[\s\p{Pd}:;,/|·•()<>[\]"“”«»📞☎📱📲\uFE0F]`;
const LABEL = String.raw`(?<!\p{L})${PHONE_WORD}(?!\p{L})\.?`;
const NUMBER_WITH_LABELS = new RegExp(
  `(?:${EDGE}{0,6}${LABEL})?${EDGE}{0,6}${NUMBER_MARK}(?:${EDGE}{0,6}${LABEL}\\))?${EDGE}{0,6}`,
  'giu',
);

const NO_PART_OF_A_NAME =
  /\b(?:(?:name|e-?mail):|(?:https?:\/\/|[\w.+-]{1,64}@\w)\S*)/gi;

const OPENS_A_SENTENCE =
  /^(?:hi|hey|hello|dear|please|call|text|ring|reach|contact|thanks?|this|it|i|we|you|here)(?!\p{L})/iu;
const NOT_A_NAME =
  /^(?:your|my|our|the|an?|if|for|or|sms|whatsapp|pin|(?:mon|tues|wednes|thurs|fri|satur|sun)day)$/i;

const CAPITALISED =
  /(?<![\p{L}\p{N}])\p{Lu}[\p{L}\p{M}'’-]+(?![\p{L}\p{N}])(?: \p{Lu}[\p{L}\p{M}'’-]+(?![\p{L}\p{N}])){0,2}/gu;
const SENTENCE_END = /[.!?¡¿。]/;
const CLAUSE_END = /[.!?。,、،:\n\uFFFF]/;

const capitalisedIn = (text, at) =>
  [...text.matchAll(CAPITALISED)].flatMap(({ 0: found, index }) => {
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
  if (best || /\p{Ll}/u.test(text)) return best?.name ?? '';
  // A script without capitals gives no hint but nearness.
  const clauses = [
    ...text.slice(0, at).split(CLAUSE_END).reverse(),
    ...text.slice(at).split(CLAUSE_END),
  ];
  return clauses.find((clause) => /\p{L}/u.test(clause)) ?? '';
};

const readsAsAName = (words, text) =>
  words !== '' &&
  words.split(' ').length <= MOST_WORDS &&
  !/[!?。]/.test(words) &&
  !OPENS_A_SENTENCE.test(words) &&
  // Words between two numbers belong to one of them.
  !/\uFFFF[^]*\p{L}[^]*\uFFFF/u.test(text) &&
  // Some scripts have no spaces to count words by.
  !/\p{Lo}[^]*\uFFFF[^]*\p{Lo}/u.test(text);

/**
 * The name for the number at `place`, in a text with a NUMBER_MARK for each
 * number. Empty if there is none.
 */
export const nameBeside = (marked, place) => {
  const text = marked
    .replace(NO_PART_OF_A_NAME, ' ')
    .replace(NUMBER_WITH_LABELS, NUMBER_MARK)
    .replace(/\uFFFF\p{Ll}{1,4}(?=\uFFFF)/gu, NUMBER_MARK);
  const { name = '' } = readName(text.replace(/\uFFFF\.?/g, ' '));
  if (!/[\p{L}\p{Extended_Pictographic}]/u.test(text)) return '';
  return readsAsAName(name, text)
    ? name
    : (readName(likeliestName(text, place)).name ?? '');
};
