import { logFailure } from '../log';
import { Refusal } from '../rules/Refusal';
import { createStore } from './store';

/**
 * Reads the Store until one read works, and hands `onOpen` its { store, data }.
 * Reads may overlap, and the first to answer wins. Both calls resolve at the
 * next answer: to {} or { refused: reason }.
 */
export const createOpener = (storage, { onOpen, onFailure }) => {
  let isOpen = false;
  let waiting = [];

  const load = async () => {
    const store = createStore(storage);
    try {
      return { store, data: await store.load() };
    } catch (error) {
      logFailure(error);
      return error instanceof Refusal
        ? { refused: error.reason }
        : { refused: 'unreadable' };
    }
  };

  const read = async () => {
    const { refused, ...opened } = await load();
    if (isOpen) return;
    isOpen = !refused;
    if (isOpen) onOpen(opened);
    else onFailure(refused);
    waiting.forEach((resolve) => resolve({ refused }));
    waiting = [];
  };

  const nextAnswer = async (startsRead) => {
    if (isOpen) return {};
    if (startsRead) read();
    return new Promise((resolve) => waiting.push(resolve));
  };

  return {
    /** Joins the read that is under way, if there is one. */
    open: () => nextAnswer(waiting.length === 0),
    readAgain: () => nextAnswer(true),
  };
};
