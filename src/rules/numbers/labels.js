// What people write before a number to say that it is one.

/** These need no colon after them, and are never a name. */
export const PHONE_WORD = String.raw`(?:t[eé]l(?:[eé](?:phone|fon[eo]?))?|tfno|tlf|ph(?:one)?|mob(?:ile?)?|m[oó]vil|cel(?:l|ular)?|handy|portable|whatsapp|fax|тел(?:ефон)?|моб|电话|電話|手机|전화)(?:\s(?:number|no\.))?`;

const WORD = String.raw`\p{L}[\p{L}\p{M}.'’/°-]{0,20}`;

/** In any language: up to three words and a colon, or an abbreviation. */
export const LEADING_LABEL = new RegExp(
  String.raw`^(?:${WORD}(?:\s\(?${WORD}\)?){0,2}[\s#]*:|(?:\p{L}{1,6}\.[\s-]*){1,2}|${PHONE_WORD}(?!\p{L}))`,
  'iu',
);
