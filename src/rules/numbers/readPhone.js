// Judges the number field.
import * as limits from '../../config/limits';
import { LETTER, pattern } from '../characters';
import { cleanTyped } from '../typedText';
import { CALLING } from './cueWords';
import { findNumbers } from './findNumbers';
import { nationalPart } from './numberForms';
import { blankCertain, EXTENSION } from './otherDigits';
import { areValid } from './plans';
import { bareOf, digitsOf, GAP, storedForm, unwrap } from './run';
import { jointIn } from './stretches';

const TWO_NUMBERS = 'This looks like two numbers. Keep one';
const SPARE_DIGITS = 'The number has spare digits beside it';
const TOO_FEW = `Too few digits: use at least ${limits.PHONE_MIN_DIGITS}`;
const AT_MOST = `use at most ${limits.PHONE_MAX_DIGITS}`;
const LONGEST_USUAL = 13;

const GAPS = pattern('g')`${GAP}`;
const ENDS_IN_EXTENSION = new RegExp(`(?<=\\d)${EXTENSION}$`, 'i');
const HAS_CALLING_WORD = new RegExp(CALLING, 'i');
// The last slash or line break, unless slashes only group, as in 06/39/98/12/34.
const LAST_BREAK = /(?<!\/\d{2,3})[/\n][^/\n]*$/;
const SEVEN_ON_BOTH_SIDES = /^\D*(?:\d\D*){6,}\d\D+(?:\d\D*){7}/;

/** How many national digits come before `mark`; none if the text has no such mark. */
const sizeBefore = (mark, text, region) =>
  nationalPart(bareOf(text.substring(0, text.search(mark))), region).length;

/** Why the text is not 3 to 20 digits with ordinary punctuation, if it is not. */
const faultIn = (text, run, [first, second], region) => {
  const [signs, size] = [run.replace(GAPS, ''), digitsOf(run).length];
  const labelsNoNumber =
    LETTER.test(text.replace(GAPS, '')) &&
    !(first || HAS_CALLING_WORD.test(text)) &&
    !areValid([bareOf(blankCertain(run))], region);
  // Brackets after a few digits hold an area code, as in "+1 (415)".
  const hasExtension =
    sizeBefore(ENDS_IN_EXTENSION, text, region) > (text.endsWith(')') ? 4 : 0);
  const fault = [
    [hasExtension, 'An extension cannot be saved. Remove it'],
    [LETTER.test(signs), 'A number cannot contain letters'],
    [/[*#]/.test(signs), 'A number cannot contain * or #'],
    [signs.lastIndexOf('+') > 0, 'A + can only come first'],
    [/[,;]/.test(signs), 'A comma or semicolon starts an extension. Remove it'],
    [/[^\d+]/.test(signs), 'A number cannot contain symbols'],
    [size < limits.PHONE_MIN_DIGITS, TOO_FEW],
    [size > limits.PHONE_MAX_DIGITS, `Too many digits: ${AT_MOST}`],
    [signs.startsWith('+0'), 'No country code starts with 0'],
    [labelsNoNumber, 'This does not look like a phone number'],
  ].find(([holds]) => holds)?.[1];
  return fault && second?.start > first?.end ? TWO_NUMBERS : fault;
};

/** Whether ordinary digits are one number. The first rule that fits decides. */
const judge = (run, found, region) => {
  const phone = storedForm(run);
  const isValid = areValid([phone], region);
  if (sizeBefore(LAST_BREAK, run, region) >= limits.SHORTEST_FULL_NUMBER) {
    return { error: TWO_NUMBERS, whole: isValid && phone };
  }
  if (isValid) return { phone };

  const parts = found.filter((it) => it.isValid).map((it) => it.phone);
  // The digits after a country code are no number by themselves.
  const [start] = /^(?:\+|00)?/.exec(phone);
  const isFull = (part) => digitsOf(part).length >= 9 && part.startsWith(start);
  if (parts.length > 1 || parts.some(isFull)) {
    const whole = digitsOf(phone).length <= LONGEST_USUAL && phone;
    return { error: found.length > 1 ? TWO_NUMBERS : SPARE_DIGITS, whole };
  }
  const isLong = nationalPart(phone, region).length > LONGEST_USUAL;
  return (isLong && SEVEN_ON_BOTH_SIDES.test(run)) || jointIn(phone, region)
    ? { error: TWO_NUMBERS }
    : { phone };
};

/**
 * The `phone` to store, or an `error` that names the cause. That is `unfinished`
 * at the start of a + number, and has the `whole` if the digits may yet be one
 * number. The region tells two numbers from one, but never changes what is stored.
 */
export const readPhone = (typed, region) => {
  if (typed.length >= limits.FIELD_CAPACITY) {
    return { error: `Too long: ${AT_MOST} digits` };
  }
  if (typed.trim() === '') return { error: 'Enter a phone number' };
  const text = cleanTyped(typed);
  const run = unwrap(text);
  // A long list is refused in any case, so it is not worth reading.
  const found = digitsOf(run).length > 60 ? [] : findNumbers(text, region);
  const error = faultIn(text, run, found, region);
  if (!error) return judge(run, found, region);
  return { error, unfinished: error === TOO_FEW && !/^\d/.test(bareOf(run)) };
};
