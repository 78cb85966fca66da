import styled from 'styled-components/native';
import { Icon } from '../Icons/Icon';
import { Column } from '../Layout/Column';
import { Text } from '../Texts/Text';

const Centered = styled(Column)`
  flex-grow: ${({ $compact }) => ($compact ? 0 : 1)};
  align-items: center;
  justify-content: center;
`;

/** With no icon it is compact, so what follows stays above a keyboard. */
export const EmptyState = ({ icon, title, hint, children }) => (
  <Centered $compact={!icon} $padding={icon ? 24 : 0} $gap={12}>
    {icon && <Icon name={icon} size={120} />}
    <Text $size="title" $bold $center role="heading">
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
