import { foldAll } from './fold';
import { NATIONAL_START, phoneKeyOf } from './keys';

// What is drawn as one character: a flag, or a base with its marks, skin tone
// and joined parts. A highlight never splits one.
const CLUSTER =
  /\p{Regional_Indicator}{2}|[^](?:[\p{M}\uFF9E\uFF9F\u1160-\u11FF\p{Emoji_Modifier}]|\u200D[^])*/gu;

/** Splits `shown` into runs, { text, matched }, by where needles lie in it. */
const toRuns = (shown, findNeedles) => {
  const clusters = shown.match(CLUSTER) ?? [];
  const folds = foldAll(clusters);
  const whole = folds.join('');
  const spans = findNeedles(whole)
    .map((needle) => [whole.indexOf(needle), needle.length])
    .filter(([start, length]) => start >= 0 && length > 0);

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

export const highlightName = (name, words) =>
  toRuns(name, () => words.map(({ text }) => text));

// A number found in another form shares its end with the form on screen.
const longestEndWithin = (needle, digits) => {
  let end = needle.replace(NATIONAL_START, '');
  while (!digits.includes(end)) end = end.slice(1);
  return end;
};

export const highlightPhone = (shown, phone, words, region) => {
  const key = phoneKeyOf(phone, region);
  return toRuns(shown, (digits) =>
    words
      .flatMap(({ needles }) => needles)
      .filter((needle) => key.includes(needle))
      .map((needle) => longestEndWithin(needle, digits)),
  );
};
