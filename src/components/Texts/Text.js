import styled from 'styled-components/native';

/** `$tone` names a colour of the theme. */
export const Text = styled.Text`
  color: ${({ theme, $tone = 'text' }) => theme.colors[$tone]};
  font-size: ${({ $size = 16 }) => $size}px;
  font-weight: ${({ $bold }) => ($bold ? 700 : 400)};
  text-align: ${({ $center }) => ($center ? 'center' : 'left')};
`;
