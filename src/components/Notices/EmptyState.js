import styled from 'styled-components/native';
import { Icon } from '../Icons/Icon';
import { Column } from '../Layout/Column';
import { Text } from '../Texts/Text';

const Centered = styled(Column)`
  flex-grow: ${({ $compact }) => ($compact ? 0 : 1)};
  align-items: center;
  justify-content: center;
`;

/** `compact` leaves room under it, and stays above an open keyboard. */
export const EmptyState = ({ icon, title, hint, compact, children }) => (
  <Centered $compact={compact} $padding={compact ? 12 : 24} $gap={12}>
    <Icon name={icon} size={compact ? 48 : 120} />
    <Text $size={20} $bold $center role="heading">
      {title}
    </Text>
    {hint && (
      <Text $center $tone="muted">
        {hint}
      </Text>
    )}
    {children}
  </Centered>
);
