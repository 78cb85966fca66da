// Turns stored text into data, saving every record that can be saved.
import { unionBy } from 'es-toolkit/array/unionBy';
import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';
import { Refusal } from '../rules/Refusal';
import {
  BLANK,
  emptyData,
  FORMAT_VERSION,
  isPartKey,
  LIST_KEYS,
  partKey,
  SHAPES,
} from './format';
import { inOneKey, inParts, noteText } from './parts';

const parse = (text) => {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
};

const fits = (record, shape) => {
  for (let index = 0; index < shape.length; index += 1) {
    if (!shape[index][1](record?.[shape[index][0]])) return false;
  }
  return true;
};

const mend = (record, shape) => {
  const mended = { ...record };
  for (const [field, holds, fallback] of shape) {
    if (holds(mended[field])) continue;
    if (fallback === undefined) return undefined;
    mended[field] = fallback;
  }
  return mended;
};

// A field that is only absent loses nothing by taking its fallback.
const hasWrongValue = (record, shape) =>
  shape.some(([field, holds]) => field in record && !holds(record[field]));

/** { records, intact }: `intact` if the text needs no rewrite. */
const decodeRecords = (key, text, damage, list = parse(text)) => {
  const shape = SHAPES[key.split('.')[0]];
  if (!Array.isArray(list)) {
    damage.push({ key, text });
    return { records: [] };
  }
  if (list.every((record) => fits(record, shape))) {
    noteText(list, text);
    return { records: list, intact: true };
  }
  const mended = list.map((record) => mend(record, shape));
  const bad = list.filter(
    (record, index) => !mended[index] || hasWrongValue(record, shape),
  );
  if (bad.length > 0) damage.push({ key, text: JSON.stringify(bad) });
  return { records: mended.filter(Boolean) };
};

const storedPartKeys = (key, values) =>
  Object.keys(values)
    .filter(
      (each) =>
        isPartKey(each) && each.startsWith(key) && values[each] !== BLANK,
    )
    .map((each) => Number(each.slice(key.length + 1)))
    .sort((a, b) => a - b)
    .map((index) => partKey(key, index));

/** The list's layout, or only { list } if its keys need a rewrite. */
const decodeList = (key, values, damage) => {
  const text = values[key];
  const head = parse(text);
  // Parts are found by their keys, so nothing in the list's key can cost them.
  const keys = storedPartKeys(key, values);
  if (keys.length === 0 && Array.isArray(head)) {
    const { records, intact } = decodeRecords(key, text, damage, head);
    return intact ? inOneKey(key, records, text) : { list: records };
  }

  const complete =
    keys.length === head?.parts &&
    keys.at(-1) === partKey(key, keys.length - 1);
  if (!complete && (text !== undefined || keys.length > 0)) {
    damage.push({ key, text: text ?? '' });
  }
  const decoded = keys.map((each) => decodeRecords(each, values[each], damage));
  const parts = decoded.map(({ records }) => records);
  const list = [].concat(...parts);
  if (complete && decoded.every(({ intact }) => intact)) {
    return inParts(key, list, parts);
  }
  if (!Array.isArray(head)) return { list };
  const inHead = head.map((record) => mend(record, SHAPES[key]));
  return { list: unionBy(inHead.filter(Boolean), list, ({ id }) => id) };
};

const decodeSettings = (text, damage) => {
  const value = parse(text);
  if (!isPlainObject(value)) {
    if (text !== undefined) damage.push({ key: 'settings', text });
    return emptyData().settings;
  }
  const { formatVersion, ...stored } = value;
  if (formatVersion > FORMAT_VERSION) throw new Refusal('newer-format');
  if (hasWrongValue(stored, SHAPES.settings)) {
    damage.push({ key: 'settings', text });
  }
  return mend(stored, SHAPES.settings);
};

/**
 * Returns the data, the `damage` to keep under side keys, and the `layouts` of
 * the lists that are intact, which a launch then need not write again.
 */
export const decode = (values) => {
  const damage = [];
  const data = emptyData();
  const layouts = {};

  const settings = decodeSettings(values.settings, damage);

  for (const key of LIST_KEYS) {
    const layout = decodeList(key, values, damage);
    data[key] = layout.list;
    if (layout.values) layouts[key] = layout;
  }

  // Labels are fixed, so whatever else is found there is simply reseeded.
  if (values.labels !== undefined && !parse(values.labels)) {
    damage.push({ key: 'labels', text: values.labels });
  }

  data.settings =
    damage.length > 0 ? { ...settings, unseenDamage: true } : settings;
  return { data, damage, layouts };
};
