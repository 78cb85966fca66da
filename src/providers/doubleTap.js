// Tells the second half of a double tap from a tap that is meant.
export const DOUBLE_TAP_MS = 500;
export const STRAY_CALL_MS = 1000;
// A finger that taps twice lands well within this; the next button does not.
const SAME_SPOT_PX = 30;

/** { x, y, time }, or nothing for a press by keyboard or screen reader. */
export const touchOf = (event) => {
  const { pageX, pageY, timestamp, timeStamp, detail } =
    event?.nativeEvent ?? {};
  // A browser gives such a press a place too, but no click count.
  if (pageX === undefined || detail === 0) return undefined;
  // When it was touched, which a busy app may hear of much later.
  return { x: pageX, y: pageY, time: timestamp ?? timeStamp };
};

const repeats = (first, touch, withinMs) =>
  first !== undefined &&
  touch.time - first.time < withinMs &&
  Math.abs(touch.x - first.x) <= SAME_SPOT_PX &&
  Math.abs(touch.y - first.y) <= SAME_SPOT_PX;

/** A touch names its `control`, which may be tapped again at once if it `toggles`. */
export const isSecondTap = (first, touch) =>
  repeats(first, touch, DOUBLE_TAP_MS) &&
  !(touch.toggles && touch.control === first.control);

/**
 * A slow second tap on a button that has gone, such as Save, can land on a
 * stranger's Call. So a control that `dials` stays wary of that spot for longer.
 */
export const isStrayCall = (first, touch) =>
  Boolean(touch.dials) &&
  repeats(first, touch, STRAY_CALL_MS) &&
  touch.control !== first.control;
