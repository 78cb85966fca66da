// Without layout the real sheet never finishes closing. The browser tests run
// the real one.
import { useImperativeHandle } from 'react';
import { ScrollView, TextInput } from 'react-native';

export default function BottomSheet({ ref, onClose, children }) {
  useImperativeHandle(ref, () => ({ forceClose: onClose }));
  return children;
}

export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;
export const BottomSheetBackdrop = () => null;
