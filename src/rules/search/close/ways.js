// The ways in which one word of a query can be near a contact. Each takes
// (word, within, note), and calls `note(line, cost)` for what it finds. `within`
// holds the lines that the other words left; the first word has none.
import { once } from 'es-toolkit/function/once';
import { LABELS } from '../../../config/labels';
import { foldEach, withoutSpaces } from '../fold';
import { createLines } from '../lines';
import { bySound } from './bySound';
import {
  COST,
  costAgainst,
  LETTERS,
  SHORTEST_START,
  SHORTEST_TYPO,
  shortlist,
} from './likeness';
import { latinOf, romanise } from './sounds';

const SHORTEST_LABEL_TYPO = 6;
const LATIN = /^[a-z]+$/;

const asTyped =
  ({ findWord, isAtEdge }) =>
  (word, within, note) => {
    const isTelling =
      word.text.length >= SHORTEST_START || !LATIN.test(word.text);
    findWord(word, within).forEach((line) => {
      if (isAtEdge(word, line)) note(line, COST.same);
      else if (isTelling) note(line, COST.inside);
    });
  };

const bySpelling =
  ({ names }, latinNames) =>
  (word, within, note) => {
    if (!LETTERS.test(word.text)) return;
    const compare = (getLines, typed, costs) => {
      const isLong = typed.length >= SHORTEST_TYPO;
      if (!isLong && (!within || typed.length < 2)) return;
      const lines = getLines();
      const priced = isLong ? costs : { typo: costs.typo };
      shortlist(lines, typed, within).forEach((line) =>
        note(line, costAgainst(lines.wordsAt(line), typed, priced)),
      );
    };
    const costs = { typo: COST.typo, stem: COST.stem, typoInStart: COST.guess };
    if (LATIN.test(word.text)) compare(latinNames, word.text, costs);
    else {
      compare(names, word.text, costs);
      compare(latinNames, latinOf(word), { typo: COST.vowels });
    }
  };

const TWO_INITIALS = /[\u1100-\u1112]{2}/;
const initialsIn = (text) =>
  withoutSpaces(text.normalize('NFD').replace(/[\u1160-\u11FF]/g, ''));

const byKoreanInitials = ({ savedNames }) => {
  const initials = once(() => createLines(initialsIn(savedNames())));
  return ({ typed }, within, note) => {
    if (!TWO_INITIALS.test(typed)) return;
    const needle = initialsIn(typed);
    const { find, texts } = initials();
    find(needle, within).forEach((line) =>
      note(line, texts[line].startsWith(needle) ? COST.sound : COST.inside),
    );
  };
};

// Lee and Park are far from how 이 and 박 romanise, so once the rest of a Korean
// name is found, any short Latin word may be its family name.
const asKoreanFamilyName =
  ({ contacts }) =>
  ({ text }, within, note) => {
    if (!/^[a-z]{2,4}$/.test(text)) return;
    within?.forEach((line) => {
      if (/^[가-힣]{3}/.test(contacts[line].name)) note(line, COST.guess);
    });
  };

const labelWords = once(() => foldEach(LABELS.map(({ name }) => name)));

const byLabel =
  ({ contacts }) =>
  ({ text }, within, note) => {
    const costs = {
      same: COST.label,
      start: within || text.length >= SHORTEST_TYPO ? COST.label : undefined,
      typo: text.length >= SHORTEST_LABEL_TYPO ? COST.guess : undefined,
    };
    LABELS.forEach(({ id }, at) => {
      const cost = costAgainst(labelWords()[at], text, costs);
      if (cost === Infinity) return;
      for (const line of within ?? contacts.keys()) {
        if (contacts[line].labelId === id) note(line, cost);
      }
    });
  };

export const createWays = (matcher) => {
  const latinNames = once(() => {
    const lines = createLines(romanise(matcher.savedNames()));
    return { ...lines, hasSpaces: true, wordsAt: (line) => lines.texts[line] };
  });
  return [
    asTyped,
    bySpelling,
    bySound,
    byKoreanInitials,
    asKoreanFamilyName,
    byLabel,
  ].map((create) => create(matcher, latinNames));
};
