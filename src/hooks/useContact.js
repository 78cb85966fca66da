import { useMemo } from 'react';
import { useAppState } from '../providers/AppProvider';
import { contactById } from '../rules/lists';

/** The contact as it is now, or undefined once it has been deleted. */
export const useContact = (id) => {
  const contacts = useAppState(({ data }) => data.contacts);
  return useMemo(() => contactById(contacts, id), [contacts, id]);
};
