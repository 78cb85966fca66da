import styled from 'styled-components/native';
import { ContactStatus } from '../../components/Cards/ContactStatus';
import { Avatar } from '../../components/Icons/Avatar';
import { Column } from '../../components/Layout/Column';
import { Text } from '../../components/Texts/Text';
import { formatPhone } from '../../rules/numbers';
import { describeStatus } from '../../rules/wording';

const Centered = styled(Column)`
  align-items: center;
`;

const Line = styled(Text)`
  align-self: stretch;
`;

export const Identity = ({ contact, now }) => (
  <Centered $padding={4} $gap={6}>
    <Avatar name={contact.name} size={64} />
    <Line $size={22} $bold $center role="heading">
      {contact.name}
    </Line>
    <Line $size={19} $tone="accent" $center selectable>
      {formatPhone(contact.phone)}
    </Line>
    <ContactStatus
      labelId={contact.labelId}
      {...describeStatus(contact, now)}
    />
  </Centered>
);
