import styled from 'styled-components/native';

/** `$tone` names a colour of the theme, and `$size` one of its text sizes. */
export const Text = styled.Text`
  color: ${({ theme, $tone = 'text' }) => theme.colors[$tone]};
  font-size: ${({ theme, $size = 'body' }) => theme.textSizes[$size]}px;
  font-weight: ${({ $bold }) => ($bold ? 700 : 400)};
  text-align: ${({ $center }) => ($center ? 'center' : 'left')};
`;
