import { pick } from 'es-toolkit/object/pick';
import { useResumedDraft } from '../../providers/DraftProvider';
import { editableOf } from '../../rules/lifecycle';
import { useSheet } from '../useSheet';
import { ContactForm } from './ContactForm';
import { useContactForm } from './useContactForm';

/** Answers with the id of another contact, if the owner chose to open that. */
export const EditSheet = ({ contact, onSave }) => {
  const formId = `edit ${contact.id}`;
  const form = useContactForm({
    start: editableOf(contact),
    resumed: useResumedDraft(formId),
    storedPhone: contact.phone,
  });
  const sheet = useSheet({
    changed: form.changed,
    draft: { form: formId, values: form.typed },
    name: contact.name,
  });
  // Only what was typed, so that this undoes no earlier edit that is still saving.
  // A stored number is not judged again, so it is left out unless it is new.
  const { phone, ...edits } = pick(form.entry, Object.keys(form.typed));

  return (
    <ContactForm
      title={`Edit ${contact.name}`}
      form={form}
      sheet={sheet}
      contact={contact}
      onSave={() =>
        sheet.submit(() => onSave(form.newPhone ? { ...edits, phone } : edits))
      }
      onOpen={sheet.leave}
    />
  );
};
