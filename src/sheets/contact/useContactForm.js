import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useMemo, useState } from 'react';
import { useRegion } from '../../providers/AppProvider';
import { readName } from '../../rules/names';
import { entriesIn } from '../../rules/numbers/draft';
import { doubtAbout, formatPhone } from '../../rules/numbers/format';
import { readPhone } from '../../rules/numbers/readPhone';
import { usePause } from './usePause';

const useEntriesIn = (text, region) =>
  useMemo(() => entriesIn(text, region), [text, region]);

/**
 * The values and checks of the form behind Quick add and Edit. It starts with
 * `start`, and is `changed` while it differs from `saved`.
 */
export const useContactForm = ({ start, saved = start, storedPhone }) => {
  const region = useRegion();
  const [unchanged] = useState(saved);
  const [values, setValues] = useState(start);
  const [touched, setTouched] = useState({
    name: start.name !== '',
    phone: start.phone !== '',
  });
  const touch = (field) => setTouched((all) => ({ ...all, [field]: true }));
  const set = (field, value) => {
    setValues((all) => ({ ...all, [field]: value }));
    touch(field);
  };

  const { name, error: nameError } = readName(values.name);
  // A stored number is not judged again, so its contact can always be edited.
  const isStored = values.phone === storedPhone;
  const read = useMemo(
    () => (isStored ? { phone: storedPhone } : readPhone(values.phone, region)),
    [isStored, storedPhone, values.phone, region],
  );
  const { phone } = read;
  const remark = phone ? doubtAbout(phone) : read;
  const [paused, leavePhone] = usePause(values.phone);
  const speaks = touched.phone && (paused || !remark?.unfinished);

  const inName = useEntriesIn(phone && name ? '' : values.name, region);
  const inPhone = useEntriesIn(phone ? '' : values.phone, region);
  const offers = inPhone.length > 0 ? inPhone : inName;
  const setPhone = (number) => set('phone', formatPhone(number, region));

  return {
    values,
    set,
    touch,
    setPhone,
    leavePhone,
    name,
    phone,
    newPhone: phone === storedPhone ? undefined : phone,
    valid: Boolean(name && phone),
    changed: !isEqual(values, unchanged),
    // Once there is a number, a missing name is what keeps Save disabled.
    nameError: (touched.name || phone) && nameError,
    phoneError: speaks && remark?.error,
    phoneHint: speaks && remark?.hint,
    offers,

    /** Moves an offered number into its field. Returns whether there is a name. */
    accept(offer) {
      setPhone(offer.phone);
      const keepsName = offers === inPhone && values.name.trim() !== '';
      if (!keepsName) set('name', offer.name);
      return keepsName || offer.name !== '';
    },
  };
};
