// How alike a typed word and a word of a name are, from 0 to 1 for the same.
import { distance } from 'fastest-levenshtein';
import { consonantsOf } from './sounds';

export const LIKENESS = {
  start: 0.95,
  label: 0.95,
  innerInitials: 0.9,
  // The least for a sound in the script that the name was saved in.
  respelled: 0.8,
  stem: 0.78,
  soundOfStart: 0.72,
  mistypedStart: 0.66,
  // Anything less finds nobody by itself, and only ranks those found.
  telling: 0.61,
  hint: 0.3,
};

export const SHORTEST_WORD = 3;
const SHORTEST_STEM = 4;
const SWAP_COST = 0.8;
const CONSONANT_WEIGHT = 2;

const sharedStart = (a, b) => {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length += 1;
  return length;
};

const byOneEdit = (typed, text) => {
  if (Math.abs(typed.length - text.length) > 1) return 0;
  const at = sharedStart(typed, text);
  const swapped = typed[at + 1] + typed[at] + typed.slice(at + 2);
  const edits = text.slice(at) === swapped ? SWAP_COST : distance(typed, text);
  return edits <= 1 ? 1 - edits / typed.length : 0;
};

/** One wrong, missing, extra or swapped letter, in the word or in its start. */
export const byTypo = (typed, text) => {
  const inStart = (length) =>
    length > SHORTEST_STEM && byOneEdit(typed, text.slice(0, length));
  const isMistypedStart = () =>
    inStart(typed.length) || inStart(typed.length + 1);
  return (
    byOneEdit(typed, text) || (isMistypedStart() ? LIKENESS.mistypedStart : 0)
  );
};

const stemLength = (text) => text.replace(/(?:ers?|ing)$/, '').length;

// The longer the start that two words share, the more may differ after it.
const byStem = (typed, text) => {
  const shared = sharedStart(typed, text);
  if (shared < SHORTEST_STEM) return 0;
  const rest = Math.min(stemLength(typed), stemLength(text)) - shared;
  return rest <= shared - SHORTEST_STEM ? LIKENESS.stem : 0;
};

export const bySpelling = (typed, text) =>
  typed.length < SHORTEST_WORD
    ? Number(typed === text)
    : Math.max(byTypo(typed, text), byStem(typed, text));

/** Edit distance on the sounds, and again on their skeletons, which weighs more. */
export const bySound = (a, b, inOneScript) => {
  if (inOneScript && a.skeleton !== b.skeleton) return 0;
  // Half an edit more keeps the same sound below the same spelling.
  const edits =
    distance(a.sound, b.sound) +
    CONSONANT_WEIGHT * distance(a.skeleton, b.skeleton) +
    0.5;
  const longer = (key) => Math.max(a[key].length, b[key].length);
  const likeness =
    1 - edits / (longer('sound') + CONSONANT_WEIGHT * longer('skeleton'));
  if (!inOneScript) return likeness;
  const differsInVowels = consonantsOf(a.sound) === consonantsOf(b.sound);
  return differsInVowels && likeness >= LIKENESS.respelled ? likeness : 0;
};
