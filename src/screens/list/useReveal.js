import { useEffect, useEffectEvent, useRef } from 'react';
import { ADD_BUTTON_REACH } from './AddButton';

// Rows are measured, and a sheet and its keyboard go, within this time.
const SETTLING_MS = 800;

/**
 * Scrolls `list` to its top for each new filter, and to the card of `revealId`.
 * Returns handlers for the list.
 */
export const useReveal = (list, layout, search) => {
  const { rows, filterKey, revealId, stopRevealing } = search;
  const view = useRef({ offset: 0, height: 0 });

  const scrollTo = (offset) => {
    view.current.offset = offset;
    list.current.scrollToOffset({ offset, animated: false });
  };

  const reveal = () => {
    const index = revealId ? rows.findIndex(({ id }) => id === revealId) : -1;
    const { offset: top, height } = view.current;
    if (index < 0 || height === 0) return;
    const { offset, length } = layout.of(rows, index);
    if (offset < top || offset + length > top + height - ADD_BUTTON_REACH) {
      scrollTo(Math.max(0, offset - Math.max(0, height - length) / 3));
    }
  };

  const toTop = useEffectEvent(() => view.current.offset > 0 && scrollTo(0));
  useEffect(() => void toTop(), [filterKey]);

  const onRows = useEffectEvent(reveal);
  useEffect(() => onRows(), [revealId, rows]);

  useEffect(() => {
    if (!revealId) return undefined;
    const timer = setTimeout(stopRevealing, SETTLING_MS);
    return () => clearTimeout(timer);
  }, [revealId, stopRevealing]);

  return {
    onScroll({ nativeEvent }) {
      view.current.offset = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent }) {
      view.current.height = nativeEvent.layout.height;
      reveal();
    },
    onContentSizeChange: reveal,
  };
};
