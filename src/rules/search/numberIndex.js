// Finds digits in stored numbers, whether either is in national, + or 00 form.
import { groupBy } from 'es-toolkit/array/groupBy';
import { once } from 'es-toolkit/function/once';
import { PHONE_MAX_DIGITS, SHORTEST_FULL_NUMBER } from '../../config/limits';
import {
  endingOf,
  internationalReadings,
  planOfInternational,
  planOfRegion,
  sameNumberAs,
} from '../numbers/numberForms';
import { unite } from './positions';
import { createTextIndex } from './textIndex';

// Comes before each number, so it ties a needle to the start. No query holds it.
const START = '\n';

const NORTH_AMERICA = '1';

/** How many of a number's last digits people remember, and bookings print. */
export const LAST_DIGITS = 4;

/** Every trunk prefix starts with one of these. */
const TRUNK_START = /^[018]/;

export const isWholeNumber = (length) =>
  length >= SHORTEST_FULL_NUMBER && length <= PHONE_MAX_DIGITS + 1;

/** How the digits after a + may start a number that was saved without one. */
const internationalNeedles = (digits, region) => {
  const plan = planOfInternational(digits);
  if (!plan) return [`+${digits}`];
  const { code, trunk } = plan;
  const atHome = code === planOfRegion(region)?.code;
  const typed = digits.slice(code.length);
  // As in +44 (0)20. Both readings stay: a Russian number may start with 8.
  const rests =
    trunk && typed.startsWith(trunk)
      ? [typed, typed.slice(trunk.length)]
      : [typed];
  const starts = atHome || code === NORTH_AMERICA ? [trunk, ''] : [trunk];
  return rests.flatMap((rest) => [
    `+${code}${rest}`,
    ...(rest ? [code, ...starts] : []).map((start) => START + start + rest),
  ]);
};

// A short run such as 0015 is far likelier a number's end than +1 5.
const meantAsInternational = (typed, digits) =>
  typed[0] === '+' ||
  typed.length > LAST_DIGITS ||
  (typed.startsWith('00') && planOfInternational(digits)?.code === digits);

const withoutTrunk = (typed, region) => {
  const trunk = planOfRegion(region)?.trunk;
  return trunk && typed.startsWith(trunk) && typed !== trunk
    ? [START + typed.slice(trunk.length)]
    : [];
};

const needlesOf = (typed, region) => [
  ...new Set([
    typed,
    ...withoutTrunk(typed, region),
    ...internationalReadings(typed, region)
      .filter((digits) => meantAsInternational(typed, digits))
      .flatMap((digits) => internationalNeedles(digits, region)),
  ]),
];

// A number saved with 00 or a dial-out prefix is followed by its + form.
const joinNumbers = (phones, region) => {
  const dialOut = planOfRegion(region)?.dialOutSource ?? '00';
  return ['']
    .concat(phones, '')
    .join(START)
    .replace(new RegExp(`${START}(?:00|${dialOut})\\d+`, 'g'), (saved) =>
      [saved, ...internationalReadings(saved.slice(1), region)].join('+'),
    );
};

/** The country codes in use. Each scan stops at the first that is not `known`. */
const codesIn = (text, known = []) => {
  const next = text.match(`\\+(?!${['$', ...known].join('|')})(\\d+)`);
  if (!next) return known;
  const code = planOfInternational(next[1])?.code ?? next[1].slice(0, 3);
  return codesIn(text.slice(next.index), [...known, code]);
};

const codesByTrunk = (text) =>
  Object.entries(
    groupBy(codesIn(text), (code) => planOfInternational(code)?.trunk ?? ''),
  ).filter(([trunk]) => trunk);

export const createNumberIndex = (phones, region) => {
  const joined = joinNumbers(phones, region);
  const { find, findPattern } = createTextIndex(joined, phones.length, START);
  const trunks = once(() => codesByTrunk(joined));

  // Whatever the phone's region, 020 may be the start of +44 20.
  const findAsNational = (typed, within) =>
    (TRUNK_START.test(typed) ? trunks() : [])
      .filter(([trunk]) => typed.startsWith(trunk) || trunk.startsWith(typed))
      .map(([trunk, codes]) =>
        findPattern(
          `\\+(?:${codes.join('|')})${typed.slice(trunk.length)}`,
          within,
        ),
      );

  const findSame = (typed, within) => {
    if (!isWholeNumber(typed.length)) return [];
    // Each number with this ending is parsed, so it has to rule out nearly all.
    const ending = endingOf(typed, region);
    if (ending.length < LAST_DIGITS) return [];
    const isSame = sameNumberAs(typed, region);
    return find(ending, within).filter((position) => isSame(phones[position]));
  };

  return {
    /**
     * The numbers that hold `typed`, or are that number in another form. It is
     * digits, with or without a leading +.
     */
    find: (typed, within) =>
      unite([
        ...needlesOf(typed, region).map((needle) => find(needle, within)),
        ...findAsNational(typed, within),
        findSame(typed, within),
      ]),
  };
};

/** A number also starts after its + and after its country code. */
export const startsNumber = (phone, typed) => {
  if (phone.startsWith(typed)) return true;
  if (phone[0] !== '+' || phone.indexOf(typed) > '+123'.length) return false;
  const code = planOfInternational(phone.slice(1))?.code ?? '';
  return phone.startsWith(typed, 1) || phone.startsWith(typed, 1 + code.length);
};
