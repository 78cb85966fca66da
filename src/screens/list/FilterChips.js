import { partition } from 'es-toolkit/array/partition';
import { sumBy } from 'es-toolkit/math/sumBy';
import { memo, useCallback, useEffect, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/Buttons/Chip';
import { LABELS } from '../../config/labels';
import { useFilters } from '../../providers/FilterProvider';
import { ALL_LABELS, NO_LABEL } from '../../rules/search/search';

const ALL = { id: ALL_LABELS, name: 'All' };
const UNLABELLED = { id: NO_LABEL, name: 'No label' };
const GAP = 6;
const MARGIN = 10;

/** Labels that the tab's contacts use come first, whatever is typed. */
const chipsFor = (totals, chosen) => {
  const [used, unused] = partition(LABELS, ({ id }) => totals[id] > 0);
  const mixed = totals[NO_LABEL] > 0 && used.length > 0;
  return [
    ALL,
    ...used,
    ...(mixed || chosen === NO_LABEL ? [UNLABELLED] : []),
    ...unused,
  ];
};

export const FilterChips = memo(function FilterChips({ chip, counts, totals }) {
  const filters = useFilters();
  const chips = useMemo(() => chipsFor(totals, chip), [totals, chip]);

  const row = useRef();
  const offset = useRef(0);
  const widths = useRef({}).current;

  // Moves no further than it must, so a chip in view stays under the finger.
  const showChosen = useCallback(() => {
    const place = chips.findIndex(({ id }) => id === chip);
    const start = sumBy(chips.slice(0, place), ({ id }) => widths[id] + GAP);
    const least = start + widths[chip] + 2 * MARGIN - widths.row;
    const x = Math.min(start, Math.max(offset.current, least));
    if (x >= 0 && x !== offset.current) row.current.scrollTo({ x });
  }, [chips, chip, widths]);
  useEffect(showChosen, [showChosen]);

  // Counts change the chips' widths with each keystroke.
  const measure =
    (id) =>
    ({ nativeEvent }) => {
      widths[id] = nativeEvent.layout.width || undefined;
      if (chip !== ALL_LABELS) showChosen();
    };

  return (
    <ScrollView
      ref={row}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        offset.current = nativeEvent.contentOffset.x;
      }}
      onLayout={measure('row')}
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
          onLayout={measure(id)}
          onPress={() => filters.set({ chip: id === chip ? ALL_LABELS : id })}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: GAP, paddingHorizontal: MARGIN, paddingBottom: 4 },
});
