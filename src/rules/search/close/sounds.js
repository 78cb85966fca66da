// Brings any script to Latin letters, and Latin spellings of one sound to one.
import anyAscii from 'any-ascii';
import { CASELESS_LETTER, LETTER, MARK } from '../../characters';
import { withoutSpaces } from '../fold';

const romaniseCharacter = (character) => {
  if (/\p{Cf}/u.test(character)) return '';
  if (!LETTER.test(character) && !MARK.test(character)) return ' ';
  const latin = anyAscii(character);
  const letters = latin.replace(/[^a-z]/gi, '').toLowerCase();
  if (!CASELESS_LETTER.test(character)) return letters;
  // An Arabic or Hebrew letter that carries a vowel comes as a quote.
  if (/^['`]$/.test(latin)) return 'a';
  // A Chinese or Korean syllable comes capitalised, and is a word of its own.
  return /^[A-Z]/.test(latin) ? ` ${letters} ` : letters;
};

// By character code, as this runs for every foreign letter in the list.
const romanised = [];
const romaniseRun = (run) => {
  let latin = '';
  for (let at = 0; at < run.length; at += 1) {
    const code = run.codePointAt(at);
    latin += romanised[code] ??= romaniseCharacter(String.fromCodePoint(code));
    if (code > 0xffff) at += 1;
  }
  return latin;
};

/** Small Latin letters and spaces, line by line. */
export const romanise = (lines) =>
  lines
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^ a-z\uFFFF]+/g, romaniseRun);

/** A word of the query, romanised as one word. */
export const latinOf = ({ typed }) => withoutSpaces(romanise(typed));

export const replacer = (list) => {
  const pairs = list.split(' ').map((pair) => pair.split('>'));
  return (text) =>
    pairs.reduce((result, [from, to]) => result.replaceAll(from, to), text);
};

const respell = replacer(
  'ph>f th>t c>k q>k kh>k x>ks w>v y>i j>i ee>i oo>u ou>u ae>a oe>o ue>u',
);

/** From romanised text: dmitriy and dmitry give dmitri, juergen gives jurgen. */
export const soundsOf = (latin) => respell(latin).replace(/([a-z])\1+/g, '$1');

// The letters that may stand for a sound, voiced or not.
const LETTERS_FOR = {
  a: 'ae',
  b: 'bp',
  d: 'dt',
  f: 'fp',
  g: 'ckqg',
  i: 'iyje',
  k: 'ckqgx',
  o: 'oe',
  p: 'bp',
  s: 'sz',
  t: 'dt',
  u: 'uoe',
  v: 'vw',
  z: 'sz',
};
const PATTERN_SOUNDS = 6;

// Repeats are bounded, so that no name or query makes a pattern slow.
const spelled = (sound, gap) =>
  [...sound.slice(0, PATTERN_SOUNDS)]
    .map((letter, at) => {
      // An x is both the k and the s.
      const least = letter === 's' && sound[at - 1] === 'k' ? 0 : 1;
      return `[${LETTERS_FOR[letter] ?? letter}]{${least},3}`;
    })
    .join(gap);

const wordEnd = (sound, gap) =>
  sound.length > PATTERN_SOUNDS ? '' : `${gap}(?![a-z])`;

/** Finds at least each romanised word that has this sound, or starts with it. */
export const soundPattern = (sound, { whole }) =>
  ` ${spelled(sound, '[h ]*')}${whole ? wordEnd(sound, 'h*') : ''}`;

export const consonantsOf = (sound) => sound.replace(/[aeiouhv]/g, '');

const VOWELS = 'aeiouyjhvw';

/** Finds at least each romanised word that starts with these consonants. */
export const consonantPattern = (consonants) =>
  ` [${VOWELS}]*${spelled(consonants, `[${VOWELS} ]*`)}`;

/** As `consonantPattern`, where the word has no others. */
export const onlyConsonantsPattern = (consonants) =>
  consonantPattern(consonants) + wordEnd(consonants, `[${VOWELS}]*`);
