import * as limits from '../../config/limits';
import { LETTER, pattern } from '../characters';
import { cleanTyped } from '../typedText';
import { findNumbers } from './findNumbers';
import { CALLING } from './cueWords';
import { blankCertain, EXTENSION } from './otherDigits';
import { digitsOf, GAP, storedForm, unwrap, withoutDoubtfulTrunk } from './run';

const TWO_NUMBERS = 'This looks like two numbers. Keep one of them';
const SPARE_DIGITS = 'There are spare digits beside the number. Remove them';
const NO_NUMBER = 'This does not look like a phone number';
const TOO_FEW = `Too few digits: use at least ${limits.PHONE_MIN_DIGITS}`;
const AT_MOST = `use at most ${limits.PHONE_MAX_DIGITS}`;

const GAPS = pattern('g')`${GAP}`;
const ENDS_IN_EXTENSION = new RegExp(`\\d${EXTENSION}$`, 'i');
const HAS_CALLING_WORD = new RegExp(CALLING, 'i');
// Seven digits on both sides of a gap.
const TWO_FULL_PARTS = /^\D*(?:\d\D*){6,}\d\D+(?:\d\D*){7}/;

const faultIn = (text, run, region) => {
  const [signs, size] = [run.replace(GAPS, ''), digitsOf(run).length];
  // A long list is refused in any case, so it is not worth reading.
  const [first, second] = size > 60 ? [] : findNumbers(text, region);
  const isLabelled = LETTER.test(text.replace(GAPS, ''));
  const holdsOtherDigits =
    size > 7 && digitsOf(blankCertain(run)).length < size;
  // The first that holds names the cause.
  return [
    [second, TWO_NUMBERS],
    [ENDS_IN_EXTENSION.test(text), 'An extension cannot be saved. Remove it'],
    [LETTER.test(signs), 'A number cannot contain letters'],
    [/[*#]/.test(signs), 'A number cannot contain * or #'],
    [signs.lastIndexOf('+') > 0, 'A + can only come first'],
    [/[,;]/.test(signs), 'A comma or semicolon starts an extension. Remove it'],
    [/[^\d+]/.test(signs), 'A number cannot contain symbols'],
    [size < limits.PHONE_MIN_DIGITS, TOO_FEW],
    [size > limits.PHONE_MAX_DIGITS, `Too many digits: ${AT_MOST}`],
    [signs.startsWith('+0'), 'No country code starts with 0'],
    [withoutDoubtfulTrunk(run) !== run, 'The (0) is not dialled. Remove it'],
    [
      first && first.phone !== storedForm(run),
      run.includes('/') ? TWO_NUMBERS : SPARE_DIGITS,
    ],
    [!first && TWO_FULL_PARTS.test(run), TWO_NUMBERS],
    [!first && isLabelled && !HAS_CALLING_WORD.test(text), NO_NUMBER],
    [!first && holdsOtherDigits, NO_NUMBER],
  ].find(([holds]) => holds)?.[1];
};

/**
 * The `phone` to store, or an `error` that names the cause; it is `unfinished` if
 * more typing would mend it. The region helps to tell two numbers from one, but
 * never changes what is stored.
 */
export const readPhone = (typed, region) => {
  if (typed.length >= limits.FIELD_CAPACITY) {
    return { error: `Too long: ${AT_MOST} digits` };
  }
  if (typed.trim() === '') return { error: 'Enter a phone number' };
  const text = cleanTyped(typed);
  const run = unwrap(text);
  const error = faultIn(text, run, region);
  if (!error) return { phone: storedForm(run) };
  return error === TOO_FEW ? { error, unfinished: true } : { error };
};
