import { useMemo, useState } from 'react';
import { useAppState, useRegion } from '../../providers/AppProvider';
import { isActive } from '../../rules/lists';
import { suggestedPlusForm } from '../../rules/numbers/format';
import { contactsWithNumber } from '../../rules/numbers/numberForms';

/**
 * Who has a number that is new to the form, and its + form. The contacts are
 * `frozen` while the form saves and leaves, so that its own is no duplicate.
 */
export const useNumberAdvice = (phone, contact, frozen) => {
  const region = useRegion();
  const stored = useAppState(({ data }) => data.contacts);
  const [contacts, setContacts] = useState(stored);
  if (!frozen && contacts !== stored) setContacts(stored);
  const ownId = contact?.id;

  return useMemo(() => {
    if (!phone) return {};
    const duplicates = contactsWithNumber(contacts, phone, region).filter(
      ({ id }) => id !== ownId,
    );
    return {
      activeDuplicate: duplicates.find(isActive),
      archivedDuplicate: ownId
        ? undefined
        : duplicates.findLast((each) => !isActive(each)),
      plusForm: suggestedPlusForm(phone),
    };
  }, [contacts, phone, region, ownId]);
};
