import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useMemo, useState } from 'react';
import { useRegion } from '../../providers/AppProvider';
import { LETTER } from '../../rules/characters';
import { readName } from '../../rules/names';
import { doubtAbout } from '../../rules/numbers/format';
import { offersIn } from '../../rules/numbers/offers';
import { readPhone } from '../../rules/numbers/readPhone';
import { pasteAfter, pastedIn } from './paste';

/** { text, tone }. What more digits would mend is grey while they may still come. */
const remarkOn = (read, region, hasCursor) => {
  const { error, hint, unfinished } =
    (read.phone ? doubtAbout(read.phone, region) : read) ?? {};
  const tone = error ? 'danger' : 'warning';
  return {
    text: error ?? hint,
    tone: unfinished && hasCursor ? 'muted' : tone,
  };
};

/** The values and checks of the form behind Quick add and Edit. */
export const useContactForm = ({ start, draft = start, storedPhone }) => {
  const region = useRegion();
  const [values, setValues] = useState(draft);
  const [touched, setTouched] = useState({
    name: values.name !== '',
    phone: values.phone !== '',
  });
  const [paste, setPaste] = useState();
  const [asksName, setAsksName] = useState(false);
  const [phoneHasCursor, setPhoneHasCursor] = useState(false);

  const touch = (field) => setTouched((all) => ({ ...all, [field]: true }));
  const set = (field, value) => {
    setValues((all) => ({ ...all, [field]: value }));
    touch(field);
  };
  const setName = (text) => {
    setPaste(pasteAfter(paste, values.name, text, region));
    setAsksName(false);
    set('name', text);
  };

  const { name, error: nameError } = readName(values.name);
  // A stored number is not judged again, so its contact can always be edited.
  const isStored = values.phone === storedPhone;
  const read = useMemo(
    () => (isStored ? { phone: storedPhone } : readPhone(values.phone, region)),
    [isStored, storedPhone, values.phone, region],
  );
  const { phone } = read;
  const valid = Boolean(name && phone);

  const fromName = values.phone.trim() === '';
  const source = fromName ? pastedIn(values.name, paste) : values.phone;
  // "Mike: 555 0143" can be saved as it is, but still has a name to give.
  const offers = useMemo(
    () => (valid ? [] : offersIn(source, region)),
    [valid, source, region],
  ).filter((offer) => !phone || offer.name);
  // Words that hold a number are a good start, and no mistake.
  const isGoodStart = offers.length > 0 && (fromName || LETTER.test(source));
  const isCalm = offers.length > 0 || asksName;

  return {
    values,
    set,
    setName,
    touch,
    setPhoneHasCursor,
    /** The values as they would be saved. */
    entry: { ...values, name, phone },
    newPhone: phone === storedPhone ? undefined : phone,
    valid,
    changed: !isEqual(values, start),
    // Once there is a number, a missing name is what keeps Save disabled.
    nameError: !isCalm && (touched.name || phone) && nameError,
    asksName,
    remark:
      touched.phone && !isGoodStart
        ? remarkOn(read, region, phoneHasCursor)
        : {},
    offers,

    /** Moves an offered number into its field. Returns whether there is a name. */
    accept(offer) {
      const beforePaste = paste ? paste.head + paste.tail : '';
      const kept = (fromName ? beforePaste : values.name).trim() || offer.name;
      set('phone', offer.written);
      setName(kept);
      setAsksName(kept === '');
      return kept !== '';
    },
  };
};
