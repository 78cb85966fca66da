import styled from 'styled-components/native';
import { BusyIcon } from '../Icons/BusyIcon';
import { circle } from '../Layout/circle';
import { Touchable } from './Touchable';

const Circle = styled(Touchable)`
  ${circle}
  background-color: ${({ theme, $fill }) =>
    theme.colors[$fill] ?? 'transparent'};
`;

export const IconButton = ({
  icon,
  label,
  tone,
  fill,
  size = 46,
  ...props
}) => (
  <Circle aria-label={label} $size={size} $fill={fill} {...props}>
    <BusyIcon name={icon} size={Math.round(size * 0.54)} tone={tone} />
  </Circle>
);
