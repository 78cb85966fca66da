import { useHeaderHeight } from '@react-navigation/elements';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useContactCommands } from '../../commands/useContactCommands';
import { Button } from '../../components/Buttons/Button';
import { SearchBox } from '../../components/Inputs/SearchBox';
import { labelById } from '../../config/labels';
import { useSettled } from '../../hooks/useSettled';
import { useAppState, useRegion } from '../../providers/AppProvider';
import { useFilters } from '../../providers/FilterProvider';
import { prefillFrom } from '../../rules/numbers/offers';
import { AddButton } from './AddButton';
import { ContactList } from './ContactList';
import { DamageNotice } from './DamageNotice';
import { EmptyList } from './EmptyList';
import { FilterChips } from './FilterChips';
import { ListRow } from './ListRow';
import { ReminderWarning, useReminderWarning } from './ReminderWarning';
import { ResultLine } from './ResultLine';
import { TABS } from './tabs';
import { useListSearch } from './useListSearch';

/** Both the Active list and the Archive. */
export const ListScreen = ({ route: { name: tab }, navigation }) => {
  const { other } = TABS[tab];
  const isHome = tab === 'Active';
  const commands = useContactCommands();
  const filters = useFilters();
  const inFront = useIsFocused();
  const search = useListSearch(tab, inFront);
  // The card that is swiped open. The add button could cover its actions.
  const [openId, setOpenId] = useState();
  if (openId && !inFront) setOpenId(undefined);
  const warning = useReminderWarning();
  // These move the cards without the owner's doing.
  const reorders = useAppState((state) => state.reorders);
  const steady = useSettled(`${reorders} ${Boolean(warning)}`);
  const { query, chip, words, rows, counts, totals } = search;
  const noneHere =
    words.length > 0 && counts[chip] === 0 && !search.awaitsClose;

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
      style={{ flex: 1 }}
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
        onDrag={() => setOpenId(undefined)}
        renderRow={(row) => (
          <ListRow
            row={row}
            tab={tab}
            chip={chip}
            words={search.wordsFor(row.contact)}
            commands={commands}
            justMoved={!steady}
            openId={openId}
            setOpenId={setOpenId}
          />
        )}
        header={isHome && <DamageNotice />}
        ListFooterComponent={
          noneHere ? (
            <Button
              icon="plus"
              label="Add as a new contact"
              kind={rows.length > 0 ? 'plain' : 'filled'}
              style={{ alignSelf: 'center' }}
              onPress={addFromQuery}
            />
          ) : null
        }
        ListEmptyComponent={
          <EmptyList
            tab={tab}
            search={search}
            onAdd={add}
            onOpenOther={openOther}
          />
        }
      />
      {isHome && !openId && <AddButton onPress={add} />}
    </KeyboardAvoidingView>
  );
};
