import styled from 'styled-components/native';
import { Icon } from '../Icons/Icon';
import { Column } from '../Layout/Column';
import { Row } from '../Layout/Row';
import { Text } from '../Texts/Text';

const Surface = styled(Column)`
  border-radius: ${({ theme }) => theme.radius}px;
  background-color: ${({ theme }) => theme.colors.warningCard};
`;

/** An amber notice, with its buttons as children. */
export const Banner = ({ icon, text, children, ...props }) => (
  <Surface $padding={12} $gap={10} {...props}>
    <Row>
      <Icon name={icon} size={20} tone="warning" />
      <Column $fill>
        <Text $size="small" $bold $tone="warning">
          {text}
        </Text>
      </Column>
    </Row>
    {children && <Row $wrap>{children}</Row>}
  </Surface>
);
