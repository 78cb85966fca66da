import styled from 'styled-components/native';
import { Icon } from '../Icons/Icon';
import { Touchable } from './Touchable';

const Circle = styled(Touchable)`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $size }) => $size / 2}px;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme, $ground }) =>
    theme.colors[$ground] ?? 'transparent'};
`;

export const IconButton = ({
  icon,
  label,
  tone,
  ground,
  size = 46,
  ...props
}) => (
  <Circle aria-label={label} $size={size} $ground={ground} {...props}>
    <Icon name={icon} size={Math.round(size * 0.54)} tone={tone} />
  </Circle>
);
