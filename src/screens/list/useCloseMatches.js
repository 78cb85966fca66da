import { useMemo } from 'react';
import { contactById } from '../../rules/lists';
import { SCREENFUL } from '../../rules/search/search';
import { useAfterPaint } from './useAfterPaint';

const NONE = [];

/** The close matches of an `earlier` search, less those that have gone or now match. */
const carryOver = (earlier, found, contacts) => {
  const matches = Object.values(found.groups()).flat();
  return earlier.close().flatMap(({ contact: { id }, words }) => {
    const contact = contactById(contacts, id);
    return contact && !matches.includes(contact) ? { contact, words } : [];
  });
};

/**
 * Close matches are worked out once the matches are painted. Until then the last
 * ones stay, so that cards do not blink with each keystroke.
 */
export const useCloseMatches = (found, contacts, prepare) => {
  const wanted = found?.total < SCREENFUL ? found : undefined;
  const painted = useAfterPaint(wanted, () => !wanted || prepare());
  const close = useMemo(() => {
    if (!wanted || !painted) return NONE;
    return painted === wanted
      ? wanted.close()
      : carryOver(painted, wanted, contacts);
  }, [wanted, painted, contacts]);

  // The matches have only just run out, so it is too soon to say that nothing does.
  const awaitsClose = wanted?.total === 0 && painted?.total !== 0;
  return { close, awaitsClose };
};
