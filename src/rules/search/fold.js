// Folds text to the form that search compares: no case or accents, a space for
// any separator, and one spelling for each letter.
import { disassemble } from 'es-hangul';
import { deburr } from 'es-toolkit/string/deburr';
import { LETTER, MARK, pattern } from '../characters';
import { toLatinDigits } from '../typedText';

// Keeps apart texts that are folded together. It is a noncharacter, which no
// stored name or parsed query holds.
export const TEXT_END = '\uFFFF';

const INVISIBLE = /[\p{Cf}\p{Variation_Selector}ـ]/u;
const SEPARATOR =
  /[\s\p{Pd}\p{Pc}\p{Cc}\p{Quotation_Mark}−`ʻʼʽʹʺʾʿ′❛-❞׳״.,:()/·•・、。،۔]/u;
const IN_A_WORD = pattern()`${LETTER}|${MARK}|\d`;

// Accents, and Hebrew, Arabic and Syriac vowel points. Marks that make another
// letter, such as Indic vowels and Japanese voicing, are not among them.
const ACCENTS = pattern(
  'g',
)`(?=${MARK})[\u0300-\u074F\u08A0-\u08FF\u1AB0-\u1AFF\u1DBF-\u20FF\uFE10-\uFE2F]`;

// Letters that neither Unicode nor `deburr` relates to their plain form.
const VARIANTS = new Map(
  Object.entries({
    b: 'ɓƀ',
    d: 'ɗɖ',
    e: 'əǝɛ',
    f: 'ƒ',
    g: 'ǥɣ',
    i: 'ɨɩ',
    k: 'ƙ',
    n: 'ɲ',
    o: 'ɔɵ',
    u: 'ʉʊ',
    v: 'ʋ',
    y: 'ƴ',
    z: 'ƶʒ',
    σ: 'ς',
    г: 'ґ',
    ا: 'ٱ',
    ي: 'یىےې',
    ك: 'کڪ',
    ه: 'ةەہۃھ',
    כ: 'ך',
    מ: 'ם',
    נ: 'ן',
    פ: 'ף',
    צ: 'ץ',
  }).flatMap(([plain, forms]) => [...forms].map((form) => [form, plain])),
);

const HANGUL_SYLLABLE = /[가-힣]/;
const KATAKANA = /[ァ-ヶヽヾ]/;
const KATAKANA_TO_HIRAGANA = 0x60;

const foldCharacter = (character) => {
  if (INVISIBLE.test(character)) return '';
  if (SEPARATOR.test(character)) return ' ';
  if (!IN_A_WORD.test(toLatinDigits(character))) return ` ${character} `;
  // Split into keystrokes, so a syllable matches while it is being composed.
  if (HANGUL_SYLLABLE.test(character)) {
    return disassemble(character).normalize('NFKD');
  }
  if (KATAKANA.test(character)) {
    return String.fromCharCode(character.charCodeAt(0) - KATAKANA_TO_HIRAGANA);
  }
  const plain = character
    .normalize('NFD')
    .replace(ACCENTS, '')
    .normalize('NFC');
  return VARIANTS.get(plain) ?? deburr(toLatinDigits(plain));
};

// Folding a character is slow, but few are in use.
const known = {};
const foldKnown = (character) =>
  (known[character] ??= foldCharacter(character));

// Skips the common characters that fold to themselves.
const MAY_CHANGE =
  /[^ a-z0-9а-ик-яα-ρσ-ω\u0627\u0628\u062A-\u063A\u0641-\u0648\u064A\u0904-\u0928\u092A-\u0930\u0935-\u0963ぁ-ゖ\u4E00-\u9FFF\uFFFF][\uDC00-\uDFFF]?/g;

export const fold = (text) =>
  text.normalize('NFKC').toLowerCase().replace(MAY_CHANGE, foldKnown);

export const foldEach = (texts) => fold(texts.join(TEXT_END)).split(TEXT_END);

export const withoutSpaces = (text) => text.replaceAll(' ', '');

export const foldWord = (word) => withoutSpaces(fold(word));

/** Where `needle` starts a word of folded text, not counting spaces, or -1. */
export const wordStartOf = (folded, needle) => {
  const text = withoutSpaces(folded);
  let offset = 0;
  for (const word of folded.split(' ')) {
    if (text.startsWith(needle, offset)) return offset;
    offset += word.length;
  }
  return -1;
};
