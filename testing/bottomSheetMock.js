// Without layout the real sheet never finishes closing. The browser tests run
// the real one.
import { useImperativeHandle } from 'react';
import { ScrollView, TextInput } from 'react-native';

export default function BottomSheet({ ref, onChange, onClose, children }) {
  useImperativeHandle(ref, () => ({
    forceClose: onClose,
    snapToIndex: onChange,
  }));
  return children;
}

export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;
