import styled from 'styled-components/native';
import { initialsOf } from '../../rules/names';
import { circle } from '../Layout/circle';
import { Text } from '../Texts/Text';
import { Icon } from './Icon';

const SMALL = 46;

const Circle = styled.View`
  ${circle}
  background-color: ${({ theme }) => theme.colors.accent};
`;

export const Avatar = ({ name, size = SMALL }) => {
  const initials = initialsOf(name);
  return (
    <Circle $size={size} aria-hidden>
      {initials ? (
        <Text
          $size={size > SMALL ? 'header' : 'large'}
          $bold
          $tone="page"
          allowFontScaling={false}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="account" size={size * 0.55} tone="page" />
      )}
    </Circle>
  );
};
