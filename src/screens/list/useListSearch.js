import { memoize } from 'es-toolkit/function/memoize';
import { useMemo } from 'react';
import { useAppState, useRegion } from '../../providers/AppProvider';
import { useFilter } from '../../providers/FilterProvider';
import { cachePerObject } from '../../rules/cachePerObject';
import { parseQuery } from '../../rules/search/query';
import { ALL_LABELS, createSearch, underChip } from '../../rules/search/search';
import { TABS } from './tabs';

// Shared by both tabs, since each also counts the other's matches.
const searchOf = cachePerObject((list) =>
  memoize((region) => createSearch(list, region)),
);

const NOTHING = { counts: { [ALL_LABELS]: 0 } };

/** What a tab shows for its query and chip, and what they leave out. */
export const useListSearch = (tab) => {
  const region = useRegion();
  const contacts = useAppState(({ data }) => data.contacts);
  const { query, chip } = useFilter(tab);
  const words = useMemo(() => parseQuery(query, region), [query, region]);

  return useMemo(() => {
    const searchIn = (name) => searchOf(TABS[name].select(contacts))(region);
    const { other } = TABS[tab];
    const search = searchIn(tab);
    const filtering = words.length > 0 || chip !== ALL_LABELS;
    const { matches, counts } = search.find(words);
    const elsewhere = filtering ? searchIn(other).find(words) : NOTHING;
    const shown =
      chip === ALL_LABELS
        ? matches
        : matches.filter((contact) => underChip(contact, chip));

    return {
      query,
      chip,
      words,
      filtering,
      shown,
      counts,
      unfilteredCounts: search.everything.counts,
      otherTabCounts: elsewhere.counts,
      suggestions: shown.length === 0 ? search.suggest(words, chip) : [],
      prepare: () => [tab, other].forEach((name) => searchIn(name).prepare()),
    };
  }, [contacts, tab, query, chip, words, region]);
};
