import { useEffect, useState } from 'react';
import { useDiscard } from '../../components/Modals/useDiscard';
import { Banner } from '../../components/Notices/Banner';
import { FREE_ACTIVE_CONTACTS } from '../../config/limits';
import { timerById } from '../../config/timers';
import { useSheet } from '../../hooks/useSheet';
import { useAppState } from '../../providers/AppProvider';
import { useKeptDraft } from '../../providers/DraftProvider';
import { isAtCap } from '../../rules/lifecycle';
import { ContactForm } from './ContactForm';
import { TimerControl } from './TimerControl';
import { useContactForm } from './useContactForm';

const AT_CAP = `You have the ${FREE_ACTIVE_CONTACTS} active contacts of free use. Close this to archive someone: what you type is kept.`;

/** Quick add. Answers with the id of a contact that the owner chose to open. */
export const AddSheet = ({ draft, onSave, onRestore }) => {
  const kept = useKeptDraft();
  const lastTimer = useAppState(({ data }) => data.settings.lastTimerChoice);
  const blank = {
    name: '',
    phone: '',
    labelId: null,
    timer: timerById(lastTimer),
  };
  const [resumed] = useState(!draft && kept.current);
  const form = useContactForm(
    resumed
      ? { start: resumed, saved: blank }
      : { start: { ...blank, ...draft, labelId: draft?.labelId ?? null } },
  );
  const { submit, close, leaving } = useSheet(form.changed);
  const discard = useDiscard();
  const { values, name, phone } = form;
  const { labelId, timer } = values;

  // Saving the last free contact must not raise the notice as the sheet leaves.
  const atCapNow = useAppState(({ data }) => isAtCap(data));
  const [openedAtCap] = useState(atCapNow);
  const atCap = openedAtCap && atCapNow;

  const keeps = atCap && (values.name !== '' || values.phone !== '');
  useEffect(() => {
    if (atCap && !leaving) kept.current = keeps ? values : undefined;
  }, [atCap, leaving, keeps, kept, values]);
  const forgetIf = (done) => {
    if (done && (resumed || openedAtCap)) kept.current = undefined;
    return done;
  };
  const finish = (task) => submit(() => task().then(forgetIf));

  const restore = (twin) => {
    // A name that cannot be applied shows its error; a blank one keeps the old.
    if (!name && values.name.trim() !== '') return;
    finish(() =>
      onRestore(twin, timer, {
        ...(name && { name }),
        ...(labelId && { labelId }),
      }),
    );
  };

  return (
    <ContactForm
      title="New contact"
      form={form}
      notice={atCap && <Banner icon="information-outline" text={AT_CAP} />}
      onLeave={
        form.changed && !atCap ? () => discard().then(forgetIf) : undefined
      }
      onSave={() => finish(() => onSave({ name, phone, labelId, timer }))}
      onOpen={(id) => close(forgetIf(id))}
      onRestore={restore}
    >
      <TimerControl
        value={timer}
        onChange={(chosen) => form.set('timer', chosen)}
      />
    </ContactForm>
  );
};
