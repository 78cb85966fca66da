// The way to a name that is spelled otherwise, or written in another script.
import { joinLines, lineReader, unite } from '../lines';
import {
  COST,
  costAgainst,
  LETTERS,
  SHORTEST_START,
  SHORTEST_TYPO,
} from './likeness';
import {
  consonantPattern,
  consonantsOf,
  latinOf,
  onlyConsonantsPattern,
  soundPattern,
  soundsOf,
} from './sounds';
import { differsInVowels, vowelRankOf, withVowelsAlike } from './vowels';

const SHORTEST_OTHER_VOWELS = 7;

// Working out sounds is slow, so patterns first pick the lines that may be near.
const shortlistBySound = ({ findPattern }, sound, within, options) => {
  const spelled = soundPattern(sound, options);
  const consonants = consonantsOf(sound);
  if (consonants.length < 2) return findPattern(spelled, within);
  const among = findPattern(consonantPattern(consonants), within);
  const alike = findPattern(onlyConsonantsPattern(consonants), among);
  return unite([
    findPattern(spelled, among),
    consonants.length > 2 ? alike : alike.filter(options.isOtherScript),
  ]);
};

export const bySound =
  ({ contacts }, latinNames) =>
  (word, within, note) => {
    const sound = LETTERS.test(word.text) && soundsOf(latinOf(word));
    if (!sound) return;
    const costs = {
      same: COST.sound,
      start: within || sound.length >= SHORTEST_START ? COST.start : undefined,
      typo: sound.length >= SHORTEST_TYPO ? COST.vowels : undefined,
    };
    const typedRank = vowelRankOf(word.typed);
    const moreVowelsIn = (line) => vowelRankOf(contacts[line].name) - typedRank;
    const mayDifferInVowels = consonantsOf(sound).length >= 2;

    const lines = shortlistBySound(latinNames(), sound, within, {
      whole: !costs.start,
      isOtherScript: (line) => moreVowelsIn(line) !== 0,
    });
    const soundsAt = lineReader(
      soundsOf(joinLines(lines.map(latinNames().wordsAt))),
    );
    lines.forEach((line, at) => {
      const sounds = soundsAt(at);
      note(line, costAgainst(sounds, sound, costs));
      const more = mayDifferInVowels ? moreVowelsIn(line) : 0;
      if (more !== 0 && differsInVowels(sounds, sound, more > 0)) {
        note(line, COST.vowels);
      }
      if (sound.length >= SHORTEST_OTHER_VOWELS) {
        const alike = [sounds, sound].map(withVowelsAlike);
        note(line, costAgainst(...alike, { same: COST.guess }));
      }
    });
  };
