import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { createStore as createState } from 'zustand';
import { hideToast } from '../../providers/toasts';

const createOpenRow = () => {
  const state = createState(() => ({ row: undefined }));
  const close = () => state.getState().row?.current?.close();
  return {
    state,
    close,
    noteOpening(row) {
      if (state.getState().row !== row) close();
      state.setState({ row });
      // It could cover the row's actions.
      hideToast();
    },
    noteClosed(row) {
      if (state.getState().row === row) state.setState({ row: undefined });
    },
  };
};

/**
 * A list's one row that is swiped open, until the owner leaves the list. `state.row`
 * is the ref of its Swipeable.
 */
export const useOpenRow = () => {
  const [openRow] = useState(createOpenRow);
  useFocusEffect(useCallback(() => openRow.close, [openRow]));
  return openRow;
};
