// Tells the second half of a double tap from a tap that is meant.
import { DOUBLE_TAP_MS, LONGEST_HOLD_MS, STRAY_CALL_MS } from '../config/waits';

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
const isSecondTap = (first, touch) =>
  repeats(first, touch, DOUBLE_TAP_MS) &&
  !(touch.toggles && touch.control === first.control);

/**
 * A slow second tap on a button that has gone, such as Save, can land on a
 * stranger's Call. So a control that `dials` stays wary of that spot for longer.
 */
const isStrayCall = (first, touch) =>
  Boolean(touch.dials) &&
  repeats(first, touch, STRAY_CALL_MS) &&
  touch.control !== first.control;

/** `admit(event, { control, toggles, dials })` says whether a press may act. */
export const createTapGuard = () => {
  let last;
  return (event, traits) => {
    const place = touchOf(event);
    if (!place) return true;
    const touch = { ...place, ...traits, since: place.time };
    const first = place.time - last?.since < LONGEST_HOLD_MS ? last : undefined;
    const second = isSecondTap(first, touch);
    const stray = isStrayCall(first, touch);
    // A third tap is no more meant than the second, wherever that one drifted.
    if (second) last = { ...first, ...place };
    else last = stray ? { ...touch, since: first.since } : touch;
    return !second && !stray;
  };
};
