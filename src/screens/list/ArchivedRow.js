import { memo } from 'react';
import { IconButton } from '../../components/Buttons/IconButton';
import { ContactCard } from '../../components/Cards/ContactCard';

export const ArchivedRow = memo(function ArchivedRow({
  commands,
  justMoved,
  ...card
}) {
  const { contact } = card;
  return (
    <ContactCard {...card} onPress={() => commands.show(contact)}>
      <IconButton
        icon="restore"
        label={`Restore ${contact.name}`}
        fill="card"
        justMoved={justMoved}
        onPress={() => commands.renew(contact)}
      />
    </ContactCard>
  );
});
