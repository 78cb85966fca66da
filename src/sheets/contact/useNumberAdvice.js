import { useMemo, useState } from 'react';
import { useAppState, useRegion } from '../../providers/AppProvider';
import { contactById, isActive } from '../../rules/lists';
import {
  contactsWithNumber,
  suggestedPlusForm,
} from '../../rules/numbers/numberForms';

/** Who has a number that is new to the form, and its + form. */
export const useNumberAdvice = (phone, contact) => {
  const region = useRegion();
  const contacts = useAppState(({ data }) => data.contacts);
  // As the form found them, so a contact just saved is not its own duplicate.
  const [known] = useState(contacts);
  const ownId = contact?.id;

  return useMemo(() => {
    if (!phone) return {};
    const duplicates = contactsWithNumber(contacts, phone, region).filter(
      ({ id }) => id !== ownId && contactById(known, id),
    );
    return {
      activeDuplicate: duplicates.find(isActive),
      archivedDuplicate: ownId
        ? undefined
        : duplicates.findLast((t) => !isActive(t)),
      plusForm: suggestedPlusForm(phone, region),
    };
  }, [contacts, known, phone, region, ownId]);
};
