import styled from 'styled-components/native';
import { Icon } from '../Icons/Icon';
import { Column } from '../Layout/Column';
import { Text } from '../Texts/Text';

const Centered = styled(Column)`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
`;

export const EmptyState = ({ icon, title, hint, children }) => (
  <Centered $padding={24} $gap={12}>
    <Icon name={icon} size={120} />
    <Text $size="title" $bold $center role="heading">
      {title}
    </Text>
    <Text $center $tone="muted">
      {hint}
    </Text>
    {children}
  </Centered>
);
