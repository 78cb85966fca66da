// Whether digits fit a numbering plan. A long text has thousands of stretches to
// try, too many to parse, so the plan's own patterns are compiled once.
import { memoize } from 'es-toolkit/function/memoize';
import * as forms from './numberForms';

const anyOf = (sources) => new RegExp(`^(?:${sources.join('|')})$`);

const patternsOf = memoize(({ rules }) => {
  const formats = rules.formats();
  const trunkless = formats
    .filter((f) => !f.nationalPrefixIsMandatoryWhenFormattingInNationalFormat())
    .map((f) => `(?=${f.leadingDigitsPatterns()[0] ?? ''})${f.pattern()}`);
  return {
    number: anyOf([rules.nationalNumberPattern()]),
    grouping: anyOf(formats.map((f) => f.pattern().replaceAll(')(', ') ('))),
    trunk: new RegExp(`^(?:${rules.nationalPrefixForParsing() || ''})`),
    rewrite: rules.nationalPrefixTransformRule() || '',
    trunkless: trunkless.length < formats.length ? anyOf(trunkless) : /^/,
  };
});

const readInPlan = (digits, plan, followsCode) => {
  if (!plan) return {};
  const { number, grouping, trunk, rewrite, trunkless } = patternsOf(plan);
  const stripped = digits.replace(
    trunk,
    trunk.exec(digits)?.[1] ? rewrite : '',
  );
  const hasLength = ({ length }) => plan.lengths.includes(length);
  const national = [stripped, digits]
    .filter((it) => it !== digits || followsCode || trunkless.test(it))
    .find((it) => hasLength(it) && number.test(it));
  return { plan, grouping, national, possible: [stripped].find(hasLength) };
};

const readAbroad = (digits) => {
  const plan = forms.planOfInternational(digits);
  const usual = `+${digits}`.replace(forms.MOBILE_DIGIT, '$1$2$3');
  return readInPlan(usual.slice(plan?.code.length + 1), plan, true);
};

/**
 * The `plan` that the digits reach, and their `national` number if they fit it.
 * It is `possible` if only its length does.
 */
export const readDialled = (bare, region) => {
  const abroad = forms.internationalReadings(bare, region).map(readAbroad);
  if (bare[0] === '+') return abroad[0];
  const plan = forms.planOfRegion(region);
  return abroad.find((it) => it.national) ?? readInPlan(bare, plan);
};

/** Slower and stricter, since the library also knows which ranges are in use. */
export const areValid = (numbers, region) =>
  numbers.every((bare) => readDialled(bare, region).national) &&
  numbers.every((bare) => forms.parseInRegion(bare, region)?.isValid());
