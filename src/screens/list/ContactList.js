import { memo, useMemo, useRef, useState } from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import { SCREENFUL } from '../../rules/search/search';
import { ADD_BUTTON_REACH } from './AddButton';
import { createRowLayout } from './rowLayout';
import { createRowKeys } from './rows';
import { useReveal } from './useReveal';

// With room for headings.
const FIRST_ROWS = SCREENFUL + 1;

const heightIn = ({ nativeEvent }) => nativeEvent.layout.height;

// Keeps what it last drew while it is `postponed`.
const Cell = memo(
  function Cell({ row, layout, renderRow }) {
    return (
      <View
        style={styles.row}
        onLayout={(event) => layout.noteRow(row, heightIn(event))}
      >
        {renderRow(row)}
      </View>
    );
  },
  (_, { postponed }) => postponed,
);

export const ContactList = ({
  search,
  openRow,
  renderRow,
  onRevealed,
  header,
  footer,
  whenEmpty,
}) => {
  const { rows, filterKey, justFiltered, showAll } = search;
  const list = useRef();
  const [layout] = useState(createRowLayout);
  // While a filter changes, the focus is in the search box or on a chip.
  const keyOf = useMemo(createRowKeys, [filterKey]);
  const scrolling = useReveal(list, layout, search, onRevealed);

  return (
    <FlatList
      ref={list}
      testID="contact-list"
      data={rows}
      keyExtractor={keyOf}
      getItemLayout={layout.of}
      // A new filter redraws what is in view at once, and the rest right after.
      renderItem={({ item, index }) => (
        <Cell
          row={item}
          layout={layout}
          renderRow={renderRow}
          postponed={justFiltered && index >= FIRST_ROWS}
        />
      )}
      ListHeaderComponent={
        <View onLayout={(event) => layout.noteHeader(heightIn(event))}>
          {header}
        </View>
      }
      ListFooterComponent={footer}
      ListEmptyComponent={whenEmpty}
      initialNumToRender={FIRST_ROWS}
      maxToRenderPerBatch={4}
      windowSize={5}
      onEndReached={showAll}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => {
        Keyboard.dismiss();
        openRow.close();
        if (search.revealId) onRevealed();
      }}
      contentContainerStyle={styles.rows}
      {...scrolling}
    />
  );
};

const styles = StyleSheet.create({
  rows: {
    flexGrow: 1,
    paddingHorizontal: 10,
    paddingBottom: ADD_BUTTON_REACH + 16,
  },
  row: { paddingVertical: 5 },
});
