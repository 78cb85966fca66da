import { createContext, useContext, useMemo } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

// The default, half the actions' width, is out of reach from the left of a card.
const SWIPE_TO_OPEN_PX = 40;

const SlotsContext = createContext();

const Slot = ({ name }) => useContext(SlotsContext)[name];

const renderActions = () => <Slot name="actions" />;

/**
 * Swipes `children` aside to show `actions`. Both arrive through context, since
 * drawing a Swipeable again sets up all its gestures again.
 */
export const SwipeFrame = ({ ref, onOpening, onClosed, ...slots }) => {
  const frame = useMemo(
    () => (
      <Swipeable
        ref={ref}
        overshootRight={false}
        rightThreshold={SWIPE_TO_OPEN_PX}
        renderRightActions={renderActions}
        onSwipeableOpenStartDrag={onOpening}
        onSwipeableClose={onClosed}
      >
        <Slot name="children" />
      </Swipeable>
    ),
    [ref, onOpening, onClosed],
  );
  return <SlotsContext.Provider value={slots}>{frame}</SlotsContext.Provider>;
};
