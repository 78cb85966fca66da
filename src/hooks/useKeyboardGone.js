import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

const SLOWEST_HIDE_MS = 400;

/** False until a keyboard that was up at the first render has gone. */
export const useKeyboardGone = () => {
  const [gone, setGone] = useState(() => !Keyboard.isVisible());
  useEffect(() => {
    if (gone) return undefined;
    const finish = () => setGone(true);
    const listener = Keyboard.addListener('keyboardDidHide', finish);
    const timer = setTimeout(finish, SLOWEST_HIDE_MS);
    return () => {
      listener.remove();
      clearTimeout(timer);
    };
  }, [gone]);
  return gone;
};
