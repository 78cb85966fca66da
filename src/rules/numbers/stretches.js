// The stretches of neighbouring digit groups that could each be one number.
import { range } from 'es-toolkit/math/range';
import { areValid } from './plans';
import { bareOf } from './run';

// Only a space or a slash parts two pieces of a run: 415-555-0143 is one.
const PIECE = /\(?(?:\+\D*)?\d(?:[^\s/]*\d)?/g;
const MOST_PIECES = 8;
// Only a prefix for calling abroad makes more than 13 digits.
const MAY_BE_A_NUMBER = /^(?:\+\d\d|0[01]\d{0,3}|810)?\d{5,13}$/;
// Three lone digits in a row are someone counting.
const COUNTING = /\b\d \d \d\b/;

/** Where the second of two valid numbers starts, if they are run together. */
export const jointIn = (piece, region) =>
  range(7, piece.length - 6).find((at) =>
    areValid([piece.slice(0, at), piece.slice(at)].map(bareOf), region),
  );

/** Where a piece starts and ends, as two if it has a joint. */
const spansOf = ({ 0: piece, index: from }, region) => {
  const whole = { from, to: from + piece.length };
  const fitsTwo = piece.length >= 17 && piece.length <= 36;
  if (!fitsTwo || areValid([bareOf(piece)], region)) return [whole];
  const joint = jointIn(piece, region);
  const left = { from, to: from + joint };
  return joint ? [left, { ...whole, from: left.to }] : [whole];
};

/** For a match of RUN. Each has the `left` and `right` of the run beside it. */
export const stretchesOf = ({ 0: run, index }, region) => {
  const spans = [...run.matchAll(PIECE)].flatMap((it) => spansOf(it, region));
  return spans.flatMap(({ from }, at) =>
    spans.slice(at, at + MOST_PIECES).flatMap(({ to }) => {
      const written = run.slice(from, to);
      const [start, end, bare] = [index + from, index + to, bareOf(written)];
      if (!MAY_BE_A_NUMBER.test(bare) || COUNTING.test(written)) return [];
      const left = run.slice(Math.max(0, from - 16), from);
      return { start, end, written, bare, left, right: run.slice(to, to + 8) };
    }),
  );
};
