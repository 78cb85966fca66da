import { createStore as createState } from 'zustand';

/** A list's one row that is swiped open. `state.row` is the ref of its Swipeable. */
export const createOpenRow = () => {
  const state = createState(() => ({ row: undefined }));
  const close = () => state.getState().row?.current?.close();
  return {
    state,
    close,
    noteOpening(row) {
      if (state.getState().row !== row) close();
      state.setState({ row });
    },
    noteClosed(row) {
      if (state.getState().row === row) state.setState({ row: undefined });
    },
  };
};
