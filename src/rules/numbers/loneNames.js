// The few words that stand alone beside a number. A name in a sentence is never
// taken, since the number is as often somebody else's.
import { anyWord } from '../characters';
import { readName } from '../names';
import { DEVICE, PLACE, TO_CALL } from './cueWords';

// Greetings, headings and the small words of a sentence.
const SMALL_TALK = anyWord(`hi hey hello hola hallo ciao olá bonjour good thank*
  ok please pls try use i(?=['’]) it is me my your? our here or if for to on at bei para pour
  per n[uú]m[bm]?ero? номер info* help emergenc* urgen* question* note reminder date
  bookings reservations door apt e-?mail (?:mon|tues|wednes|thurs|fri|satur|sun)day 我`);
const NO_NAME_HAS = [DEVICE, TO_CALL, SMALL_TALK, `^${PLACE}$`, '[\\d!?:@。]'];
const NO_NAME = new RegExp(NO_NAME_HAS.join('|'), 'i');
// A name has at most four words, and does not end as in "au" or "Reno, NV".
const SENTENCE = /(?: \S+){4}|\S{17}|(?:^| )[a-zà-ÿа-я]{1,2}$|, [A-Z]{2}$/;

/** Gives each number a `name` or '', from the words `before` and `after` it. */
export const withLoneNames = (numbers) => {
  // Names stand alone if they all come before their numbers, or all after.
  const [leads, trails] = [numbers[0]?.before, numbers.at(-1)?.after];
  return numbers.map((it) => {
    const { name = '' } = readName(trails ? it.after : it.before);
    const goesOn = it.verb || (trails && (leads || /^\p{Ll}/u.test(name)));
    const isName = !goesOn && !NO_NAME.test(name) && !SENTENCE.test(name);
    return { ...it, name: isName ? name : '' };
  });
};
