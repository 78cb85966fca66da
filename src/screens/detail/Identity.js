import styled from 'styled-components/native';
import { ContactStatus } from '../../components/Cards/ContactStatus';
import { Avatar } from '../../components/Icons/Avatar';
import { Column } from '../../components/Layout/Column';
import { Text } from '../../components/Texts/Text';
import { useStatus } from '../../hooks/useStatus';
import { useRegion } from '../../providers/AppProvider';
import { formatPhone } from '../../rules/numbers/format';

const Centered = styled(Column)`
  align-items: center;
`;

const Line = styled(Text)`
  align-self: stretch;
`;

export const Identity = ({ contact }) => (
  <Centered $padding={4} $gap={6}>
    <Avatar name={contact.name} labelId={contact.labelId} size={64} />
    <Line $size="title" $bold $center role="heading">
      {contact.name}
    </Line>
    <Line $size="large" $tone="accent" $center selectable>
      {formatPhone(contact.phone, useRegion())}
    </Line>
    <ContactStatus labelId={contact.labelId} {...useStatus(contact)} />
  </Centered>
);
