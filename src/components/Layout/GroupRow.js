import styled from 'styled-components/native';
import { Touchable } from '../Buttons/Touchable';
import { BusyIcon } from '../Icons/BusyIcon';
import { Text } from '../Texts/Text';
import { Column } from './Column';
import { Row } from './Row';

const FILLS = { warning: 'warningCard', muted: 'page' };

const Surface = styled(Row)`
  min-height: 60px;
  padding: 10px 16px;
  background-color: ${({ theme, $fill = 'card' }) => theme.colors[$fill]};
`;

export const GroupRow = ({
  icon,
  title,
  caption,
  tone,
  standsOut,
  children,
  ...press
}) => {
  const row = (
    <Surface $gap={14} $fill={FILLS[tone]}>
      <BusyIcon name={icon} tone={tone} />
      <Column $fill $gap={2}>
        <Text $tone={tone} $bold={standsOut}>
          {title}
        </Text>
        {caption && (
          <Text $size="small" $tone={tone === 'warning' ? tone : 'muted'}>
            {caption}
          </Text>
        )}
      </Column>
      {children}
    </Surface>
  );
  return press.onPress ? <Touchable {...press}>{row}</Touchable> : row;
};
