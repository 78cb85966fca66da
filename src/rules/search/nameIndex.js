import { once } from 'es-toolkit/function/once';
import { fold, TEXT_END, withoutSpaces, wordStartOf } from './fold';
import { createTextIndex } from './textIndex';

const KOREAN_CONSONANT = '[\u1100-\u1112]';
const KOREAN_VOWEL = '[\u1161-\u1175]';
const TWO_INITIALS = new RegExp(`${KOREAN_CONSONANT}{2}`);

/** Finds folded text in names, whatever spaces they have. */
export const createNameIndex = (names) => {
  // Folded as one string, which keeps the work in native code.
  const folded = fold(names.concat('').join(TEXT_END));
  const withSpaces = once(() => folded.split(TEXT_END));
  const { find, findPattern, textAt } = createTextIndex(
    withoutSpaces(folded),
    names.length,
    TEXT_END,
  );

  return {
    find,
    textAt,

    /** A test of whether `text` starts a word of the name at a position. */
    wordStartTest(text) {
      const spaced = withSpaces();
      const [whole, initial] = [` ${text}`, ` ${text[0]}`];
      return (position) => {
        const name = spaced[position];
        if (name.startsWith(text) || name.includes(whole)) return true;
        // Reading across spaces is slow, so the first letter has to fit.
        const mayStart = name[0] === text[0] || name.includes(initial);
        return mayStart && wordStartOf(name, text) >= 0;
      };
    },

    /**
     * The names whose syllables start with the initials in a typed word, as 김하늘
     * for ㄱㅎㄴ: { position, text }, with those syllables as the text.
     */
    findKoreanInitials(word) {
      if (!TWO_INITIALS.test(word)) return [];
      const syllables = word
        .normalize('NFD')
        .match(new RegExp(KOREAN_CONSONANT, 'g'))
        .map((initial) => `${initial}${KOREAN_VOWEL}+`)
        .join(`${KOREAN_CONSONANT}{0,2}`);
      return findPattern(syllables).map((position) => ({
        position,
        text: textAt(position).match(syllables)[0],
      }));
    },
  };
};
