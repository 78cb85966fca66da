// The one row that is swiped open, as the ref of its Swipeable.
import { createStore as createState, useStore as useSelected } from 'zustand';

const state = createState(() => ({ row: undefined }));

export const useAnyRowOpen = () =>
  useSelected(state, ({ row }) => row !== undefined);

export const closeOpenRow = () => state.getState().row?.current?.close();

export const noteRowOpening = (row) => {
  if (state.getState().row !== row) closeOpenRow();
  state.setState({ row });
};

export const noteRowClosed = (row) => {
  if (state.getState().row === row) state.setState({ row: undefined });
};
