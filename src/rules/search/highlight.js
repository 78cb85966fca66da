import { foldEach, withoutSpaces, wordStartOf } from './fold';
import { createNumberIndex } from './numberIndex';
import { divisionsOf } from './query';

// What is drawn as one character: a flag, or a base with its marks, skin tone
// and joined parts. A highlight never splits one.
const CLUSTER =
  /\p{Regional_Indicator}{2}|[^](?:[\p{M}\uFF9E\uFF9F\u1160-\u11FF\p{Emoji_Modifier}]|\u200D[^])*/gu;

/**
 * Splits `shown` into runs, { text, matched }. `findSpans` gets the folded text
 * without and with spaces, and gives [start, length] pairs in the first.
 */
const toRuns = (shown, findSpans) => {
  const clusters = shown.match(CLUSTER) ?? [];
  const spaced = foldEach(clusters);
  const folds = spaced.map(withoutSpaces);
  const spans = findSpans(folds.join(''), spaced.join('')).filter(
    ([start]) => start >= 0,
  );

  const runs = [];
  let offset = 0;
  clusters.forEach((text, index) => {
    // A separator has no width, so it is matched only inside a span.
    const end = offset + folds[index].length;
    const matched = spans.some(
      ([start, length]) => end > start && offset < start + length,
    );
    if (runs.at(-1)?.matched === matched) runs.at(-1).text += text;
    else runs.push({ text, matched });
    offset = end;
  });
  return runs;
};

/** A word as one run, then as each `part` that its digit groups divide into. */
const readingsOf = ({ text, groups = [] }, part) => [
  text,
  ...divisionsOf(groups).map((division) => division[part]),
];

export const highlightName = (name, words) => {
  if (words.length === 0) return [{ text: name, matched: false }];
  return toRuns(name, (folded, spaced) =>
    words.map((word) => {
      const needle =
        readingsOf(word, 'inName').find((each) => folded.includes(each)) ??
        word.text;
      const start = wordStartOf(spaced, needle);
      return [start < 0 ? folded.indexOf(needle) : start, needle.length];
    }),
  );
};

// A number found in another form shares its end with the form on screen.
const spanOf = (typed, digits) => {
  let end = typed;
  while (!digits.includes(end)) end = end.slice(1);
  const last = !digits.startsWith(end) && digits.endsWith(end);
  return [last ? digits.length - end.length : digits.indexOf(end), end.length];
};

export const highlightPhone = (shown, phone, words, region) => {
  const typedDigits = words.filter(({ groups }) => groups);
  if (typedDigits.length === 0) return [{ text: shown, matched: false }];
  const numbers = createNumberIndex([phone], region);
  const found = typedDigits.flatMap(
    (word) =>
      readingsOf(word, 'inNumber').find(
        (typed) => numbers.find(typed).length > 0,
      ) ?? [],
  );
  return toRuns(shown, (digits) => found.map((typed) => spanOf(typed, digits)));
};
