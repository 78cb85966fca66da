// Tells the second half of a double tap from a tap that is meant.
export const DOUBLE_TAP_MS = 500;
// A finger that taps twice lands well within this; the next button does not.
export const SAME_SPOT_PX = 30;

/** { x, y, time }, or nothing for a press by keyboard or screen reader. */
export const touchOf = (event) => {
  const { pageX, pageY, timestamp, timeStamp, detail } =
    event?.nativeEvent ?? {};
  // A browser gives such a press a place too, but no click count.
  if (pageX === undefined || detail === 0) return undefined;
  // When it was touched, which a busy app may hear of much later.
  return { x: pageX, y: pageY, time: timestamp ?? timeStamp };
};

/** A touch's `toggle` names its control, if that is meant to be tapped again. */
export const isSecondTap = (first, touch) =>
  first !== undefined &&
  touch.time - first.time < DOUBLE_TAP_MS &&
  Math.abs(touch.x - first.x) <= SAME_SPOT_PX &&
  Math.abs(touch.y - first.y) <= SAME_SPOT_PX &&
  !(touch.toggle && touch.toggle === first.toggle);
