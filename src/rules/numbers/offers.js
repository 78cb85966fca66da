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
import { EXTENSION } from './otherDigits';
import { readPhone } from './readPhone';
import { sureNames } from './loneNames';

const JOINT = String.raw`[\s:;,./|·•<>"“”«»–—☎\uFE0F-]|📞|📱|📲`;
// What belongs to a number before it, as "my cell is (", and after: ") x12 (cell)".
const LEAD = new RegExp(
  `(?:(?:(${PLACE})|(?:${JOINT}){0,8}(${DEVICE}))(?: (?:number|no|is|at|on)){0,2})?(?:${JOINT}|[(#]){0,8}$`,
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
  const { index, 1: place = '', 2: device } = LEAD.exec(lead);
  return { words: lead.slice(0, index) + place, tag: device ?? place };
};

/** Each number with its tag and extension, and the words `before` and `after` it. */
const readAround = (text, region) => {
  let from = 0;
  return findNumbers(text, region).map((number, at, all) => {
    const lead = text.slice(from, number.start);
    const trail = text.slice(number.end, all[at + 1]?.start);
    const { words: before, tag: tagBefore } = readLead(lead);
    const [own, extension, tagAfter] = TRAIL.exec(trail);
    const { words: after } = readLead(trail.slice(own.length));
    const tag = upperFirst(tagAfter ?? tagBefore) || undefined;
    from = number.end + own.length;
    return { ...number, tag, extension, lead, before, after };
  });
};

const rankedOffers = (typed, region) => {
  // In +0044 the owner has written the same thing twice.
  const text = cleanTyped(wholePart(typed)).replace(/\+ ?00 ?/g, '+');
  const numbers = readAround(text, region);
  const names = sureNames(text, numbers);
  const offers = numbers.map((it, at) => {
    // Without the words around it, odd spacing may read differently.
    const readsAlike = readPhone(it.written, region).phone === it.phone;
    return {
      ...it,
      name: names[at],
      written: readsAlike ? it.written : it.phone,
    };
  });
  // A mobile comes first and a fax last. The colon makes a word of "M" and "F".
  const rankOfTag = ({ tag = '' }) =>
    IS_FAX.test(`${tag}:`) - IS_MOBILE.test(`${tag}:`);
  return uniqBy(
    sortBy(offers, [rankOfTag, (it) => -it.score]),
    (it) => it.phone,
  );
};

/**
 * The numbers to offer, the best first: the `phone` to store, how it is `written`,
 * its `tag`, the `extension` that it leaves out, and its `name` or ''.
 */
export const offersIn = (typed, region) =>
  rankedOffers(typed, region).map(
    ({ phone, written, tag, extension, name }) => ({
      phone,
      written,
      tag,
      extension,
      name,
    }),
  );

/** What Quick add starts with, for a query that found nobody. */
export const prefillFrom = (query, region) => {
  const [offer, second] = rankedOffers(query, region);
  // With several numbers, the form offers each.
  if (!offer || second) {
    const text = cleanTyped(query);
    if (/\d/.test(text) && !LETTER.test(text)) return { name: '', phone: text };
    return { name: query.trim(), phone: '' };
  }
  const { name, before, after, written, extension } = offer;
  const words = `${before} ${after}`.trim();
  // The owner chose the words, unless they are someone's message.
  const isMessage =
    /[!?。:\n]|[a-z]{4}\.\s/.test(words) || !words.startsWith(name);
  return {
    name: (!isMessage && LETTER.test(words) && readName(words).name) || name,
    // The form then says that the extension would be left out.
    phone: extension ? `${written} x${extension}` : written,
  };
};
