import { BLANK, COPY_KEY } from './format';

/**
 * The newest copy among the stored keys, under its plain keys, or undefined if
 * none is live. It is a whole snapshot, and newer than the plain keys.
 */
export const newestCopy = (stored) => {
  const copies = [];
  for (const [storedKey, text] of Object.entries(stored)) {
    const [, number, key] = COPY_KEY.exec(storedKey) ?? [];
    if (key) (copies[Number(number)] ??= {})[key] = text;
  }
  return copies.filter(({ settings = BLANK }) => settings !== BLANK).at(-1);
};
