// Folds text to the form that search compares: no case, accents or separators,
// and one spelling for each letter.
import { disassemble } from 'es-hangul';
import { deburr } from 'es-toolkit/string/deburr';
import { toLatinDigits } from '../typedText';

const SEPARATORS =
  /[\s\p{Pd}\p{Cc}\p{Cf}−'‘’‚‛`ʻʼʽʹʾʿ′׳״.,()/·・、。،۔ـ\p{Variation_Selector}]/gu;

// Accents, and Hebrew, Arabic and Syriac vowel points. Marks that make another
// letter, such as Indic vowels and Japanese voicing, are not among them.
const ACCENTS =
  /(?=\p{M})[\u0300-\u074F\u08A0-\u08FF\u1AB0-\u1AFF\u1DBF-\u20FF\uFE10-\uFE2F]/gu;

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
    .replace(SEPARATORS, '')
    .normalize('NFC');
  return VARIANTS.get(plain) ?? deburr(toLatinDigits(plain));
};

// Folding a character is slow, but few are in use.
const folded = new Map();
const foldKnown = (character) => {
  let result = folded.get(character);
  if (result === undefined) {
    result = foldCharacter(character);
    folded.set(character, result);
  }
  return result;
};

// A noncharacter, which no stored name holds.
const BETWEEN_TEXTS = '\uFFFF';

// Skips the common letters that fold to themselves.
const MAY_CHANGE =
  /[^a-z0-9а-ик-яα-ρσ-ω\u062A-\u063A\u0641-\u0648\u4E00-\u9FFF\uFFFF\uD800-\uDBFF]|[\uD800-\uDBFF][\uDC00-\uDFFF]?/g;

/** Folds many texts as one string, which keeps the work in native code. */
export const foldAll = (texts) =>
  texts
    .join(BETWEEN_TEXTS)
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll(' ', '')
    .replace(MAY_CHANGE, foldKnown)
    .split(BETWEEN_TEXTS);

export const fold = (text) => foldAll([text]).join('');
