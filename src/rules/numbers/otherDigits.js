// Digits that are something other than a phone number, as the text of patterns.
import { anyWord } from '../characters';

const { raw } = String;

const EXT = anyWord(
  `x extn? extensi[oó]n poste ramal anexo durchwahl доб 内線 转`,
);
/** What follows a number in "x12", ",12" and "(12)". It captures the digits. */
export const EXTENSION = raw`(?:[\s,;(]{0,3}${EXT}[\s.:=#]{0,3}|[,;]{1,3}(?!\d+[ /(-]{1,3}\d)| ?\((?=\d+\)(?![ -]?\d)))(\d{1,6})(?![.-]?\d)[#)]?`;

// Not in the middle of a number, as 12.12.20 is in 06.12.12.20.27.
const apart = (source) => raw`(?<![\d+]|\d[./-])(?:${source})(?![./-]?\d)`;
const DAY = raw`(?:[0-2]?\d|3[01])`;
const YEAR = raw`(?:19|20)\d\d`;
const HOUR = raw`[0-2]?\d\.[03]0`;
const CURRENCY = '[$€£¥₹₩₽₺円]';
const ROOM =
  anyWord(`apt apartment apto flat unit suite ste room rm floor gate box
  zimmer chambre piso sala kamer кв`);
const UNIT =
  anyWord(`eur* usd dollars? kr chf zł руб* % [ap][.]?m h hrs? hours? min*
  days? nights? km uhr uur std stunden heures horas ore timer pe[or][ps]*`);

// An IBAN's length tells its last digits from the start of a number after it.
const IBAN_LENGTHS = {
  15: 'NO',
  16: 'BE',
  18: 'DK|FI|NL',
  19: 'SI',
  20: 'AT|EE|LT|LU',
  21: 'CH|HR|LI|LV',
  22: 'BG|DE|GB|IE|RS',
  23: 'AE|IL',
  24: 'CZ|ES|PK|RO|SA|SE|SK',
  25: 'PT',
  26: 'IS|TR',
  27: 'FR|GR|IT|MC',
  28: 'CY|HU|PL',
  29: 'BR|EG|UA',
};
// However it is grouped. After the bank's code it holds no word.
const KNOWN_IBANS = Object.entries(IBAN_LENGTHS).map(
  ([length, codes]) =>
    raw`\b(?:${codes})\d\d ?[A-Z\d]{4}(?: ?(?![A-Z]{3})[A-Z\d]){${length - 8}}\b`,
);

const blanking = (kinds) => {
  const any = new RegExp(Object.values(kinds).join('|'), 'gi');
  return (text) => text.replace(any, ({ length }) => '|'.repeat(length));
};

/** Blanks what cannot be part of a number. Every character keeps its place. */
export const blankCertain = blanking({
  link: raw`\b(?:https?://|www\.)\S+|\b[\w.+-]{1,64}@\w\S*`, // www.x.example/12
  knownIban: KNOWN_IBANS.join('|'), // NL91 ABNA 0417 1643 00
  otherIban: raw`\b[A-Z]{2}\d\d(?: ?[A-Z]{4})?(?: ?[A-Z\d]\d{3}){2,7}(?: ?\d{1,3}(?![ .-]?\d))?\b`, // XK05 1212 0123 4567 8906
  price: raw`(?:${CURRENCY}|(?<!\d ?)${CURRENCY} )\d[\d.,]*`, // $1,250
  time: raw`\b\d\d?[:h]\d\d(?::\d\d)?(?!\d)|\b(?:GMT|UTC) ?[+-]\d+`, // 18h45, GMT+1
  date: apart(
    raw`${DAY}(?:[./-]${DAY}[./-]${YEAR}|/${DAY}/\d\d|\.${DAY}\.2\d)|${YEAR}[./-]${DAY}[./-]${DAY}`,
  ), // 31.12.2026, 1/6/27, 2027-01-12
  period: apart(raw`24/7|${HOUR} ?[–-] ?${HOUR}|${YEAR}[–-]${YEAR}`), // 9.00-17.30
  coordinate: apart(raw`(?:1[0-7]\d|[1-9]?\d)\.\d{4,7}`), // 52.520008
  routerAddress: apart(raw`(?:10|172|192)(?:\.[12]?\d?\d){3}`), // 10.20.130.254
  extension: raw`(?<=\d)${EXTENSION}`, // x12
  endOfLineOrListMark: raw`\n|\.(?=\s)|\)(?<!(?:\(|\b0)[\d +-]{1,7}\))`, // "7. ", "1)"
});

/** Blanks what is probably no part of a number, but may be one end of it. */
export const blankLikely = blanking({
  room: raw`${ROOM}[\s.#]{1,3}\d{1,4}(?![.-]?\d)`, // Apt. 7
  amount: raw`(?<![\d.,-])\d{1,4}(?:[.,-]\d{1,3}){0,4} ?(?=${UNIT}|${CURRENCY}(?!\d))`, // 24 hours, 1.250,50€
  account: raw`\b\d{4}(?: \d{4}){3,}\b`, // 4111 1111 1111 1111
  dayOrHours: apart(raw`${DAY}[/-]${DAY}|[01]\d[03]0 ?[–-] ?[12]\d[03]0`), // 8/4, 0900-1700
});

/** A whole stretch that reads as a sum (1 250 000), a day (20270112) or a postcode (1100-148). */
export const LOOKALIKE =
  /^(?:[1-9]\d{0,2}(?:[ .]\d{3})+(?<=000|^\d\d?\..{7})|20[23]\d[01]\d[0-3]\d|\d\d? \d\d? 20[23]\d|(?:\d{4,5}|\d+ \d\d)-\d{3}|[0-8]\d{4}-\d{4})$/;

/** The start of a number that goes on in letters: 1-800-555-PIPE, 0800 123 TAXI. */
export const SPELLED = /^(?:\+?1|0)(?:\D*\d){0,7}(?:[.-][A-Za-z]| [A-Z]{2})/;
