// Messages that hold one number or none among other digits, and how well a
// finder does on them.
import fc from 'fast-check';
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { offersIn } from '../../src/rules/numbers/offers';
import { doubtAbout } from '../../src/rules/numbers/format';
import { readPhone } from '../../src/rules/numbers/readPhone';
import { toLatinDigits } from '../../src/rules/typedText';
import { ANYWHERE, CHAT_STAMPS, COUNTRIES } from './messageCountries';
import { MORE_COUNTRIES, MORE_FROM_ANYWHERE } from './moreCountries';

const KINDS = ['home', 'home', 'plus', 'foreign', 'none'];
const JOINTS = ['\n', '\n', ' ', '. ', ', ', ' - '];

const bareOf = (text) => toLatinDigits(text).replace(/[^\d+]/g, '');

const createWriter = (draw) => {
  const between = (min, max) => draw(fc.integer, { min, max });
  const pick = (list) => list[between(0, list.length - 1)];
  const twoDigits = (max) => String(between(1, max)).padStart(2, '0');
  const placeholders = {
    '#': () => between(0, 9),
    '!': () => between(1, 9),
    '%': () => between(2, 9),
    '{d}': () => twoDigits(28),
    '{m}': () => twoDigits(12),
  };
  // A # before ! or 0, as in "Order #!##", is the sign itself.
  const write = (choices) =>
    pick(choices.split('|')).replace(/#(?![!0])|[!%]|\{.\}/g, (mark) =>
      placeholders[mark](),
    );
  return { between, pick, write };
};

const writeNumber = ({ pick, write }, kind, country) => {
  const national = write(country.numbers);
  if (kind !== 'plus') return pick([national, national, bareOf(national)]);
  const parsed = parsePhoneNumberFromString(national, country.region);
  const spaced = parsed.formatInternational();
  return pick([spaced, spaced, spaced.replaceAll(' ', '-'), parsed.number]);
};

/** An arbitrary { text, region, kind, phone }. Half have lost their line breaks. */
const messagesFrom = (countries, anywhere) => {
  const all = Object.entries(countries).map(([region, parts]) => ({
    region,
    ...parts,
  }));
  return fc.noBias(fc.gen()).map((draw) => {
    const writer = createWriter(draw);
    const { between, pick, write } = writer;
    const [kind, home] = [pick(KINDS), pick(all)];
    const from = {
      plus: pick(all),
      foreign: pick(all.filter((country) => country !== home)),
    };
    const country = from[kind] ?? home;
    const parts = Array.from({ length: between(1, 3) }, () =>
      write(pick([country.others, country.others, country.others, anywhere])),
    );
    const number = kind === 'none' ? '' : writeNumber(writer, kind, country);
    const lead = write(country.leads).replace('<>', number);
    if (number) parts.splice(between(0, parts.length), 0, lead);
    const stamp = between(0, 5) === 0 ? `${write(CHAT_STAMPS)} ` : '';
    const text = stamp + parts.reduce((a, b) => a + pick(JOINTS) + b);
    return {
      text: pick([text, text.replaceAll('\n', ' ')]),
      region: home.region,
      kind,
      phone: bareOf(number),
    };
  });
};

export const MESSAGE_SETS = {
  first: messagesFrom(COUNTRIES, ANYWHERE),
  second: messagesFrom(MORE_COUNTRIES, MORE_FROM_ANYWHERE),
};

export const sampleMessages = (set, seed, numRuns) =>
  fc.sample(set, { seed, numRuns });

export const offeredPhones = ({ text, region }) =>
  offersIn(text, region).map(({ phone }) => phone);

/** Whether the number field would store another number, with no hint. */
export const savedWrongSilently = ({ text, region, phone }) => {
  const stored = readPhone(text, region).phone;
  return Boolean(stored) && stored !== phone && !doubtAbout(stored, region);
};

/** The shares of the messages in which `find` does well, or badly. */
export const ratesOf = (messages, find) => {
  const results = messages.map((message) => ({
    kind: message.kind,
    right: find(message).map((offer) => bareOf(offer) === message.phone),
  }));
  const share = (kinds, holds) => {
    const some = results.filter(({ kind }) => kinds.includes(kind));
    return some.filter(({ right }) => holds(right)).length / some.length;
  };
  return {
    first: share(['home', 'plus'], (right) => right[0]),
    wrong: share(['home', 'plus', 'none'], (right) => right.includes(false)),
    foreignFirst: share(['foreign'], (right) => right[0]),
  };
};
