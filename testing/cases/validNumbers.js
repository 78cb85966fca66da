// Valid numbers of every region, and the ways that people group them.
import fc from 'fast-check';
import {
  getCountries,
  getExampleNumber,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/max';
import examples from 'libphonenumber-js/mobile/examples';

export const MOBILES = getCountries().map((region) => ({
  region,
  number: getExampleNumber(region, examples),
}));

export const anyRegion = fc.constantFrom(...getCountries(), 'UN');

/** Its national, + and 00 forms. */
export const formsOf = (number) => {
  const abroad = number.formatInternational();
  return [number.formatNational(), abroad, abroad.replace('+', '00')];
};

/** What a field holds after each key. */
export const keyByKey = (text) =>
  [...text].map((_, at) => text.slice(0, at + 1));

// The less is kept of a region's mobile, the more kinds and lengths come up.
const redraw = ({ number }, digits, length) => {
  const { nationalNumber, countryCallingCode } = number;
  for (let kept = 0; kept < nationalNumber.length; kept += 1) {
    for (const size of [length, nationalNumber.length]) {
      const national = (nationalNumber.slice(0, kept) + digits).slice(0, size);
      const drawn = parsePhoneNumberFromString(
        `+${countryCallingCode}${national}`,
      );
      if (drawn?.isValid() && drawn.country === number.country) return drawn;
    }
  }
  return number;
};

/** An arbitrary { region, number }, with the number as the library parses it. */
export const validNumber = fc.noBias(
  fc
    .tuple(
      fc.constantFrom(...MOBILES),
      fc.stringMatching(/^\d{12}$/),
      fc.integer({ min: 6, max: 12 }),
    )
    .map(([mobile, ...drawn]) => ({
      region: mobile.region,
      number: redraw(mobile, ...drawn),
    })),
);

/** An arbitrary function that writes digits in groups of one to five. */
export const grouping = fc.noBias(
  fc
    .array(
      fc.tuple(
        fc.integer({ min: 1, max: 5 }),
        fc.constantFrom(' ', ' ', ' ', '-', '.', ' - '),
      ),
      { minLength: 20, maxLength: 20 },
    )
    .map((groups) => (digits) => {
      let at = 0;
      return groups
        .map(([size, gap]) => digits.slice(at, (at += size)) + gap)
        .join('')
        .replace(/\D+$/, '');
    }),
);
