const DIGIT = /\p{Nd}/u;
const OTHER_SCRIPT_DIGITS = /(?![0-9])\p{Nd}/gu;

// Unicode lays out each script's digits as a run of ten, from zero.
const digitValue = (digit) => {
  const code = digit.codePointAt(0);
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return String((code - zero) % 10);
};

export const toLatinDigits = (text) =>
  text.replace(OTHER_SCRIPT_DIGITS, digitValue);

/** Undoes what keyboards and clipboards do to a number or a query. */
export const cleanTyped = (text) =>
  toLatinDigits(text.normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(/^tel:\/*(.*)$/i, (_, link) =>
      link.replace(/%20/g, ' ').replace(/%2B/gi, '+').trim(),
    );
