import fc from 'fast-check';
import { createTextIndex } from './textIndex';

const text = (minLength) =>
  fc.string({ unit: fc.constantFrom(...'abc'), minLength, maxLength: 4 });

// Long lists are scanned again at the next letter, and short ones narrowed.
test.each([5, 3000])(
  'any needles find what a plain scan of %d texts does',
  (count) => {
    const texts = fc.sample(text(0), { seed: 11, numRuns: count });
    const everyOther = [...texts.keys()].filter((position) => position % 2);
    fc.assert(
      fc.property(
        fc.array(text(1), { minLength: 40, maxLength: 60 }),
        (needles) => {
          const index = createTextIndex(`\n${texts.join('\n')}\n`, count, '\n');
          for (const needle of needles) {
            const holds = (position) => texts[position].includes(needle);
            const all = [...texts.keys()].filter(holds).join();
            expect(index.find(needle).join()).toBe(all);
            expect(index.findPattern(needle).join()).toBe(all);
            expect(index.find(needle, everyOther).join()).toBe(
              everyOther.filter(holds).join(),
            );
          }
        },
      ),
      { seed: 11, numRuns: 10 },
    );
  },
);
