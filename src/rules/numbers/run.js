// A run is digits with the punctuation that people put between them.
import parsePhone from 'libphonenumber-js/max';
import { LETTER, pattern } from '../characters';
import { PHONE_WORD } from './cueWords';

export const GAP = /[\s\p{Pd}−ー.·•∙⋅・()[\]/]/u;
// A bracket around the whole number is no part of it.
const OPENS_A_CODE = /\((?=[\d +-]{1,7}\))/;
export const RUN = pattern(
  'g',
)`${OPENS_A_CODE}?(?:\+${GAP}{0,3})?\d(?:${GAP}*\d)*`;

export const digitsOf = (run) => run.replace(/\D/g, '');

/** Its digits, after a + if it has one. */
export const bareOf = (run) => run.replace(/[^\d+]/g, '');

/** In E.164, if it is valid. The library drops one trunk prefix on each reading. */
export const validPlusForm = (plusForm) => {
  const parsed = parsePhone(plusForm);
  return parsed?.isValid() && parsePhone(parsed.number).number === parsed.number
    ? parsed.number
    : undefined;
};

const OPTIONAL_TRUNK = /(?<=[1-9]\D{0,3})\(\s*0\s*\)/;

/**
 * What is stored for a run. No country is guessed. After a country code, a (0) is
 * left out unless the number needs it, and so is a digit that makes it invalid.
 */
export const storedForm = (run) => {
  const bare = bareOf(run);
  const plusForm = bare.replace(/^00/, '+');
  if (plusForm[0] !== '+') return bare;
  const needsAll = validPlusForm(plusForm) === plusForm;
  const dialled = needsAll ? bare : bareOf(run.replace(OPTIONAL_TRUNK, ''));
  return bare[0] === '+' ? (validPlusForm(dialled) ?? dialled) : dialled;
};

// Quotes, brackets, emoji and the like: whatever cannot be part of the number.
const MEANT = pattern()`${LETTER}|${/[\d\p{No}\p{Sc}+*#%]/u}`;
const FROM_FIRST_TO_LAST = pattern()`\(?${MEANT}(?:[^]*${MEANT})?`;
const trimWrapping = (text) => FROM_FIRST_TO_LAST.exec(text)?.[0] ?? '';

// In any language: up to three words and a colon, or an abbreviation.
const LABEL = pattern(
  'i',
)`^(?:(?:[^\s\d:+]{1,20}\s){0,2}[^\s\d:+]{0,20}[\s#]{0,2}:|(?:${LETTER}{1,6}\.[\s-]*){1,2}|${PHONE_WORD}(?!${LETTER}))`;

/** The text without a leading label, and without what only wraps it. */
export const unwrap = (text) => {
  const trimmed = trimWrapping(text);
  return trimWrapping(trimmed.replace(LABEL, '')) || trimmed;
};
