// One number can be written in national, + or 00 form. These forms serve
// search and the duplicate warning, never dialling.
import { memoize } from 'es-toolkit/function/memoize';
import { Metadata } from 'libphonenumber-js/core';
import parsePhone, { isSupportedCountry } from 'libphonenumber-js/max';
import plans from 'libphonenumber-js/max/metadata';
import { SHORTEST_FULL_NUMBER } from '../../config/limits';
import { digitsOf } from './run';

// Private in libphonenumber-js, so an upgrade may change them: `hasCallingCode`,
// `selectNumberingPlan` given a calling code, and most of `numberingPlan`. No
// public call reads a plan without a whole number. The tests call each.
const metadata = new Metadata(plans);
const describePlan = memoize((regionOrCode) => {
  metadata.selectNumberingPlan(regionOrCode);
  const plan = metadata.numberingPlan;
  const dialOutSource = plan.IDDPrefix() || '00';
  const written = plan.formats().map((f) => f.nationalPrefixFormattingRule());
  return {
    code: plan.callingCode(),
    // What stands in for +code inside the country: 0 in most, 8 in Russia.
    trunk: plan.nationalPrefix() || (written.includes('0$1') ? '0' : ''),
    dialOutSource,
    dialOut: new RegExp(`^(?:${dialOutSource})`),
    lengths: plan.possibleLengths(),
    rules: plan,
  };
});

/** Undefined for a region the phone reports but no plan has, such as UN. */
export const planOfRegion = (region) =>
  isSupportedCountry(region) ? describePlan(region) : undefined;

const planOfLeadingDigits = memoize((digits) => {
  const code = [1, 2, 3]
    .map((length) => digits.slice(0, length))
    .find((start) => metadata.hasCallingCode(start));
  return code && describePlan(code);
});

/** The plan for the digits after a +, without parsing the number. */
export const planOfInternational = (digits) =>
  planOfLeadingDigits(digits.slice(0, 3));

/**
 * The digits after +, the region's own dial-out prefix or 00. There can be two
 * readings: in Australia 0014 dials out, and also starts 00 1 415.
 */
export const internationalReadings = (phone, region) => {
  if (phone[0] === '+') return [phone.slice(1)];
  const dialOut = planOfRegion(region)?.dialOut.exec(phone)?.[0];
  const readings = dialOut ? [phone.slice(dialOut.length)] : [];
  if (dialOut !== '00' && phone.startsWith('00')) readings.push(phone.slice(2));
  return readings;
};

/** The likelier reading, if there is one. */
export const internationalDigits = (phone, region) =>
  internationalReadings(phone, region)[0];

export const parseInRegion = (phone, region) => {
  const digits = internationalDigits(phone, region);
  return digits === undefined
    ? parsePhone(phone, planOfRegion(region) && region)
    : parsePhone(`+${digits}`);
};

// Chat apps show a mobile digit that callers leave out, or the reverse: 1 in
// Mexico, 9 in Argentina, and 9 after the area code in Brazil.
export const MOBILE_DIGIT =
  /^(?:(\+52)1(?=\d{10}$)|(\+54)9(?=\d{10}$)|(\+55\d\d)9(?=[6-9]\d{7}$))/;

const identityOf = (parsed) => parsed?.number.replace(MOBILE_DIGIT, '$1$2$3');

const read = (phone, region) => {
  const abroad = internationalReadings(phone, region).flatMap(
    (digits) => parsePhone(`+${digits}`) ?? [],
  );
  const here = abroad.length > 0 ? undefined : parseInRegion(phone, region);
  const identities = (here ? [here] : abroad).map(identityOf);
  return { phone, abroad, here, identities };
};

// A foreign number saved as its own country writes it. Looser spellings count
// only when the digits make no number in the phone's region.
const isNationalFormOf = ({ abroad }, { phone, here }) =>
  phone[0] !== '+' &&
  abroad.some(
    (parsed) =>
      phone === digitsOf(parsed.formatNational()) ||
      (!here?.isValid() &&
        identityOf(parsed) ===
          identityOf(
            parsePhone(phone, {
              defaultCallingCode: parsed.countryCallingCode,
            }),
          )),
  );

const withoutPrefix = (phone) => phone.replace(/^[+0]+(?=\d)/, '');

/** The digits after any country code and leading zeros. */
export const nationalPart = (phone, region) => {
  const digits = internationalDigits(phone, region);
  const code = digits && planOfInternational(digits)?.code;
  return withoutPrefix((code && digits.slice(code.length)) || phone);
};

/** The last six digits, which every form of a number shares. */
export const endingOf = (phone, region) =>
  nationalPart(phone, region).slice(-6);

/** A test of whether another number is this one, in whichever form. */
export const sameNumberAs = (phone, region) => {
  const ending = endingOf(phone, region);
  const readOnce = memoize((number) => read(number, region));
  return (other) => {
    if (other === phone) return true;
    // Parsing is slow, so only numbers that end alike are parsed.
    if (!other.endsWith(ending)) return false;
    const [a, b] = [readOnce(phone), readOnce(other)];
    return (
      a.identities.some((identity) => b.identities.includes(identity)) ||
      isNationalFormOf(a, b) ||
      isNationalFormOf(b, a)
    );
  };
};

/** One is the other but for a country or area code that it leaves out. */
export const isProbablySameNumber = (...phones) => {
  const [short, long] = phones
    .map(withoutPrefix)
    .sort((a, b) => a.length - b.length);
  return short.length >= SHORTEST_FULL_NUMBER && long.endsWith(short);
};

/** The contacts that have this number, in whichever form. */
export const contactsWithNumber = (contacts, phone, region) => {
  const isSame = sameNumberAs(phone, region);
  return contacts.filter((contact) => isSame(contact.phone));
};
