import { bySound, bySpelling, LIKENESS } from './likeness';
import { readingsOf } from './sounds';

test.each([
  ['mira', 'mira', 1],
  ['li', 'li', 1],
  ['li', 'lu', 0],
  ['mria', 'mira', 0.8],
  ['kira', 'mira', 0.75],
  ['mirra', 'mira', 0.8],
  ['mia', 'mira', 2 / 3],
  ['mria', 'mxra', 0],
  ['rima', 'mira', 0],
  ['plumbing', 'plumber', LIKENESS.stem],
  ['drivers', 'driving', LIKENESS.stem],
  ['alexander', 'alex', LIKENESS.stem],
  ['elektro', 'elektriker', LIKENESS.stem],
  ['fontan', 'fontxxxx', 0],
  ['plumbo', 'plumbixx', LIKENESS.stem],
  ['plumboy', 'plumbixxx', 0],
  ['bergman', 'bergstrom', 0],
  ['kitchen', 'kit', 0],
  ['mxrab', 'mirabel', LIKENESS.mistypedStart],
  ['mrab', 'mirabel', LIKENESS.mistypedStart],
  ['mxra', 'mirabel', 0],
])('%s is spelled like %s by %d', (typed, text, likeness) =>
  expect(bySpelling(typed, text)).toBeCloseTo(likeness),
);

test.each([
  ['steven', 'stephen', true, 1 - 0.5 / 14],
  ['muhammad', 'mohamed', true, 1 - 2.5 / 13],
  ['tim', 'tom', true, 0],
  ['tim', 'том', false, 1 - 1.5 / 7],
  ['plumber', 'blumber', true, 0],
  ['plumber', 'блумбер', false, 1 - 1.5 / 15],
  ['marten', 'мартенс', false, 1 - 3.5 / 15],
])(
  '%s sounds like %s, in one script: %s, by %d',
  (a, b, inOneScript, likeness) =>
    expect(
      bySound(readingsOf(a)[0], readingsOf(b)[0], inOneScript),
    ).toBeCloseTo(likeness),
);
