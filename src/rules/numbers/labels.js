// What people write before a number to say that it is one.
import { LETTER, MARK, pattern } from '../characters';

/** These need no colon after them, and are never a name. */
export const PHONE_WORD = String.raw`(?:t[eé]l(?:[eé](?:phone|fon[eo]?))?|tfno|tlf|ph(?:one)?|mob(?:ile?)?|m[oó]vil|cel(?:l|ular)?|handy|portable|whatsapp|fax|тел(?:ефон)?|моб|电话|電話|手机|전화)(?:\s(?:number|no\.))?`;

const WORD = pattern()`${LETTER}(?:${LETTER}|${MARK}|[.'’/°-]){0,20}`;

/** In any language: up to three words and a colon, or an abbreviation. */
export const LEADING_LABEL = pattern(
  'i',
)`^(?:(?:\(?${WORD}\)?(?:\s|(?=[#:]))){1,3}[\s#]*:|(?:${LETTER}{1,6}\.[\s-]*){1,2}|${PHONE_WORD}(?!${LETTER}))`;
