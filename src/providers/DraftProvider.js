// What was typed into a form that closed without saving it, until that form opens
// again. Drafts live in memory only.
import { createContext, useContext, useEffect, useState } from 'react';

const DraftContext = createContext();

/** A set of { form, values }, oldest first. */
export const useDrafts = () => useContext(DraftContext);

/** Takes the oldest draft for `form` as that opens, and returns its values. */
export const useResumedDraft = (form) => {
  const drafts = useDrafts();
  const [draft] = useState(() =>
    [...drafts].find((each) => each.form === form),
  );
  useEffect(() => void drafts.delete(draft), [drafts, draft]);
  return draft?.values;
};

export const DraftProvider = ({ children }) => {
  const [drafts] = useState(() => new Set());
  return (
    <DraftContext.Provider value={drafts}>{children}</DraftContext.Provider>
  );
};
