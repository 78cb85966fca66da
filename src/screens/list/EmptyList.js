import { Button } from '../../components/Buttons/Button';
import { EmptyState } from '../../components/Notices/EmptyState';
import { Text } from '../../components/Texts/Text';
import { counted } from '../../rules/wording';
import { TABS } from './tabs';

export const EmptyList = ({ tab, search, onAdd, onOpenOther }) => {
  const { filtering, words } = search;

  if (search.awaitsClose) return null;

  // The result line above has already said that nothing matches.
  if (filtering) {
    return (
      <Text $center $tone="muted" style={{ padding: 16 }}>
        {words.length > 0
          ? 'No active or archived contact has that name or number.'
          : TABS[tab].noneUnderChip}
      </Text>
    );
  }

  const isHome = tab === 'Active';
  const archived = isHome ? search.countOtherTab() : 0;
  return (
    <EmptyState {...TABS[tab].empty}>
      {isHome && <Button icon="plus" label="Add" onPress={onAdd} />}
      {archived > 0 && (
        <Button
          kind="plain"
          icon="archive-outline"
          label={`${counted(archived, 'contact')} in the Archive`}
          onPress={onOpenOther}
        />
      )}
    </EmptyState>
  );
};
