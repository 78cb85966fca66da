import { createContext, useContext } from 'react';
import { useStore as useSelected } from 'zustand';

const OverlaysContext = createContext();
const OwnOverlayContext = createContext();

/**
 * `open(Component, props)` shows a sheet or dialog above everything else. It
 * resolves with what that passes to `close`, or undefined if it was cancelled.
 */
export const useOverlays = () => useContext(OverlaysContext);

export const useOverlayState = (select) =>
  useSelected(useOverlays().state, select);

/**
 * Inside a sheet or dialog: its { key, isOpen, close, leaving, onTop }, and
 * `report({ stays, bodyHeight })`.
 */
export const useOwnOverlay = () => useContext(OwnOverlayContext);

export const OwnOverlayProvider = OwnOverlayContext.Provider;

export const OverlayProvider = OverlaysContext.Provider;
