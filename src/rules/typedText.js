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

// The joiners stay inside words and emoji, whose spelling needs them.
const INVISIBLE =
  /(?![\u200C\u200D])\p{Cf}|(?<=^|[ -~])[\u200C\u200D]+|(?<=\d)\uFE0F?\u20E3/gu;

const DIALLING_LINK =
  /\b(?:tel|sms|smsto|callto):\/*(?=[+%(\d])([^\s?&]+)(?:[?&]\S*)?/gi;
// These always hold the country code, and mostly leave out the +.
const CHAT_LINK =
  /(?:https?:\/\/)?(?:\bwa\.me\/|\bt\.me\/(?=\+\d+\b)|(?:\b\w+\.whatsapp\.com\/|whatsapp:\/\/)send\/?\?phone=)(?:\+|%2B)?(\d+)(?:[/?&]\S*)?/gi;

// Not signs such as ², ① and ™, which would become digits or letters. In parts,
// since sorting a long pile of accents takes quadratic time.
const TO_NORMALISE = /[^\p{No}\p{So}]{1,250}/gu;

const unescapeAscii = (link) =>
  link.replace(/%[2-7][\da-f]/gi, decodeURIComponent);

/** Undoes what keyboards, clipboards and links do to a number or a query. */
export const cleanTyped = (text) =>
  toLatinDigits(text.replace(TO_NORMALISE, (part) => part.normalize('NFKC')))
    .replace(INVISIBLE, '')
    .replaceAll('\uFFFC', ' ')
    .replace(/➕\uFE0F?/g, '+')
    .replace(DIALLING_LINK, (_, number) => unescapeAscii(number))
    .replace(CHAT_LINK, '+$1')
    .trim();
