// Finds saved numbers in a query that holds more than a number, such as a message.
import { PHONE_MAX_DIGITS, SHORTEST_FULL_NUMBER } from '../../config/limits';
import { isProbablySameNumber, sameNumberAs } from '../numbers/numberForms';
import { isWholeNumber, LAST_DIGITS } from './numberIndex';

/** The runs of digits in a query's word, each as its groups. */
const runsIn = ({ text, groups }) =>
  groups ? [groups] : (text.match(/\d+/g) ?? []).map((digits) => [digits]);

// Other digits may stand on either side of a number. So it may start at any
// group, and end after any.
const candidatesByEnding = (runs) => {
  const byEnding = new Map();
  for (const groups of runs) {
    const run = groups.join('');
    let length = 0;
    const ends = groups.map((group) => (length += group.length));
    ends.forEach((end, at) => {
      const starts = [0, ...ends.slice(Math.max(at - PHONE_MAX_DIGITS, 0), at)];
      const digits = run.slice(0, end);
      const ending = digits.slice(-LAST_DIGITS);
      if (!byEnding.has(ending)) byEnding.set(ending, []);
      byEnding.get(ending).push({ run, digits, starts });
    });
  }
  return byEnding;
};

const dropsCountryCode = (digits, start) =>
  digits[0] === '+' && start > 0 && start <= SHORTEST_FULL_NUMBER;

const endsWithNumber = ({ digits, starts }, phone, region) =>
  isProbablySameNumber(digits, phone) ||
  starts
    .filter((start) => isWholeNumber(digits.length - start))
    .filter((start) => !dropsCountryCode(digits, start))
    .map((start) => digits.slice(start))
    .some(sameNumberAs(phone, region));

/**
 * The contacts whose whole number the words hold, or four or more of its last
 * digits: { contact, digits, isWhole }. Digits have no typos.
 */
export const numbersInText = (words, contacts, region) => {
  const byEnding = candidatesByEnding(words.flatMap(runsIn));
  if (byEnding.size === 0) return [];
  const candidatesOf = ({ phone }) => byEnding.get(phone.slice(-LAST_DIGITS));

  return contacts.filter(candidatesOf).flatMap((contact) => {
    const { phone } = contact;
    const candidates = candidatesOf(contact);
    if (candidates.some((each) => endsWithNumber(each, phone, region))) {
      return { contact, digits: phone, isWhole: true };
    }
    const ending = candidates.find(
      ({ run }) => run.length >= LAST_DIGITS && phone.endsWith(run),
    );
    return ending ? { contact, digits: ending.run, isWhole: false } : [];
  });
};
