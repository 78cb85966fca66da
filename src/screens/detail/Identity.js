import { ContactStatus } from '../../components/Cards/ContactStatus';
import { Avatar } from '../../components/Icons/Avatar';
import { Column } from '../../components/Layout/Column';
import { Row } from '../../components/Layout/Row';
import { Text } from '../../components/Texts/Text';
import { formatPhone } from '../../rules/numbers';
import { describeStatus } from '../../rules/wording';

export const Identity = ({ contact, now }) => (
  <Column $padding={4}>
    <Row $gap={14}>
      <Avatar name={contact.name} size={64} />
      <Column $fill $gap={4}>
        <Text $size={22} $bold role="heading">
          {contact.name}
        </Text>
        <Text $size={19} $tone="accent" selectable>
          {formatPhone(contact.phone)}
        </Text>
        <ContactStatus
          labelId={contact.labelId}
          {...describeStatus(contact, now)}
        />
      </Column>
    </Row>
  </Column>
);
