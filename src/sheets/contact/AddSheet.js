import { pickBy } from 'es-toolkit/object/pickBy';
import { useEffect, useState } from 'react';
import { Banner } from '../../components/Notices/Banner';
import { timerById } from '../../config/timers';
import { useAppState } from '../../providers/AppProvider';
import { useOverlays } from '../../providers/OverlayProvider';
import { isAtCap } from '../../rules/lifecycle';
import { describeCap } from '../../rules/wording';
import { useSheet } from '../useSheet';
import { ContactForm } from './ContactForm';
import { TimerControl } from './TimerControl';
import { useContactForm } from './useContactForm';

/** What keeps the owner from saving, if anything did when the sheet opened. */
const useCapNotice = () => {
  const notice = useAppState(
    ({ data }) => isAtCap(data) && describeCap(data.contacts),
  );
  // Saving the last free contact must not raise the notice as the sheet leaves.
  const [openedAtCap] = useState(Boolean(notice));
  return openedAtCap && notice;
};

/**
 * Quick add, starting with `prefill` or else with the draft from the cap. It answers with
 * the id of a contact that the owner chose to open.
 */
export const AddSheet = ({ prefill, onSave, onRestore }) => {
  const { forms } = useOverlays();
  const lastTimer = useAppState(({ data }) => data.settings.lastTimerChoice);
  const [start] = useState({
    name: '',
    phone: '',
    labelId: null,
    timer: timerById(lastTimer),
    ...prefill,
  });
  const form = useContactForm({ start, draft: prefill ? start : forms.draft });
  useEffect(() => {
    if (!prefill) forms.draft = undefined;
  }, [forms, prefill]);
  const { values } = form;
  const { phone, timer, ...others } = form.entry;

  const sheet = useSheet({ changed: form.changed });
  const capNotice = useCapNotice();

  const leaveAtCap = () => {
    if (values.name || values.phone) forms.draft = values;
    sheet.close();
  };

  const restore = (duplicate) => {
    // A name that cannot be applied shows its error; a blank one keeps the old.
    if (!others.name && values.name.trim() !== '') return;
    // Of the two forms, only one with a + dials from anywhere.
    const addsPlus = phone[0] === '+' && duplicate.phone[0] !== '+';
    const edits = pickBy({ ...others, phone: addsPlus && phone }, Boolean);
    sheet.submit(() => onRestore(duplicate, timer, edits));
  };

  return (
    <ContactForm
      title="New contact"
      form={form}
      sheet={sheet}
      notice={
        capNotice && (
          <Banner
            icon="information-outline"
            text={`${capNotice}. If you close this, what you type is kept.`}
          />
        )
      }
      {...(capNotice && !sheet.saving && { onLeave: leaveAtCap })}
      onSave={() => sheet.submit(() => onSave(form.entry))}
      onOpen={sheet.close}
      onRestore={restore}
    >
      <TimerControl
        value={timer}
        onChange={(chosen) => form.set('timer', chosen)}
      />
    </ContactForm>
  );
};
