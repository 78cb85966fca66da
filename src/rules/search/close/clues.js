// A clue is one reason to take a typed word for some contacts: { contacts,
// likeness, word }, with the word to highlight in them.
import { LABELS } from '../../../config/labels';
import { foldWord } from '../fold';
import { unite } from '../positions';
import { bySpelling, byTypo, LIKENESS, SHORTEST_WORD } from './likeness';
import { isComparable, wordsIn } from './words';

const SHORTEST_RUN_TOGETHER = 7;
// Thai, Korean, Japanese and Chinese, where a word may start anywhere.
const UNSPACED_SCRIPT = /[\u0E00-\u11FF\u3040-\u9FFF]{2}/;

export const cluesFor = (word, contacts, names, wordIndex) => {
  const typed = foldWord(word);
  const clue = (position, likeness, text) => ({
    contacts: [contacts[position]],
    likeness,
    word: { text },
  });

  const isUnspaced = UNSPACED_SCRIPT.test(typed);
  const matches = names.find(typed);
  const asTyped = {
    contacts: (isUnspaced
      ? matches
      : matches.filter(names.wordStartTest(typed))
    ).map((position) => contacts[position]),
    likeness:
      isUnspaced || typed.length >= SHORTEST_WORD
        ? LIKENESS.start
        : LIKENESS.hint,
    word: { text: typed },
  };
  if (!isComparable(word)) return [asTyped];

  // A whole name typed without its spaces. One typo leaves one half intact.
  const half = typed.length >> 1;
  const halves =
    typed.length < SHORTEST_RUN_TOGETHER
      ? []
      : [typed.slice(0, half), typed.slice(half + 1)];
  const runTogether = unite(halves.map((part) => names.find(part))).map(
    (position) => {
      const name = names.textAt(position);
      return clue(position, byTypo(typed, name), name.slice(0, typed.length));
    },
  );

  const initials = names.findKoreanInitials(word).map(({ position, text }) => {
    const isStart = names.textAt(position).startsWith(text);
    return clue(
      position,
      isStart ? LIKENESS.start : LIKENESS.innerInitials,
      text,
    );
  });

  const labels = LABELS.flatMap(({ id, name }) => {
    const likeness = Math.max(
      ...wordsIn(name).map((each) => bySpelling(typed, each)),
    );
    if (likeness < LIKENESS.stem) return [];
    const labelled = contacts.filter(({ labelId }) => labelId === id);
    return { contacts: labelled, likeness: likeness * LIKENESS.label };
  });

  return [
    asTyped,
    ...wordIndex.findAlike(word),
    ...runTogether,
    ...initials,
    ...labels,
  ];
};
