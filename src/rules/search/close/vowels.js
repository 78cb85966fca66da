// Romanising letter by letter gives fewer vowels than people type for Arabic,
// Hebrew or Hindi (mhmd, Mohamed), and more for Korean or kana (jiseong, Jisung).
import { CASELESS_LETTER } from '../../characters';
import { replacer } from './sounds';

const KOREAN_OR_KANA = /[\u1100-\u11FFぁ-ヿ가-힣]/;
const CHINESE = /[\u3400-\u9FFF]/;

/** More for a script that romanises with more vowels; Latin has 0. */
export const vowelRankOf = (text) => {
  if (KOREAN_OR_KANA.test(text)) return 1;
  return CASELESS_LETTER.test(text) && !CHINESE.test(text) ? -1 : 0;
};

const unvoice = replacer('b>p d>t g>k z>s');

const roughly = (sounds) =>
  unvoice(sounds)
    .replace(/\b[aeiou]/g, 'a')
    .replace(/([^s])h\b/g, '$1')
    .replaceAll('o', 'u')
    .replaceAll('e', 'i');

const onlyAddsVowels = (long, short) => {
  let next = 0;
  for (let at = 0; at < long.length; at += 1) {
    // One Arabic or Hebrew letter is both v and u.
    if (long[at] === short[next] || long[at] + short[next] === 'uv') next += 1;
    else if (!'aiu'.includes(long[at])) return false;
  }
  return next === short.length;
};

/**
 * Whether a word of `sounds`, or two in a row, is `sound` but for vowels.
 * `nameHasMore` tells which of the two may have the extra ones.
 */
export const differsInVowels = (sounds, sound, nameHasMore) => {
  const [typed, ...words] = roughly(`${sound} ${sounds}`).match(/\S+/g);
  return words
    .flatMap((word, at) => [word, word + (words[at + 1] ?? '')])
    .some((word) =>
      nameHasMore ? onlyAddsVowels(word, typed) : onlyAddsVowels(typed, word),
    );
};

/** Muhammad and Mohamed differ only in which vowels they have. */
export const withVowelsAlike = (sounds) => sounds.replace(/[eiou]/g, 'a');
