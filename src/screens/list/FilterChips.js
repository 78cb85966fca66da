import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/Buttons/Chip';
import { LABELS } from '../../config/labels';
import { ALL_LABELS, NO_LABEL } from '../../rules/search/search';

const CHIPS = [{ id: ALL_LABELS, name: 'All' }, ...LABELS];
const WITH_NO_LABEL = [...CHIPS, { id: NO_LABEL, name: 'No label' }];

export const FilterChips = ({ search, onChoose }) => {
  const { chip, counts, unfilteredCounts: totals } = search;
  const mixed = totals[NO_LABEL] > 0 && totals[NO_LABEL] < totals[ALL_LABELS];
  const chips = mixed || chip === NO_LABEL ? WITH_NO_LABEL : CHIPS;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {chips.map(({ id, name, color }) => (
        <Chip
          key={id}
          testID={`filter-${id}`}
          name={name}
          color={color}
          count={counts[id]}
          chosen={id === chip}
          onPress={() => onChoose(id === chip ? ALL_LABELS : id)}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6, paddingHorizontal: 10, paddingBottom: 4 },
});
