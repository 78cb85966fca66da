import { useDiscard } from '../../components/Modals/useDiscard';
import { useSheet } from '../../hooks/useSheet';
import { ContactForm } from './ContactForm';
import { useContactForm } from './useContactForm';

/** Answers with the id of another contact, if the owner chose to open that. */
export const EditSheet = ({ contact, onSave }) => {
  const { name, phone, labelId } = contact;
  const form = useContactForm({
    start: { name, phone, labelId },
    storedPhone: phone,
  });
  const { submit } = useSheet(form.changed);
  const discard = useDiscard(name);
  const edits = {
    name: form.name,
    labelId: form.values.labelId,
    ...(form.newPhone && { phone: form.newPhone }),
  };

  return (
    <ContactForm
      title={`Edit ${name}`}
      form={form}
      contact={contact}
      onLeave={form.changed ? discard : undefined}
      onSave={() => submit(() => onSave(edits))}
      onOpen={discard}
    />
  );
};
