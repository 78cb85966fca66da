import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { useOwnOverlay } from '../../providers/OverlayProvider';

const ANIMATION = { duration: 200 };
const OPENS_WITHIN_MS = 1500;
const LIFTED_AFTER_MS = 350;

// The library takes its handle as a component, and would mount a new one afresh.
const HeaderContext = createContext();
const Header = () => useContext(HeaderContext);

/** The part of a Sheet that slides. `header` stays put while the rest scrolls. */
export const SheetPanel = ({
  title,
  header,
  scrolls,
  swipesAway,
  endsInField,
  children,
}) => {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const { close, leaving, report } = useOwnOverlay();
  const sheet = useRef();
  const scroll = useRef();
  const [opened, setOpened] = useState(false);
  const [attempt, setAttempt] = useState(1);

  useEffect(() => {
    if (leaving) sheet.current.forceClose();
    if (leaving || opened) return undefined;
    // Mounted while JavaScript is busy, the library can stay off screen and deaf
    // to the keyboard for good. What was typed is held above it.
    const timer = setTimeout(
      () => setAttempt(attempt + 1),
      OPENS_WITHIN_MS * attempt,
    );
    return () => clearTimeout(timer);
  }, [leaving, opened, attempt]);

  // The library lifts the sheet over the keyboard, but scrolls to no field.
  useEffect(() => {
    if (!endsInField) return undefined;
    let timer;
    const listener = Keyboard.addListener('keyboardDidShow', () => {
      timer = setTimeout(() => scroll.current.scrollToEnd(), LIFTED_AFTER_MS);
    });
    return () => {
      listener.remove();
      clearTimeout(timer);
    };
  }, [endsInField]);

  return (
    <View role="dialog" aria-modal aria-label={title} style={styles.frame}>
      <HeaderContext.Provider value={header}>
        <BottomSheet
          key={attempt}
          ref={sheet}
          onAnimate={() => setOpened(true)}
          onChange={() => setOpened(true)}
          onClose={() => close()}
          animationConfigs={ANIMATION}
          topInset={top}
          // A drag would cancel the press of a thumb that slides on Save.
          enableHandlePanningGesture={false}
          enablePanDownToClose={swipesAway}
          keyboardBlurBehavior="restore"
          backgroundComponent={null}
          handleComponent={Header}
          // Otherwise a screen reader treats the whole sheet as one slider.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          style={{
            overflow: 'hidden',
            borderTopLeftRadius: 16,
            borderTopRightRadius: 16,
            borderTopWidth: 1,
            borderColor: colors.line,
            backgroundColor: colors.page,
          }}
        >
          <BottomSheetScrollView
            ref={scroll}
            scrollEnabled={scrolls}
            onContentSizeChange={(_, bodyHeight) => report({ bodyHeight })}
            keyboardShouldPersistTaps="always"
            contentContainerStyle={{ paddingBottom: bottom }}
          >
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </HeaderContext.Provider>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, pointerEvents: 'box-none' },
});
