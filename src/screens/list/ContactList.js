import { useDeferredValue, useEffect, useRef } from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import { closeOpenRow } from './openRow';

const SCREENFUL = 7;

const byId = ({ id }) => id;
// A keystroke replaces most rows, and refilling one is cheaper than making one.
const byPlace = (_, place) => String(place);

export const ContactList = ({ search, renderRow, header, whenEmpty }) => {
  const { shown, filtering, query, chip } = search;
  const filter = `${chip} ${query}`;

  const list = useRef();
  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  // A new filter draws what is in view at once, and the rest right after.
  const justFiltered = useDeferredValue(filter) !== filter;

  return (
    <FlatList
      ref={list}
      testID="contact-list"
      data={justFiltered ? shown.slice(0, SCREENFUL) : shown}
      keyExtractor={filtering ? byPlace : byId}
      renderItem={({ item }) => (
        <View style={styles.row}>{renderRow(item)}</View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={whenEmpty}
      initialNumToRender={SCREENFUL}
      maxToRenderPerBatch={4}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => {
        Keyboard.dismiss();
        closeOpenRow();
      }}
      contentContainerStyle={styles.rows}
    />
  );
};

const styles = StyleSheet.create({
  // The bottom padding lets the last row scroll clear of the add button.
  rows: { flexGrow: 1, paddingHorizontal: 10, paddingBottom: 92 },
  row: { paddingVertical: 5 },
});
