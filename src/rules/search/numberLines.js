// Finds digits in stored numbers, whether either is in national, + or 00 form.
import { once } from 'es-toolkit/function/once';
import { PHONE_MAX_DIGITS, SHORTEST_FULL_NUMBER } from '../../config/limits';
import {
  endingOf,
  internationalReadings,
  isProbablySameNumber,
  planOfInternational,
  planOfRegion,
  sameNumberAs,
} from '../numbers/numberForms';
import { createLines, joinLines, unite } from './lines';

// Ties a needle to the start of a number. Folding removes it from a query.
const START = '\t';

const NORTH_AMERICA = '1';
const LAST_DIGITS = 4;

/** Every trunk prefix starts with one of these. */
export const TRUNK_START = /^[018]/;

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
  return trunk && typed.startsWith(trunk) && typed.length > LAST_DIGITS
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

// A number saved with 00 or a dial-out prefix has its + form on its line too.
const numbersText = (phones, region) => {
  const dialOut = planOfRegion(region)?.dialOutSource ?? '00';
  return joinLines(phones, START).replace(
    new RegExp(`${START}(?:00|${dialOut})\\d+`, 'g'),
    (line) => [line, ...internationalReadings(line.slice(1), region)].join('+'),
  );
};

/** The country codes in use, by the trunk prefix that stands in for them. */
const codesByTrunk = (text) => {
  const codes = new Map();
  for (const start of new Set(text.match(/\+\d{1,3}/g))) {
    const { code, trunk } = planOfInternational(start.slice(1)) ?? {};
    if (trunk) codes.set(trunk, (codes.get(trunk) ?? new Set()).add(code));
  }
  return [...codes];
};

/** `typed`, in each call, is digits with or without a leading +. */
export const createNumberLines = (phones, region) => {
  const text = numbersText(phones, region);
  const lines = createLines(text);
  const trunks = once(() => codesByTrunk(text));

  // Whatever the phone's region, 020 may be the start of +44 20.
  const findAsNational = (typed, within) =>
    (TRUNK_START.test(typed) ? trunks() : [])
      .filter(([trunk]) => typed.startsWith(trunk) || trunk.startsWith(typed))
      .map(([trunk, codes]) =>
        lines.findPattern(
          `\\+(?:${[...codes].join('|')})${typed.slice(trunk.length)}`,
          within,
        ),
      );

  const findWhole = (typed, within, isLike = () => false) => {
    const { length } = typed;
    if (length < SHORTEST_FULL_NUMBER || length > PHONE_MAX_DIGITS + 1)
      return [];
    const isSame = sameNumberAs(typed, region);
    return lines
      .find(endingOf(typed, region), within)
      .filter((line) => isLike(typed, phones[line]) || isSame(phones[line]));
  };

  return {
    /** Numbers that hold these digits, or are this number in another form. */
    find: (typed, within) =>
      unite([
        ...needlesOf(typed, region).map((needle) => lines.find(needle, within)),
        ...findAsNational(typed, within),
        findWhole(typed, within),
      ]),
    findSame: (typed) => findWhole(typed),
    findProbablySame: (typed) =>
      findWhole(typed, undefined, isProbablySameNumber),
  };
};

/** A number also starts after its + and after its country code. */
export const isAtEitherEnd = (phone, typed) => {
  if (phone.startsWith(typed) || phone.endsWith(typed)) return true;
  if (phone[0] !== '+') return false;
  const code = planOfInternational(phone.slice(1))?.code ?? '';
  return phone.startsWith(typed, 1) || phone.startsWith(typed, 1 + code.length);
};
