// One number can be written in national, + or 00 form. These forms serve
// search and the duplicate warning, never dialling.
import { memoize } from 'es-toolkit/function/memoize';
import {
  isSupportedCountry,
  Metadata,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min';

const describePlan = (regionOrCode) => {
  const metadata = new Metadata();
  metadata.selectNumberingPlan(regionOrCode);
  const plan = metadata.numberingPlan;
  return {
    code: plan.callingCode(),
    // What stands in for +code inside the country: 0 in most, 8 in Russia.
    trunk: plan.nationalPrefix() || '',
    dialOut: new RegExp(`^(?:${plan.IDDPrefix() || '00'})`),
  };
};

/** Undefined for a region the phone reports but no plan has, such as UN. */
export const planOfRegion = memoize((region) =>
  isSupportedCountry(region) ? describePlan(region) : undefined,
);

const planOfLeadingDigits = memoize((digits) => {
  const metadata = new Metadata();
  const code = [1, 2, 3]
    .map((length) => digits.slice(0, length))
    .find((start) => metadata.hasCallingCode(start));
  return code && describePlan(code);
});

/** The plan for the digits after a +, without parsing the number. */
export const planOfInternational = (digits) =>
  planOfLeadingDigits(digits.slice(0, 3));

/** The digits after +, 00 or the region's own dial-out prefix, if any. */
export const internationalDigits = (phone, region) => {
  if (phone[0] === '+') return phone.slice(1);
  const dialOut = planOfRegion(region)?.dialOut.exec(phone);
  if (dialOut) return phone.slice(dialOut[0].length);
  return phone.startsWith('00') ? phone.slice(2) : undefined;
};

/** How the digits after a + are dialled inside their own country. */
export const nationalForm = (digits) => {
  const plan = planOfInternational(digits);
  return plan ? plan.trunk + digits.slice(plan.code.length) : '';
};

export const parseInRegion = (phone, region) => {
  const digits = internationalDigits(phone, region);
  return digits === undefined
    ? parsePhoneNumberFromString(phone, planOfRegion(region) && region)
    : parsePhoneNumberFromString(`+${digits}`);
};

/** Like `nationalForm`, but from a parse, which knows each country's quirks. */
export const nationalDigits = (parsed) =>
  parsed.formatNational().replace(/\D/g, '');

/** The + form to offer for a number typed without one. */
export const suggestedPlusForm = (phone, region) => {
  const parsed = phone[0] === '+' ? undefined : parseInRegion(phone, region);
  return parsed?.isValid() ? parsed.number : undefined;
};

const SHARED_ENDING = 6;

const formsOf = (phone, region) => {
  const parsed = parseInRegion(phone, region);
  const international = internationalDigits(phone, region) !== undefined;
  return {
    full: parsed?.number ?? phone,
    // Lets a foreign number typed in its own national form meet its + form.
    atHome: international && parsed ? nationalDigits(parsed) : undefined,
    ending: (parsed?.nationalNumber ?? phone).slice(-SHARED_ENDING),
  };
};

/** The contacts that have this number, in whichever form. */
export const contactsWithNumber = (contacts, phone, region) => {
  const wanted = formsOf(phone, region);
  return contacts.filter((contact) => {
    if (contact.phone === phone) return true;
    // Parsing is slow, so only numbers that end alike are parsed.
    if (!contact.phone.endsWith(wanted.ending)) return false;
    const known = formsOf(contact.phone, region);
    return (
      known.full === wanted.full ||
      known.atHome === phone ||
      wanted.atHome === contact.phone
    );
  });
};
