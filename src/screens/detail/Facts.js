import styled from 'styled-components/native';
import { Group } from '../../components/Layout/Group';
import { Row } from '../../components/Layout/Row';
import { Text } from '../../components/Texts/Text';
import { useDates } from '../../hooks/useDates';
import { isActive, ranOut } from '../../rules/lists';

const Fact = styled(Row)`
  padding: 12px 16px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const factsOf = (contact, dates) => {
  const expiry = dates.moment(contact.expiresAt);
  const pastTense = ranOut(contact) ? 'Expired' : 'Would have expired';
  return [
    [isActive(contact) ? 'Expires' : pastTense, expiry],
    ['Created', dates.moment(contact.createdAt)],
    ['Calls', contact.callCount],
    ['Messages', contact.messageCount],
    ...(contact.savedToPhone ? [['Address book', 'Saved']] : []),
  ];
};

export const Facts = ({ contact }) => (
  <Group>
    {factsOf(contact, useDates()).map(([name, value]) => (
      <Fact key={name} testID="fact" accessible $wrap $justify="space-between">
        <Text $size="small" $tone="muted">
          {name}
        </Text>
        <Text $size="small">{value}</Text>
      </Fact>
    ))}
    {contact.savedToPhone && (
      <Fact>
        <Text $size="small" $tone="muted">
          Edits here do not reach your address book.
        </Text>
      </Fact>
    )}
  </Group>
);
