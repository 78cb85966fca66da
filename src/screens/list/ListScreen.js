import { useContactCommands } from '../../commands/useContactCommands';
import { Button } from '../../components/Buttons/Button';
import { SearchBox } from '../../components/Inputs/SearchBox';
import { Column } from '../../components/Layout/Column';
import { EmptyState } from '../../components/Notices/EmptyState';
import { useDates } from '../../hooks/useDates';
import { useAppState } from '../../providers/AppProvider';
import { NO_FILTER, useFilters } from '../../providers/FilterProvider';
import { ALL_LABELS } from '../../rules/search/search';
import { describeStatus } from '../../rules/wording';
import { AddButton } from './AddButton';
import { ContactList } from './ContactList';
import { FilterChips } from './FilterChips';
import { DamageNotice } from './DamageNotice';
import { RemindersOff } from './RemindersOff';
import { NoMatches } from './NoMatches';
import { ResultLine } from './ResultLine';
import { TABS } from './tabs';
import { useListSearch } from './useListSearch';

/** Both the Active list and the Archive. */
export const ListScreen = ({ route: { name: tab }, navigation }) => {
  const { Row, other, empty } = TABS[tab];
  const isHome = tab === 'Active';
  const commands = useContactCommands(navigation);
  const filters = useFilters();
  const search = useListSearch(tab);
  const now = useAppState((state) => state.now);
  const dates = useDates();
  const { query, words } = search;

  const renderRow = (contact, testID) => (
    <Row
      testID={testID}
      contact={contact}
      words={words}
      commands={commands}
      {...describeStatus(contact, now, dates)}
    />
  );

  const whenEmpty = search.filtering ? (
    <NoMatches
      search={search}
      renderSuggestion={(contact) => renderRow(contact, 'suggestion-row')}
      onClear={() => filters.set(tab, NO_FILTER)}
      onAdd={commands.add}
    />
  ) : (
    <EmptyState {...empty}>
      {isHome && (
        <Button icon="plus" label="Add" onPress={() => commands.add()} />
      )}
    </EmptyState>
  );

  return (
    <Column $fill $gap={0}>
      {isHome && <RemindersOff />}
      <SearchBox
        value={query}
        onChange={(text) => filters.set(tab, { query: text })}
        onFocus={search.prepare}
      />
      <FilterChips
        search={search}
        onChoose={(id) => filters.set(tab, { chip: id })}
      />
      <ResultLine
        search={search}
        otherTab={other}
        onLiftChip={() => filters.set(tab, { chip: ALL_LABELS })}
        onOpenOther={(chipThere) => {
          filters.set(other, { query, chip: chipThere });
          navigation.navigate(other);
        }}
      />
      <ContactList
        search={search}
        renderRow={(contact) => renderRow(contact, 'contact-row')}
        header={isHome ? DamageNotice : null}
        whenEmpty={whenEmpty}
      />
      {isHome && <AddButton onPress={commands.add} />}
    </Column>
  );
};
