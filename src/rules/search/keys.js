// A contact is searched through one string, its key. A word of the query becomes
// needles, and matches when the key contains any of them.
import { SHORTEST_FULL_NUMBER } from '../../config/limits';
import {
  internationalDigits,
  nationalDigits,
  nationalForm,
  parseInRegion,
  planOfInternational,
  planOfRegion,
} from '../numberForms';
import { foldAll } from './fold';

// Folding removes both, so no query can contain them.
const FIELD_BREAK = '\n';
export const NATIONAL_START = '\t';

export const phoneKeyOf = (phone, region) => {
  const digits = internationalDigits(phone, region);
  if (digits === undefined) return NATIONAL_START + phone;
  const plusForm = phone[0] === '+' ? '' : `${FIELD_BREAK}+${digits}`;
  return FIELD_BREAK + phone + plusForm + FIELD_BREAK + nationalForm(digits);
};

export const keysOf = (contacts, region) => {
  const names = foldAll(contacts.map(({ name }) => name));
  return contacts.map(({ phone }, at) => names[at] + phoneKeyOf(phone, region));
};

const NORTH_AMERICA = '1';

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
    ...(rest ? [code, ...starts] : []).map(
      (start) => NATIONAL_START + start + rest,
    ),
  ]);
};

const LAST_DIGITS = 4;

// A short run such as 0015 is far likelier a number's end than +1 5.
const meantAsInternational = (typed, digits) =>
  typed[0] === '+' ||
  typed.length > LAST_DIGITS ||
  (typed.startsWith('00') && planOfInternational(digits)?.code === digits);

const withoutTrunk = (typed, region) => {
  const trunk = planOfRegion(region)?.trunk;
  return trunk && typed.startsWith(trunk) && typed.length > LAST_DIGITS
    ? [NATIONAL_START + typed.slice(trunk.length)]
    : [];
};

// Only a parse knows carrier codes, or Argentina's 15 for 9.
const fullNumberNeedles = (typed, region) => {
  const parsed =
    typed.length >= SHORTEST_FULL_NUMBER && parseInRegion(typed, region);
  if (!parsed || !parsed.isValid()) return [];
  const national = nationalDigits(parsed);
  const digits = parsed.number.slice(1);
  return [
    ...internationalNeedles(digits, region),
    ...(national.startsWith(planOfInternational(digits).trunk)
      ? [NATIONAL_START + national]
      : []),
  ];
};

/** `typed` is digits, with or without a leading +. */
export const numberNeedles = (typed, region) => {
  const digits = internationalDigits(typed, region);
  const otherForms =
    digits !== undefined && meantAsInternational(typed, digits)
      ? internationalNeedles(digits, region)
      : withoutTrunk(typed, region);
  const needles = [
    ...new Set([typed, ...otherForms, ...fullNumberNeedles(typed, region)]),
  ];
  // One that contains another finds nothing more, and costs a scan.
  return needles.filter((needle) =>
    needles.every((other) => other === needle || !needle.includes(other)),
  );
};
