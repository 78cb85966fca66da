// A run is digits with the punctuation that people put between them.
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { LETTER, pattern } from '../characters';
import { PHONE_WORD } from './cueWords';

export const GAP = /[\s\p{Pd}−ー.·•∙⋅・()[\]/]/u;
export const RUN = pattern('g')`(?:\(?\+${GAP}{0,3}|\()?\d(?:${GAP}*\d)*`;

export const digitsOf = (run) => run.replace(/\D/g, '');

/** Its digits, after a + if it has one. */
export const bareOf = (run) => run.replace(/[^\d+]/g, '');

// The library drops what it takes for a trunk prefix, one on each reading.
const mended = (plusForm) => {
  const parsed = parsePhoneNumberFromString(plusForm);
  return parsed?.isValid() &&
    parsePhoneNumberFromString(parsed.number).number === parsed.number
    ? parsed.number
    : plusForm;
};

const OPTIONAL_TRUNK = /\(\s*0\s*\)/;

/**
 * What is stored for a run. No country is guessed, and a digit is dropped only
 * after a country code, and only if that makes a valid number.
 */
export const storedForm = (run) => {
  const bare = bareOf(run);
  if (bare[0] === '+') return mended(bare);
  return bare.startsWith('00') && OPTIONAL_TRUNK.test(run)
    ? `00${mended(`+${bare.slice(2)}`).slice(1)}`
    : bare;
};

/** The run without a (0) that `storedForm` would keep, unsure of the number. */
export const withoutDoubtfulTrunk = (run) => {
  const [, start = ''] = /^\(?(\+|00)/.exec(run) ?? [];
  const stored = storedForm(run);
  const sure =
    parsePhoneNumberFromString(`+${stored.slice(start.length)}`)?.number.slice(
      1,
    ) === stored.slice(start.length);
  return start && !sure ? run.replace(OPTIONAL_TRUNK, ' ') : run;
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
