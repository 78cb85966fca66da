import styled from 'styled-components/native';
import { Group } from '../../components/Layout/Group';
import { Row } from '../../components/Layout/Row';
import { Text } from '../../components/Texts/Text';
import { expiryOf } from '../../rules/expiry';
import { archiveTimeOf, isActive } from '../../rules/lists';
import { formatMoment } from '../../rules/wording';

const Fact = styled(Row)`
  padding: 12px 16px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const factsOf = (contact, now) => {
  const expiry = formatMoment(contact.expiresAt, now);
  const ranOut = archiveTimeOf(contact) >= expiryOf(contact);
  const pastTense = ranOut ? 'Expired' : 'Was to expire';
  return [
    [isActive(contact) ? 'Expires' : pastTense, expiry],
    ['Created', formatMoment(contact.createdAt, now)],
    ['Calls', contact.callCount],
    ['Messages', contact.messageCount],
    ...(contact.savedToPhone ? [['Address book', 'Saved']] : []),
  ];
};

export const Facts = ({ contact, now }) => (
  <Group>
    {factsOf(contact, now).map(([name, value]) => (
      <Fact key={name} testID="fact" accessible $wrap $justify="space-between">
        <Text $size={15} $tone="muted">
          {name}
        </Text>
        <Text $size={15}>{value}</Text>
      </Fact>
    ))}
  </Group>
);
