// How a stored number is shown, and what is said of it.
import {
  formatIncompletePhoneNumber,
  validatePhoneNumberLength,
} from 'libphonenumber-js/max';
import { internationalDigits, parseInRegion } from './numberForms';
import { readDialled } from './plans';
import { bareOf, validPlusForm } from './run';

/** Groups a + number, or one that is valid in the region. No digit changes. */
export const formatPhone = (phone, region) => {
  const parsed = parseInRegion(phone, region);
  const plus = phone[0] === '+';
  if (!(plus ? parsed?.isPossible() : parsed?.isValid())) return phone;
  const usual = plus ? parsed.formatInternational() : parsed.formatNational();
  if (bareOf(usual) === phone) return usual;
  // Slower, but it keeps a prefix that the usual form adds or leaves out.
  const asTyped = formatIncompletePhoneNumber(phone, region);
  return bareOf(asTyped) === phone ? asTyped : phone;
};

/** Only a number that starts with 00 has said which country it is from. */
export const suggestedPlusForm = (phone) => {
  const form = phone.startsWith('00') && validPlusForm(`+${phone.slice(2)}`);
  return form ? formatPhone(form) : undefined;
};

const LENGTH_HINTS = {
  TOO_SHORT: 'This looks too short for its country',
  INVALID_LENGTH: 'This looks too short or too long for its country',
  TOO_LONG: 'This looks too long for its country',
  INVALID_COUNTRY: 'No country is known to have this code',
};

const doubtAboutPlusForm = (phone) => {
  // The library measures a number without the digits that it would drop.
  const droppable = parseInRegion(phone)?.number.length < phone.length;
  const fault = validatePhoneNumberLength(phone) ?? (droppable && 'TOO_LONG');
  const unfinished = ['TOO_SHORT', 'INVALID_LENGTH'].includes(fault);
  return fault ? { hint: LENGTH_HINTS[fault], unfinished } : undefined;
};

/** A doubt about a number's length, as { hint, unfinished }. It never blocks saving. */
export const doubtAbout = (phone, region) => {
  if (phone[0] === '+') return doubtAboutPlusForm(phone);
  const { plan, national, possible } = readDialled(phone, region);
  if (phone.length < 8 || !plan || national || possible) return undefined;
  const hint = 'Check the digits, or start with + and the country code';
  const isShort = phone.length < plan.lengths.at(-1) + plan.trunk.length;
  return { hint, unfinished: isShort || !!internationalDigits(phone, region) };
};
