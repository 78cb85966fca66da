// Splits pasted or searched text into a name and numbers.
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';
import { FIELD_CAPACITY } from '../../config/limits';
import { LETTER } from '../characters';
import { cleanTyped } from '../typedText';
import { findNumbers, holdsSeveral, liesApart } from './findNumbers';
import { nameBeside, NUMBER_MARK } from './nameBeside';

// A full field may have cut its last number short.
const wholePart = (typed) =>
  typed.length < FIELD_CAPACITY
    ? typed
    : typed.slice(0, FIELD_CAPACITY).replace(/[\d\s()+./-]{1,40}$/, '');

const markAll = (text, numbers) => {
  let marked = '';
  let from = 0;
  for (const { start, end } of sortBy(numbers, ['start'])) {
    if (start >= from) marked += text.slice(from, start) + NUMBER_MARK;
    from = Math.max(from, end);
  }
  return marked + text.slice(from);
};

/**
 * Each whole number in the text, the likeliest first: the `phone` to store, how
 * it is `written` there, and the `name` that goes with it.
 */
export const entriesIn = (typed, region) => {
  const text = cleanTyped(wholePart(typed)).replaceAll(NUMBER_MARK, '');
  const numbers = findNumbers(text, region);
  return uniq(numbers.map(({ phone }) => phone)).map((phone) => {
    const own = numbers.find((number) => number.phone === phone);
    const others = numbers.filter((number) => liesApart(number, own));
    const marked = markAll(text, [own, ...others]);
    const place = others.filter(({ start }) => start < own.start).length;
    return {
      ...own,
      written: text.slice(own.start, own.end).replace(/^\((?!.*\))/, ''),
      name: nameBeside(marked, place),
    };
  });
};

/** What Quick add starts with, for a query that found nobody. */
export const draftFrom = (query, region) => {
  const text = cleanTyped(query);
  const entries = entriesIn(query, region);
  if (entries.length > 0 && !holdsSeveral(entries)) {
    return { name: entries[0].name, phone: entries[0].written };
  }
  // With several numbers, the form offers each.
  return LETTER.test(text) || !/\d/.test(text)
    ? { name: query.trim(), phone: '' }
    : { name: '', phone: text };
};
