import { memo } from 'react';
import styled from 'styled-components/native';
import { labelById } from '../../config/labels';
import { initialsOf } from '../../rules/names';
import { circle } from '../Layout/circle';
import { Text } from '../Texts/Text';
import { Icon } from './Icon';

const SMALL = 46;

const Circle = styled.View`
  ${circle}
  ${({ theme, $quiet, $color = theme.colors.accent }) =>
    $quiet ? `border: 2px solid ${$color};` : `background-color: ${$color};`}
`;

/** In its label's colour: filled, or only a ring when `quiet`. */
export const Avatar = memo(function Avatar({
  name,
  labelId,
  quiet,
  size = SMALL,
}) {
  const initials = initialsOf(name);
  const color = labelById(labelId)?.color;
  const onFill = color ? 'onLabel' : 'page';
  const ink = quiet ? 'muted' : onFill;
  return (
    <Circle
      testID="avatar"
      $size={size}
      $color={color}
      $quiet={quiet}
      aria-hidden
    >
      {initials ? (
        <Text
          $size={size > SMALL ? 'header' : 'large'}
          $bold
          $tone={ink}
          allowFontScaling={false}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="account" size={size * 0.55} tone={ink} />
      )}
    </Circle>
  );
});
