import { editableOf } from '../../rules/lifecycle';
import { useSheet } from '../useSheet';
import { ContactForm } from './ContactForm';
import { useContactForm } from './useContactForm';

/** Answers with the id of another contact, if the owner chose to open that. */
export const EditSheet = ({ contact, onSave }) => {
  const form = useContactForm({
    start: editableOf(contact),
    storedPhone: contact.phone,
  });
  const sheet = useSheet({ changed: form.changed, name: contact.name });
  return (
    <ContactForm
      title={`Edit ${contact.name}`}
      form={form}
      sheet={sheet}
      contact={contact}
      onSave={() => sheet.submit(() => onSave(form.entry))}
      onOpen={sheet.leave}
    />
  );
};
