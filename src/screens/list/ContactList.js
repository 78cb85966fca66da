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
  onDrag,
  renderRow,
  header,
  ...props
}) => {
  const { rows, showAll } = search;
  const list = useRef();
  const [layout] = useState(createRowLayout);
  const scrolling = useReveal(list, layout, search);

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
      initialNumToRender={FIRST_ROWS}
      maxToRenderPerBatch={4}
      // A keystroke draws every mounted card again.
      windowSize={search.words.length > 0 ? 3 : 5}
      onEndReached={showAll}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => {
        Keyboard.dismiss();
        onDrag();
        search.stopRevealing();
      }}
      contentContainerStyle={styles.rows}
      {...scrolling}
      {...props}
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
