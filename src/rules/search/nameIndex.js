import { fold, TEXT_END, withoutSpaces, wordStartOf } from './fold';
import { createTextIndex } from './textIndex';

const KOREAN_CONSONANT = '[\u1100-\u1112]';
const KOREAN_VOWEL = '[\u1161-\u1175]';
const TWO_INITIALS = new RegExp(`${KOREAN_CONSONANT}{2}`);

// Words of one or two letters, between spaces and the ends of names.
const SHORT_WORDS = /[ \uFFFF](?:.[ \uFFFF]|..[ \uFFFF])+/g;

/** Finds folded text in names, whatever spaces they have. */
export const createNameIndex = (names) => {
  // Folded as one string, which keeps the work in native code.
  const folded = fold([''].concat(names, '').join(TEXT_END));
  const spaced = folded.slice(1).split(TEXT_END);
  const shortWords = folded.match(SHORT_WORDS)?.join('') ?? '';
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
      const [first, initial, start] = [text[0], ` ${text[0]}`, ` ${text}`];
      return (position) => {
        const name = spaced[position];
        if (!name.startsWith(first) && !name.includes(initial)) return false;
        // Reading across spaces is slow, so it comes last.
        return (
          name.startsWith(text) ||
          name.includes(start) ||
          wordStartOf(name, text) >= 0
        );
      };
    },

    /** Those of `positions` whose name has the folded `word` whole. */
    withWholeWord(word, positions) {
      // The first keystrokes find thousands, and are seldom anyone's whole word.
      if (word.length <= 2 && !shortWords.includes(word)) return [];
      const ending = `${word} `;
      return positions.filter((position) => {
        const name = spaced[position];
        const endsAWord = name.endsWith(word) || name.includes(ending);
        return endsAWord && ` ${name} `.includes(` ${ending}`);
      });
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
