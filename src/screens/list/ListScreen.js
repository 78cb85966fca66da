import { useHeaderHeight } from '@react-navigation/elements';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useContactCommands } from '../../commands/useContactCommands';
import { SearchBox } from '../../components/Inputs/SearchBox';
import { labelById } from '../../config/labels';
import { useSettled } from '../../hooks/useSettled';
import { useAppState, useRegion } from '../../providers/AppProvider';
import { useFilters } from '../../providers/FilterProvider';
import { prefillFrom } from '../../rules/numbers/offers';
import { AddButton } from './AddButton';
import { AddFromQuery } from './AddFromQuery';
import { ContactList } from './ContactList';
import { DamageNotice } from './DamageNotice';
import { EmptyList } from './EmptyList';
import { FilterChips } from './FilterChips';
import { ListRow } from './ListRow';
import { ReminderWarning, useReminderWarning } from './ReminderWarning';
import { ResultLine } from './ResultLine';
import { TABS } from './tabs';
import { useListSearch } from './useListSearch';
import { useOpenRow } from './useOpenRow';

/** Both the Active list and the Archive. */
export const ListScreen = ({ route: { name: tab }, navigation }) => {
  const { other } = TABS[tab];
  const isHome = tab === 'Active';
  const commands = useContactCommands();
  const filters = useFilters();
  const search = useListSearch(tab);
  const openRow = useOpenRow();
  const warning = useReminderWarning();
  // These move the cards without the owner's doing.
  const reorders = useAppState((state) => state.reorders);
  const steady = useSettled(`${reorders} ${Boolean(warning)}`);
  const { query, chip, words, rows, counts, totals } = search;
  const onlyOthersShown =
    words.length > 0 && counts[chip] === 0 && rows.length > 0;

  const region = useRegion();
  const addFromQuery = () =>
    commands.add({
      ...prefillFrom(query, region),
      labelId: labelById(chip)?.id ?? null,
    });
  const add = () => (search.foundNobody ? addFromQuery() : commands.add());
  const openOther = () => navigation.navigate(other);

  return (
    // Android is edge-to-edge, so there too the keyboard resizes nothing.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={useHeaderHeight()}
      style={styles.screen}
    >
      {isHome && <ReminderWarning warning={warning} />}
      {search.anyContacts && (
        <>
          <SearchBox
            value={query}
            onChange={(text) => filters.set({ query: text })}
            onFocus={search.prepare}
          />
          <FilterChips chip={chip} counts={counts} totals={totals} />
        </>
      )}
      <ResultLine
        tab={tab}
        search={search}
        onClear={filters.clear}
        onOpenOther={openOther}
      />
      <ContactList
        search={search}
        openRow={openRow}
        renderRow={(row) => (
          <ListRow
            row={row}
            tab={tab}
            chip={chip}
            words={search.wordsFor(row.contact)}
            commands={commands}
            justMoved={!steady}
            openRow={openRow}
          />
        )}
        onRevealed={filters.noteRevealed}
        header={isHome && <DamageNotice />}
        footer={
          onlyOthersShown ? <AddFromQuery quiet onPress={addFromQuery} /> : null
        }
        whenEmpty={
          <EmptyList
            tab={tab}
            search={search}
            onAdd={add}
            onOpenOther={openOther}
          />
        }
      />
      {isHome && <AddButton openRow={openRow} onPress={add} />}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({ screen: { flex: 1 } });
