import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useMemo, useState } from 'react';
import { useSettled } from '../../hooks/useSettled';
import { useRegion } from '../../providers/AppProvider';
import { readName } from '../../rules/names';
import { offersIn } from '../../rules/numbers/offers';
import { doubtAbout } from '../../rules/numbers/format';
import { readPhone } from '../../rules/numbers/readPhone';

const useOffersIn = (text, region) =>
  useMemo(() => offersIn(text, region), [text, region]);

/**
 * The values and checks of the form behind Quick add and Edit. A field shows its
 * value in `start`, as that is now, until something is `typed` or `resumed` there.
 */
export const useContactForm = ({ start, resumed = {}, storedPhone }) => {
  const region = useRegion();
  const [typed, setTyped] = useState(resumed);
  const values = { ...start, ...typed };
  const [touched, setTouched] = useState({
    name: values.name !== '',
    phone: values.phone !== '',
  });
  const touch = (field) => setTouched((all) => ({ ...all, [field]: true }));
  const set = (field, value) => {
    setTyped((all) => ({ ...all, [field]: value }));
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
  const remark = phone ? doubtAbout(phone, region) : read;
  const [paused, leavePhone] = useSettled(values.phone);
  const showsRemark = touched.phone && (paused || !remark?.unfinished);

  const valid = Boolean(name && phone);
  const inName = useOffersIn(valid ? '' : values.name, region);
  // "Mike: 555 0143" can be saved as it is, but still has a name to give.
  const inPhone = useOffersIn(valid ? '' : values.phone, region).filter(
    (offer) => !phone || offer.name,
  );
  const offers = inPhone.length > 0 ? inPhone : inName;
  // Text that holds a number is a good start, and no error.
  const showsErrors = offers.length === 0;

  return {
    values,
    typed,
    set,
    touch,
    leavePhone,
    /** The values as they would be saved. */
    entry: { ...values, name, phone },
    newPhone: phone === storedPhone ? undefined : phone,
    valid,
    changed: !isEqual(values, start),
    // Once there is a number, a missing name is what keeps Save disabled.
    nameError: showsErrors && (touched.name || phone) && nameError,
    phoneError: showsErrors && showsRemark && remark?.error,
    phoneHint: showsRemark && remark?.hint,
    offers,

    /** Moves an offered number into its field. Returns whether there is a name. */
    accept(offer) {
      set('phone', offer.written);
      const keepsName = offers === inPhone && values.name.trim() !== '';
      if (!keepsName) set('name', offer.name);
      return keepsName || offer.name !== '';
    },
  };
};
