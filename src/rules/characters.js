// Hermes can be built without \p{…}, so only a literal may hold one: Babel spells
// it out as ranges. That takes 14 kB for the letters, hence they are shared.
export const LETTER = /\p{L}/u;
export const MARK = /\p{M}/u;

/** A template tag that makes a regular expression of others, and of their text. */
export const pattern =
  (flags = '') =>
  (strings, ...parts) =>
    new RegExp(
      String.raw(strings, ...parts.map((part) => `(?:${part.source ?? part})`)),
      // Spelled out, the ranges are for an expression without the u flag.
      flags + LETTER.flags,
    );

/** A Latin, Greek or Cyrillic letter. Other scripts may put no space after a word. */
export const CASED_LETTER = /[A-Za-zÀ-ÖØ-öø-ɏͰ-ԯḀ-ỿ]/;

const CASED = CASED_LETTER.source;
const NOT_INSIDE_A_WORD = `(?!(?<=${CASED})${CASED})`;

/**
 * The text of a pattern for any whole word of a list. In a word, _ stands for a
 * space and * for any further letters.
 */
export const anyWord = (list) => {
  const words = list
    .replace(/\s+/g, '|')
    .replaceAll('_', '\\s')
    .replaceAll('*', `${CASED}{0,20}`);
  return `${NOT_INSIDE_A_WORD}(?:${words})${NOT_INSIDE_A_WORD}`;
};
