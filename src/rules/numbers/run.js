// A run is digits with the punctuation that people put between them.
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { pattern } from '../characters';

export const GAP = /[\s\p{Pd}−ー.·•∙⋅・()[\]/]/u;
export const RUN = pattern('g')`(?:\(?\+${GAP}{0,3}|\()?\d(?:${GAP}{0,8}\d)*`;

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
