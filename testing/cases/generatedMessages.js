// Messages that hold up to two numbers among other digits, and how well a
// finder does on them.
import fc from 'fast-check';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { toLatinDigits } from '../../src/rules/typedText';
import {
  ANYWHERE,
  CHAT_STAMPS,
  CODED_LEADS,
  COUNTRIES,
} from './messageCountries';
import {
  MORE_CODED_LEADS,
  MORE_COUNTRIES,
  MORE_FROM_ANYWHERE,
} from './moreCountries';

// The form of each number in a kind of message. In `coded`, the word before the
// number can also name a code.
const KINDS = [
  ['home', 'home'],
  ['home', 'home'],
  ['plus', 'plus'],
  ['foreign', 'foreign'],
  ['none'],
  ['two', 'home|plus', 'foreign'],
  ['coded', 'home|plus|foreign'],
];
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

const writeNumber = ({ pick, write }, form, country) => {
  const national = write(country.numbers);
  if (form !== 'plus') return pick([national, national, bareOf(national)]);
  const parsed = parsePhoneNumberFromString(national, country.region);
  const spaced = parsed.formatInternational();
  return pick([spaced, spaced, spaced.replaceAll(' ', '-'), parsed.number]);
};

/** An arbitrary { text, region, kind, phones }. Half have lost their line breaks. */
const messagesFrom = (countries, anywhere, codedLeads) => {
  const all = Object.entries(countries).map(([region, parts]) => ({
    region,
    ...parts,
  }));
  return fc.noBias(fc.gen()).map((draw) => {
    const writer = createWriter(draw);
    const { between, pick, write } = writer;
    const [[kind, ...forms], home] = [pick(KINDS), pick(all)];
    const from = {
      home: [home],
      plus: all,
      foreign: all.filter((country) => country !== home),
    };
    const people = forms.map(write).map((form) => {
      const country = pick(from[form]);
      return { country, number: writeNumber(writer, form, country) };
    });
    const { others } = people[0]?.country ?? home;
    const parts = Array.from({ length: between(1, 3) }, () =>
      write(pick([others, others, others, anywhere])),
    );
    for (const { country, number } of people) {
      const lead = write(kind === 'coded' ? codedLeads : country.leads);
      parts.splice(between(0, parts.length), 0, lead.replace('<>', number));
    }
    const stamp = between(0, 5) === 0 ? `${write(CHAT_STAMPS)} ` : '';
    const text = stamp + parts.reduce((a, b) => a + pick(JOINTS) + b);
    return {
      text: pick([text, text.replaceAll('\n', ' ')]),
      region: home.region,
      kind,
      phones: people.map(({ number }) => bareOf(number)),
    };
  });
};

export const MESSAGE_SETS = {
  first: messagesFrom(COUNTRIES, ANYWHERE, CODED_LEADS),
  second: messagesFrom(MORE_COUNTRIES, MORE_FROM_ANYWHERE, MORE_CODED_LEADS),
};

export const sampleMessages = (set, seed, numRuns) =>
  fc.sample(set, { seed, numRuns });

const WITH_A_NUMBER = ['home', 'plus', 'foreign', 'two', 'coded'];

/** The shares of the messages in which `find(text, region)` does well, or badly. */
export const ratesOf = (messages, find) => {
  const results = messages.map(({ text, region, kind, phones }) => {
    const offers = find(text, region).map(({ phone }) => bareOf(phone));
    const spares = offers.filter((offer) => !phones.includes(offer));
    return {
      kind,
      first: phones.includes(offers[0]),
      complete: phones.every((phone) => offers.includes(phone)),
      spare: spares.length > 0,
      cutOff: spares.some((part) => phones.some((it) => it.includes(part))),
    };
  });
  const share = (kinds, outcome) => {
    const some = results.filter(({ kind }) => kinds.includes(kind));
    return some.filter((result) => result[outcome]).length / some.length;
  };
  return {
    complete: share(WITH_A_NUMBER, 'complete'),
    cutOff: share(WITH_A_NUMBER, 'cutOff'),
    first: share(['home', 'plus'], 'first'),
    foreignFirst: share(['foreign'], 'first'),
    spare: share(WITH_A_NUMBER, 'spare'),
  };
};
