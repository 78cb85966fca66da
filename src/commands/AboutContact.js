import { useEffect } from 'react';
import { useContact } from '../hooks/useContact';
import { useOwnOverlay } from '../providers/OverlayProvider';

/**
 * A sheet or question that shows its contact as it is now. It goes when the
 * contact does, or when `render(contact)` has nothing left to ask.
 */
export const AboutContact = ({ id, render }) => {
  const { close } = useOwnOverlay();
  const contact = useContact(id);
  const content = contact && render(contact);
  const gone = !content;
  useEffect(() => {
    if (gone) close();
  }, [gone, close]);
  return content;
};
