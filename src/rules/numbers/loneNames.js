// The name that goes with a number, if the text is sure of it.
import { uniq } from 'es-toolkit/array/uniq';
import { CAPITAL, LETTER, MARK, pattern, SMALL_LETTER } from '../characters';
import { readName } from '../names';
import { CALLING, CODE, INTRODUCTION, NOT_A_NAME } from './cueWords';

// A name has at most four words, and does not end as in "au" or "Reno, NV".
const NO_NAME = new RegExp(`${CALLING}|${CODE}|${NOT_A_NAME}|[\\d!?:@。]`, 'i');
const SENTENCE = /(?: \S+){4}|\S{17}|(?:^| )[a-zà-ÿа-я]{1,3}$|, [A-Z]{2}$/;
const asName = (words = '') => {
  const { name } = readName(words);
  return name && !NO_NAME.test(name) && !SENTENCE.test(name) ? name : '';
};

const WORD = pattern()`${CAPITAL}(?:${LETTER}|${MARK}|['’-]){1,20}`;
const ONE_OR_TWO_WORDS = pattern()`^(${WORD})(?: ${WORD}(?![\w:]))?`;
const BEFORE_BRACKET = pattern()`(?<=${SMALL_LETTER} )${WORD}(?: ${WORD})?(?= \($)`;
const INTRODUCED = new RegExp(`${INTRODUCTION} (?=([^]{1,45}))`, 'gi');
// After a chat's time stamp, or first in a message that speaks of "my" number.
const SENDER =
  /(?:\d:\d\d[^\]\n]{0,16}(?:\]| -)[ ~]+|^(?=\D{1,60}\b(?:my|me|mi|meine|mon|meu)\b))([^\d:\n]{1,30}): /gi;

/** Who says that they wrote the message. In a chat between two, it is unsure. */
const authorOf = (text) => {
  const introduced = [...text.matchAll(INTRODUCED)].flatMap(([, rest]) => {
    const [both, first] = ONE_OR_TWO_WORDS.exec(rest) ?? [];
    return asName(both) || asName(first) || [];
  });
  const senders = [...text.matchAll(SENDER)].map(([, words]) => asName(words));
  const [name = '', other] = uniq(introduced.length > 0 ? introduced : senders);
  return other === undefined ? name : '';
};

/** A name or '' for each number, from its `lead` and the words `before` and `after`. */
export const sureNames = (text, numbers) => {
  const author = authorOf(text);
  // Names stand alone if they all come before their numbers, or all after.
  const [leads, trails] = [numbers[0]?.before, numbers.at(-1)?.after];
  return numbers.map(({ lead, before, after }) => {
    const alone = trails
      ? !leads && !SMALL_LETTER.test(after.charAt(0)) && after
      : before;
    const bracketed = BEFORE_BRACKET.exec(lead.slice(-50))?.[0];
    return asName(alone || '') || asName(bracketed) || author;
  });
};
