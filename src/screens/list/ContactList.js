import { useRef, useState } from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import { SCREENFUL } from '../../rules/search/search';
import { ADD_BUTTON_REACH } from './AddButton';
import { createRowLayout } from './rowLayout';
import { useReveal } from './useReveal';

// With room for headings.
const FIRST_ROWS = SCREENFUL + 1;

const heightIn = ({ nativeEvent }) => nativeEvent.layout.height;

export const ContactList = ({
  search,
  openRow,
  renderRow,
  onRevealed,
  header,
  footer,
  whenEmpty,
}) => {
  const { rows, showAll } = search;
  const list = useRef();
  const [layout] = useState(createRowLayout);
  const scrolling = useReveal(list, layout, search, onRevealed);

  return (
    <FlatList
      ref={list}
      testID="contact-list"
      data={rows}
      keyExtractor={({ id }) => id}
      getItemLayout={layout.of}
      renderItem={({ item }) => (
        <View
          style={styles.row}
          onLayout={(event) => layout.noteRow(item, heightIn(event))}
        >
          {renderRow(item)}
        </View>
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
