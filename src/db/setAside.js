// Text that could not be understood is kept under side keys, by key.
import { differenceBy } from 'es-toolkit/array/differenceBy';
import { mapValues } from 'es-toolkit/object/mapValues';
import { pickBy } from 'es-toolkit/object/pickBy';
import { SHORTEST_FULL_NUMBER } from '../config/limits';
import { mendedContactsIn } from './decode';

// The end of a number is the same in its national and its + form.
const tracesOf = ({ id, name, phone }) => [
  id,
  JSON.stringify(name).slice(1, -1),
  phone.slice(-SHORTEST_FULL_NUMBER),
];

// The text need not parse, so it is cut wherever a record starts.
const cutOut = (text, traces) =>
  text
    .split(/(?=\{"id":)/)
    .filter((piece) => !traces.some((trace) => piece.includes(trace)))
    .join('');

const idOf = ({ id }) => id;

// A text goes with its last record.
const cutEach = (texts, tracesIn) =>
  pickBy(
    mapValues(texts, (text) => cutOut(text, tracesIn(text))),
    (text, key) => text === texts[key] || text.length > 1,
  );

/** Without any record that mentions a contact deleted since `before`. */
export const withoutDeleted = (texts, before, contacts) => {
  // Most phones have no side key, and are spared a pass over all contacts.
  if (Object.keys(texts).length === 0) return texts;
  const traces = differenceBy(before, contacts, idOf).flatMap(tracesOf);
  return cutEach(texts, () => traces);
};

/** Without the copies of mended contacts that version 1.0 left at Delete. */
export const withoutOrphans = (texts, contacts) =>
  cutEach(texts, (text) =>
    differenceBy(mendedContactsIn(text), contacts, idOf).map(idOf),
  );
