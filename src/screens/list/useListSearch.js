import { useMemo, useState } from 'react';
import { weakMapMemoize } from 'reselect';
import { useAppState, useRegion } from '../../providers/AppProvider';
import { NO_FILTER } from '../../providers/FilterProvider';
import { contactById } from '../../rules/lists';
import { parseQuery } from '../../rules/search/query';
import {
  ALL_LABELS,
  countByChip,
  FIRST_PAGE,
  SCREENFUL,
  searchOf,
  underChip,
} from '../../rules/search/search';
import { groupedRows } from './rows';
import { TABS } from './tabs';
import { useAfterPaint } from './useAfterPaint';
import { useListInputs } from './useListInputs';

const NONE = [];

// Kept, so that clearing a query does not lay thousands of rows out again. Months
// begin at local midnight, so callers add the time zone to the cache's key.
const rowsUnder = weakMapMemoize((layOut, list, chip) =>
  layOut(list.filter((contact) => underChip(contact, chip))),
);

// Close matches are worked out once the matches are painted. Until then the last
// ones stay, so that cards do not blink with each keystroke.
const closeMatchesOf = (found, earlier, contacts) => {
  if (!found || !earlier || found.total >= SCREENFUL) return NONE;
  if (earlier === found) return found.close();
  const matches = Object.values(found.groups()).flat();
  return earlier.close().flatMap(({ contact: { id }, words }) => {
    const contact = contactById(contacts, id);
    return contact && !matches.includes(contact) ? { contact, words } : [];
  });
};

/** What a tab shows for its query and chip. */
export const useListSearch = (tab) => {
  const { select, layOut, other } = TABS[tab];
  const region = useRegion();
  const { contacts, filter } = useListInputs();
  const { query, chip, toReveal } = contacts.length > 0 ? filter : NO_FILTER;
  const revealId = toReveal[tab];
  const list = select(contacts);

  const words = useMemo(() => parseQuery(query), [query]);
  const found = useMemo(
    () => words.length > 0 && searchOf(contacts, region).find(words, tab, chip),
    [contacts, region, words, tab, chip],
  );
  const filterKey = `${chip} ${query}`;
  const painted = useAfterPaint(
    useMemo(() => ({ found, filterKey }), [found, filterKey]),
    () =>
      !found ||
      found.total >= SCREENFUL ||
      searchOf(contacts, region).prepareClose(),
  );
  const earlier = painted.found;
  const close = useMemo(
    () => closeMatchesOf(found, earlier, contacts),
    [found, earlier, contacts],
  );

  // Matches past the first page are grouped once the list has a use for them.
  const [allShownFor, setAllShownFor] = useState();
  if (revealId && allShownFor !== filterKey) setAllShownFor(filterKey);
  const limit = allShownFor === filterKey ? Infinity : FIRST_PAGE;

  const timeZone = useAppState(({ locale }) => locale.timeZone);
  const rows = useMemo(
    () =>
      found
        ? groupedRows({
            ...found.groups(limit),
            close: close.map(({ contact }) => contact),
          })
        : rowsUnder(layOut, list, chip, timeZone),
    [found, limit, close, layOut, list, chip, timeZone],
  );

  const totals = countByChip(list);
  const counts = found ? found.counts : totals;
  return {
    query,
    chip,
    filterKey,
    justFiltered: painted.filterKey !== filterKey,
    revealId,
    words,
    rows,
    counts,
    totals,
    countOtherTab: () => countByChip(TABS[other].select(contacts))[chip],
    anyContacts: contacts.length > 0,
    filtering: Boolean(found) || chip !== ALL_LABELS,
    otherTabCount: found ? found.otherTotal : 0,
    foundNobody: Boolean(found) && found.total === 0,
    /** The words to highlight in a card. */
    wordsFor: (contact) =>
      close.find((each) => each.contact === contact)?.words ?? words,
    closeCount: close.length,
    // The matches have just run out, and close ones may be about to come.
    awaitsClose: Boolean(found) && earlier !== found && earlier.total !== 0,
    showAll: () => found.total > limit && setAllShownFor(filterKey),
    prepare: () => searchOf(contacts, region).prepare(),
  };
};
