// Turns pasted or searched text into what the form starts with.
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { upperFirst } from 'es-toolkit/string/upperFirst';
import { FIELD_CAPACITY } from '../../config/limits';
import { LETTER } from '../characters';
import { readName } from '../names';
import { cleanTyped } from '../typedText';
import { findNumbers } from './findNumbers';
import { DEVICE, FAX, MOBILE, PLACE } from './cueWords';
import { blankCertain, EXTENSION } from './otherDigits';
import { readPhone } from './readPhone';
import { withLoneNames } from './loneNames';

const JOINT = String.raw`[\s:;,./|·•<>"“”«»–—☎\uFE0F-]|📞|📱|📲`;
// What belongs to a number before it, as "my cell is (", and after: ") x12 (cell)".
const LEAD = new RegExp(
  `(?:(?:(${PLACE})|(?:${JOINT}){0,8}(${DEVICE}))(?: number| no)?( is| at| on)?)?(?:${JOINT}|[(#]){0,8}$`,
  'i',
);
const TRAIL = new RegExp(
  `^\\)?(?:${EXTENSION})?(?: \\(?(${PLACE}|${DEVICE})(?:\\)|(?=[,;]|\\.?$)))?(?:${JOINT})*`,
  'i',
);
const IS_FAX = new RegExp(FAX, 'i');
const IS_MOBILE = new RegExp(MOBILE, 'i');

// A full field may have cut its last number short.
const wholePart = (typed) =>
  typed.length < FIELD_CAPACITY
    ? typed
    : typed.slice(0, FIELD_CAPACITY).replace(/[\d\s()+./-]{1,40}$/, '');

// A place may end a name, as in "Front desk".
const readLead = (lead) => {
  const { index, 1: place = '', 2: device, 3: verb } = LEAD.exec(lead);
  return { words: lead.slice(0, index) + place, tag: device ?? place, verb };
};

/** Each number with its tag and extension, and the words `before` and `after` it. */
const readAround = (text, region) => {
  let from = 0;
  return findNumbers(text, region).map((number, at, all) => {
    const lead = text.slice(from, number.start);
    const trail = text.slice(number.end, all[at + 1]?.start);
    const { words: before, tag: tagBefore, verb } = readLead(lead);
    const [own, extension, tagAfter] = TRAIL.exec(trail);
    const { words: after } = readLead(trail.slice(own.length));
    const tag = upperFirst(tagAfter ?? tagBefore) || undefined;
    from = number.end + own.length;
    return { ...number, tag, extension, before, after, verb };
  });
};

const RANKS = [
  // A mobile comes first and a fax last. The colon makes a word of "M" and "F".
  ({ tag = '' }) => IS_FAX.test(`${tag}:`) - IS_MOBILE.test(`${tag}:`),
  ({ isDoubtful, isSure }) => (isDoubtful ? 1 : -isSure),
  ({ score }) => -score,
];

/**
 * The numbers to offer, the best first: the `phone` to store, how it is `written`,
 * its `tag`, the `extension` that it leaves out, and its `name` or ''.
 */
export const offersIn = (typed, region) => {
  // In +0044 the owner has written the same thing twice.
  const text = cleanTyped(wholePart(typed)).replace(/\+ ?00 ?/g, '+');
  const numbers = sortBy(withLoneNames(readAround(text, region)), RANKS);
  if (numbers.length === 0) return [];
  // What the number field would save leads, unless a date is joined to it.
  const alone = readPhone(text, region);
  const offers = [
    { ...numbers[0], phone: blankCertain(text) === text && alone.phone },
    ...numbers.flatMap((it) => [it, { ...it, phone: it.whole }]),
    { ...numbers[0], phone: alone.whole },
  ].filter(({ phone }) => phone);
  return uniqBy(offers, ({ phone }) => phone).map((it) => {
    // Without the words around it, odd spacing may read differently.
    const readsAlike = readPhone(it.written, region).phone === it.phone;
    return readsAlike ? it : { ...it, written: it.phone };
  });
};

/** What Quick add starts with, for a query that found nobody. */
export const prefillFrom = (query, region) => {
  const text = cleanTyped(query);
  if (/\d/.test(text) && !LETTER.test(text)) return { name: '', phone: text };
  const [offer, second] = offersIn(query, region);
  // With several numbers, the form offers each.
  if (!offer || second) return { name: query.trim(), phone: '' };
  const { before, after, written, extension } = offer;
  const words = `${before} ${after}`.trim();
  // The owner chose the words, unless they are someone's message.
  const isName = LETTER.test(words) && !/[!?。:\n]|[a-z]{4}\.\s/.test(words);
  return {
    name: (isName && readName(words).name) || '',
    // The form then says that the extension would be left out.
    phone: extension ? `${written} x${extension}` : written,
  };
};
