import { memo } from 'react';
import { IconButton } from '../../components/Buttons/IconButton';
import { ContactCard } from '../../components/Cards/ContactCard';

export const ArchivedRow = memo(function ArchivedRow(props) {
  const { commands, justMoved, ...card } = props;
  return (
    <ContactCard {...card} onPress={() => commands.show(card.contact)}>
      <IconButton
        icon="restore"
        label={`Restore ${card.contact.name}`}
        fill="card"
        justMoved={justMoved}
        onPress={() => commands.renew(card.contact)}
      />
    </ContactCard>
  );
});
