// Tells what was pasted into Name from what the field held before.
import { offersIn } from '../../rules/numbers/offers';

/** The `head` and `tail` that `before` falls into, if `after` only adds to it. */
const partsAround = (before, after) => {
  let at = 0;
  while (at < before.length && before[at] === after[at]) at += 1;
  return { head: before.slice(0, at), tail: before.slice(at) };
};

/** The text between a paste's `head` and `tail`, or all of it if there was no paste. */
export const pastedIn = (text, { head = '', tail = '' } = {}) =>
  text.startsWith(head) && text.endsWith(tail)
    ? text.slice(head.length, text.length - tail.length)
    : '';

/**
 * A paste is one change that adds a whole number. The `earlier` one lasts for as
 * long as the text around it stays, and it holds a number.
 */
export const pasteAfter = (earlier, before, after, region) =>
  [earlier, partsAround(before, after)].find(
    (paste) => paste && offersIn(pastedIn(after, paste), region).length > 0,
  );
