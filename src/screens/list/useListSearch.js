import { useMemo, useState } from 'react';
import { weakMapMemoize } from 'reselect';
import { useDates } from '../../hooks/useDates';
import { useRegion } from '../../providers/AppProvider';
import { NO_FILTER, useFilters } from '../../providers/FilterProvider';
import { parseQuery } from '../../rules/search/query';
import {
  ALL_LABELS,
  countByChip,
  FIRST_PAGE,
  searchOf,
  underChip,
} from '../../rules/search/search';
import { groupedRows } from './rows';
import { TABS } from './tabs';
import { useCloseMatches } from './useCloseMatches';
import { useListInputs } from './useListInputs';

// Kept, so that clearing a query does not lay thousands of rows out again.
const rowsUnder = weakMapMemoize((layOut, list, chip, dates) =>
  layOut(
    list.filter((contact) => underChip(contact, chip)),
    dates,
  ),
);

/** What a tab shows for its query and chip. */
export const useListSearch = (tab, inFront) => {
  const { select, layOut, other } = TABS[tab];
  const region = useRegion();
  const { contacts, filter } = useListInputs(inFront);
  const { query, chip } = contacts.length > 0 ? filter : NO_FILTER;
  const filterKey = `${chip} ${query}`;
  const revealId = inFront && tab === 'Active' && filter.revealId;
  const list = select(contacts);

  // `found` is undefined without a query.
  const words = useMemo(() => parseQuery(query), [query]);
  const hasQuery = words.length > 0;
  const found = useMemo(
    () =>
      hasQuery ? searchOf(contacts, region).find(words, tab, chip) : undefined,
    [hasQuery, contacts, region, words, tab, chip],
  );
  const { close, awaitsClose } = useCloseMatches(found, contacts, () =>
    searchOf(contacts, region).prepareClose(),
  );

  // Matches past the first page are grouped once the list has a use for them.
  const [allShownFor, setAllShownFor] = useState();
  if (revealId && allShownFor !== filterKey) setAllShownFor(filterKey);
  const limit = allShownFor === filterKey ? Infinity : FIRST_PAGE;

  const dates = useDates();
  const rows = useMemo(
    () =>
      found
        ? groupedRows({
            ...found.groups(limit),
            close: close.map(({ contact }) => contact),
          })
        : rowsUnder(layOut, list, chip, dates),
    [found, limit, close, layOut, list, chip, dates],
  );

  const totals = countByChip(list);
  return {
    query,
    chip,
    filterKey,
    revealId,
    stopRevealing: useFilters().stopRevealing,
    words,
    rows,
    counts: found?.counts ?? totals,
    totals,
    countOtherTab: () => countByChip(TABS[other].select(contacts))[chip],
    anyContacts: contacts.length > 0,
    filtering: hasQuery || chip !== ALL_LABELS,
    otherTabCount: found?.otherTotal ?? 0,
    foundNobody: found?.total === 0,
    /** The words to highlight in a card. */
    wordsFor: (contact) =>
      close.find((each) => each.contact === contact)?.words ?? words,
    closeCount: close.length,
    awaitsClose,
    showAll: () => found?.total > limit && setAllShownFor(filterKey),
    prepare: () => searchOf(contacts, region).prepare(),
  };
};
