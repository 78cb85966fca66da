// Text that could not be understood is set aside under side keys. Deleting a
// contact has to reach its records there too.
import { differenceBy } from 'es-toolkit/array/differenceBy';
import { mapValues } from 'es-toolkit/object/mapValues';
import { pickBy } from 'es-toolkit/object/pickBy';
import { sameNumberAs } from '../rules/numbers/numberForms';

// The text need not parse, so it is read with patterns.
const RECORD_START = /(?=\{"\w)/;
const ID = /"(?:id|contactId)":"([^"]+)(?:"|$)/g;
const NUMBER = /"phone":"(\+?\d+)"|(\+?\d{7,})/g;

const captured = (text, pattern) =>
  [...text.matchAll(pattern)].map((match) => match[1] ?? match[2]);

// A contact that was lost and typed in again has a new id, but the same number.
const belongsTo = (record, { id, phone }) =>
  captured(record, ID).includes(id) ||
  captured(record, NUMBER).some(sameNumberAs(phone));

const cutOut = (text, deleted) =>
  text
    .split(RECORD_START)
    .filter((record) => !deleted.some((contact) => belongsTo(record, contact)))
    .join('');

/** The `texts` without the records of contacts deleted since `before`. */
export const withoutDeleted = (texts, before, contacts) => {
  // Most phones have no side key, and are spared a pass over all contacts.
  if (Object.keys(texts).length === 0) return texts;
  const deleted = differenceBy(before, contacts, ({ id }) => id);
  return pickBy(
    mapValues(texts, (text) => cutOut(text, deleted)),
    // A text goes with its last record, which leaves only a bracket.
    (text, key) => text === texts[key] || text.length > 1,
  );
};
