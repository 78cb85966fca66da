// Spells a word of any script by its sounds, in Latin letters. S is the sound of
// sh, J that of zh, and R an r that English may leave unsaid.
import anyAscii from 'any-ascii';
import { uniq } from 'es-toolkit/array/uniq';

/** Takes { replacement: pattern }, and applies them in that order. */
const rewriter = (rules) => {
  const steps = Object.entries(rules);
  return (text) =>
    steps.reduce((result, step) => result.replace(step[1], step[0]), text);
};

// Letters that names sound otherwise than any-ascii spells them.
const respell = rewriter({
  zh: /[גז]['’׳]/g,
  sh: /צ['’׳]|ש/g,
  w: /ו/g,
  b: /ב/g,
  a: /[אעاأع]/g,
  '': /[っッ]/g,
});

// Korean's eu mostly pads a consonant, its eo is one vowel, and its g is hard.
const respellKorean = rewriter({ '': /eu|e(?=o)/g, gh: /g/g });

const romanise = (word) => {
  if (/^[a-z]+$/.test(word)) return word;
  const latin = anyAscii(respell(word))
    .toLowerCase()
    .replace(/[^a-z]/g, '');
  return /[가-힣]/.test(word) ? respellKorean(latin) : latin;
};

const readAsEnglish = rewriter({
  s: /c(?=[eiy])/g,
  J: /d?g(?=[eiy])|j/g,
  S: /[st]?ch(?![lr])/g,
  $1: /([aeiouy][^aeiouy]+)e(?=s?$)/,
  $1R: /([aeiou])r(?![aeiouyr])/g,
  u: /w/g,
});

const readAsGerman = rewriter({ i: /j/g, v: /w/g });

const simplify = rewriter({
  J: /d?zh/g,
  S: /t?sc?h/g,
  f: /ph|v/g,
  ks: /x/g,
  k: /[cq]/g,
  s: /[dt][sz]|z/g,
  i: /y|ee/g,
  u: /o[ou]/g,
  // A silent h, and the e that spells an umlaut.
  '': /(?<=[aeiou])h(?![aeiou])|(?<=[dgkrt])h|(?<=[aou])e/g,
  $1: /(.)\1/g,
});

export const consonantsOf = (sound) => sound.replace(/[aeiouhR]/g, '');

const ALIKE = { b: 'p', f: 'p', d: 't', g: 'k', J: 's', S: 's', l: 'r' };

// What survives any script: the consonants, with those that are alike as one.
const skeletonOf = (sound) =>
  consonantsOf(sound).replace(/[bfdgJSl]/g, (letter) => ALIKE[letter]);

/** One { sound, skeleton } or two, since Julia may start like jam or like yes. */
export const readingsOf = (word) => {
  const latin = romanise(word);
  return uniq([readAsEnglish(latin), readAsGerman(latin)])
    .map(simplify)
    .map((sound) => ({ sound, skeleton: skeletonOf(sound) }));
};
