// Hermes can be built without \p{…}, so only a literal may hold one: Babel spells
// it out as ranges. That takes 14 kB for the letters, hence they are shared.
export const LETTER = /\p{L}/u;
export const MARK = /\p{M}/u;
export const CAPITAL = /\p{Lu}/u;
export const SMALL_LETTER = /\p{Ll}/u;
export const CASELESS_LETTER = /\p{Lo}/u;

/** A template tag that makes a regular expression of others, and of their text. */
export const pattern =
  (flags = '') =>
  (strings, ...parts) =>
    new RegExp(
      String.raw(strings, ...parts.map((part) => `(?:${part.source ?? part})`)),
      // Spelled out, the ranges are for an expression without the u flag.
      flags + LETTER.flags,
    );
