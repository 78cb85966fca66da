import styled from 'styled-components/native';
import { Touchable } from '../Buttons/Touchable';
import { Icon } from '../Icons/Icon';
import { Text } from '../Texts/Text';
import { Column } from './Column';
import { Row } from './Row';

const Surface = styled(Row)`
  min-height: 60px;
  padding: 10px 16px;
  background-color: ${({ theme, $warns }) => ($warns ? theme.colors.warningCard : theme.colors.card)};
`;

export const GroupRow = ({
  icon,
  title,
  caption,
  tone,
  children,
  ...press
}) => {
  const warns = tone === 'warning';
  const row = (
    <Surface $gap={14} $warns={warns}>
      {icon && <Icon name={icon} tone={tone} />}
      <Column $fill $gap={2}>
        <Text $tone={tone}>{title}</Text>
        {caption && (
          <Text $size="small" $tone={warns ? tone : 'muted'}>
            {caption}
          </Text>
        )}
      </Column>
      {children}
    </Surface>
  );
  return press.onPress ? <Touchable {...press}>{row}</Touchable> : row;
};
