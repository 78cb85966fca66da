import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useMemo, useState } from 'react';
import { useAppState, useRegion } from '../../providers/AppProvider';
import { contactById, isActive } from '../../rules/lists';
import { readName } from '../../rules/names';
import { contactsWithNumber, suggestedPlusForm } from '../../rules/numberForms';
import { readPhone } from '../../rules/numbers';

/** The state and checks of the form behind Quick add and Edit. */
export const useContactForm = (contact, draft) => {
  const region = useRegion();
  const currentContacts = useAppState(({ data }) => data.contacts);
  // As the form found them, so a contact just saved is not its own duplicate.
  const [known] = useState(currentContacts);
  const [initial] = useState(() => {
    const { name = '', phone = '', labelId = null } = contact ?? draft ?? {};
    return { name, phone, labelId };
  });
  const [values, setValues] = useState(initial);
  const [touched, setTouched] = useState({
    name: initial.name !== '',
    phone: initial.phone !== '',
  });
  const touch = (field) => setTouched((all) => ({ ...all, [field]: true }));

  const { error: nameError } = readName(values.name);
  const { phone, error: phoneError } = readPhone(values.phone);
  const newPhone = phone === contact?.phone ? undefined : phone;

  const twins = useMemo(
    () =>
      newPhone
        ? contactsWithNumber(currentContacts, newPhone, region).filter(
            ({ id }) => id !== contact?.id && contactById(known, id),
          )
        : [],
    [currentContacts, newPhone, region, contact, known],
  );

  return {
    values,
    set(field, value) {
      setValues((all) => ({ ...all, [field]: value }));
      touch(field);
    },
    touch,
    errors: {
      // Once there is a number, a missing name is what keeps Save disabled.
      name: (touched.name || phone) && nameError,
      phone: touched.phone && phoneError,
    },
    valid: !nameError && !phoneError,
    dirty: !isEqual(values, initial),
    plusForm: newPhone && suggestedPlusForm(newPhone, region),
    activeTwin: twins.find(isActive),
    archivedTwin: contact ? undefined : twins.findLast((t) => !isActive(t)),
  };
};
