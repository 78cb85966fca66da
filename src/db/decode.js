// Turns stored text into data, saving every record that can be saved.
import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';
import { Refusal } from '../rules/Refusal';
import {
  emptyData,
  FORMAT_VERSION,
  LIST_KEYS,
  partKey,
  SHAPES,
} from './format';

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

const decodeRecords = (key, text, list, shape, damage) => {
  if (!Array.isArray(list)) {
    damage.push({ key, text });
    return { records: [], intact: false };
  }
  if (list.every((record) => fits(record, shape))) {
    return { records: list, intact: true };
  }
  const mended = list.map((record) => mend(record, shape));
  const bad = list.filter(
    (record, index) => !mended[index] || hasWrongValue(record, shape),
  );
  if (bad.length > 0) damage.push({ key, text: JSON.stringify(bad) });
  return { records: mended.filter(Boolean), intact: false };
};

const storedPartKeys = (key, values) =>
  Object.keys(values)
    .filter((each) => each.startsWith(`${key}.`) && values[each] !== '[]')
    .map((each) => Number(each.slice(key.length + 1)))
    .sort((a, b) => a - b)
    .map((index) => partKey(key, index));

const decodeList = (key, values, damage) => {
  const text = values[key];
  const value = parse(text);
  if (Array.isArray(value)) {
    return decodeRecords(key, text, value, SHAPES[key], damage);
  }

  // Parts are found by their keys, so a broken count does not cost them.
  const keys = storedPartKeys(key, values);
  const complete =
    keys.length === value?.parts &&
    keys.at(-1) === partKey(key, keys.length - 1);
  if (!complete && (text !== undefined || keys.length > 0)) {
    damage.push({ key, text: text ?? '' });
  }
  const parts = keys.map((each) => ({
    ...decodeRecords(
      each,
      values[each],
      parse(values[each]),
      SHAPES[key],
      damage,
    ),
    length: values[each].length,
  }));
  return {
    records: [].concat(...parts.map(({ records }) => records)),
    intact: complete && parts.every(({ intact }) => intact),
    parts,
  };
};

const decodeSettings = (text, damage) => {
  const value = parse(text);
  if (!isPlainObject(value)) {
    if (text !== undefined) damage.push({ key: 'settings', text });
    return { settings: emptyData().settings, intact: false };
  }
  const { formatVersion, ...stored } = value;
  if (formatVersion > FORMAT_VERSION) throw new Refusal('newer-format');
  if (hasWrongValue(stored, SHAPES.settings)) {
    damage.push({ key: 'settings', text });
  }
  return {
    settings: mend(stored, SHAPES.settings),
    intact: formatVersion === FORMAT_VERSION && fits(stored, SHAPES.settings),
  };
};

/**
 * Returns the data, the `damage` to keep under side keys, and `onDisk`: for
 * each key that needs no rewrite, the value and parts that storage holds.
 */
export const decode = (values) => {
  const damage = [];
  const data = emptyData();
  const onDisk = {};

  const { settings, intact } = decodeSettings(values.settings, damage);
  if (intact) onDisk.settings = { value: settings };

  for (const key of LIST_KEYS) {
    const list = decodeList(key, values, damage);
    data[key] = list.records;
    if (list.intact) onDisk[key] = { value: list.records, parts: list.parts };
  }

  // Labels are fixed, so whatever else is found there is simply reseeded.
  if (values.labels === JSON.stringify(data.labels)) {
    onDisk.labels = { value: data.labels };
  } else if (values.labels !== undefined && !parse(values.labels)) {
    damage.push({ key: 'labels', text: values.labels });
  }

  data.settings =
    damage.length > 0 ? { ...settings, unseenDamage: true } : settings;
  return { data, damage, onDisk };
};
